import { StyleSheet, View } from 'react-native';

import { colors } from '@/constants/colors';
import { spacing } from '@/constants/spacing';

import { AppText } from './AppText';

interface StatRowProps {
  stats: { label: string; value: string; valueColor?: string }[];
  /** The variant of the card that contains the row. */
  variant?: 'plain' | 'summary';
}

const TEXT_COLORS = {
  plain: { label: colors.textSecondary, value: colors.text },
  summary: { label: colors.onPrimarySecondary, value: colors.onPrimary },
};

/** Labelled figures side by side. A figure that does not fit moves to the next line whole. */
export function StatRow({ stats, variant = 'summary' }: StatRowProps) {
  return (
    <View style={styles.row}>
      {stats.map(({ label, value, valueColor }) => (
        <View accessible key={label} style={styles.stat}>
          <AppText variant="caption" color={TEXT_COLORS[variant].label}>
            {label}
          </AppText>
          <AppText variant="item" color={valueColor ?? TEXT_COLORS[variant].value}>
            {value}
          </AppText>
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', columnGap: spacing.md, rowGap: spacing.sm },
  stat: { flexGrow: 1, gap: 2 },
});
