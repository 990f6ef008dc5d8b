import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { spacing } from '@/constants/spacing';

interface VisitHeadingProps {
  tile: ReactNode;
  title: string;
  subtitle?: string;
  chip: ReactNode;
}

/** Unlike a list row, it puts `chip` beside the title only, which leaves an address more width. */
export function VisitHeading({ tile, title, subtitle, chip }: VisitHeadingProps) {
  return (
    <View style={styles.heading}>
      <View style={styles.tile}>{tile}</View>
      <View style={styles.text}>
        <View style={styles.titleRow}>
          <AppText variant="item" style={styles.title}>
            {title}
          </AppText>
          {chip}
        </View>
        {subtitle !== undefined && <AppText variant="caption">{subtitle}</AppText>}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  heading: { flexDirection: 'row', alignItems: 'flex-start', gap: spacing.md },
  tile: { marginTop: 3 },
  text: { flex: 1, alignSelf: 'center', gap: 3 },
  titleRow: { flexDirection: 'row', alignItems: 'flex-start', gap: spacing.sm },
  title: { flex: 1 },
});
