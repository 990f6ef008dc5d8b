import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { tones, type Tone } from '@/constants/colors';
import { radius, spacing } from '@/constants/spacing';

import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';

interface ChipProps {
  label: string;
  tone?: Tone;
  icon?: IconName;
  /** Matches the height of one line of a title. */
  isCompact?: boolean;
}

export function Chip({ label, tone = 'neutral', icon, isCompact = false }: ChipProps) {
  const { foreground, background } = tones[tone];

  return (
    <View style={[styles.chip, isCompact && styles.compact, { backgroundColor: background }]}>
      {icon && <Icon name={icon} size={14} color={foreground} />}
      <AppText variant="chip" color={foreground} style={styles.label}>
        {label}
      </AppText>
    </View>
  );
}

export function ChipRow({ children }: { children: ReactNode }) {
  return <View style={styles.row}>{children}</View>;
}

const styles = StyleSheet.create({
  chip: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    maxWidth: '100%',
    paddingHorizontal: 9,
    paddingVertical: 5,
    borderRadius: radius.chip,
  },
  compact: { paddingHorizontal: spacing.sm, paddingVertical: 3 },
  label: { flexShrink: 1 },
  row: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: spacing.sm },
});
