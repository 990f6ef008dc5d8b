import type { ComponentProps, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Card } from '@/components/ui/Card';
import { ProgressBar } from '@/components/ui/ProgressBar';
import { StatRow } from '@/components/ui/StatRow';
import { colors } from '@/constants/colors';
import { spacing } from '@/constants/spacing';
import { typography } from '@/constants/typography';
import { useTranslation } from '@/hooks/translation';
import type { VisitCounts } from '@/lib/domain/visit-status';

interface ProgressCardProps {
  counts: Omit<VisitCounts, 'pendingCount'>;
  stats: ComponentProps<typeof StatRow>['stats'];
  action?: ReactNode;
}

/** The summary card of a day's visits. */
export function ProgressCard({ counts, stats, action }: ProgressCardProps) {
  const { t } = useTranslation();
  const { assignedCount, visitedCount, notLocatedCount } = counts;

  return (
    <Card variant="summary">
      <View style={styles.heading}>
        <AppText variant="display" color={colors.onPrimary} style={styles.count}>
          {visitedCount}
          <AppText color={colors.onPrimarySecondary} style={styles.total}>
            {` ${t('route.summary.assigned', { count: assignedCount })}`}
          </AppText>
        </AppText>
        {action && <View style={styles.action}>{action}</View>}
      </View>
      <ProgressBar
        label={t('route.summary.progress')}
        total={assignedCount}
        trackColor={colors.onPrimaryControl}
        segments={[
          { count: visitedCount - notLocatedCount, color: colors.onPrimarySuccess },
          { count: notLocatedCount, color: colors.onPrimaryDanger },
        ]}
      />
      <StatRow stats={stats} />
    </Card>
  );
}

const styles = StyleSheet.create({
  heading: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: spacing.sm,
  },
  // The margin cancels the empty space that the line height adds above and below the digits.
  count: { flexGrow: 100, marginVertical: -spacing.xs },
  // Grows only when it wraps to a line of its own.
  action: { flexGrow: 1 },
  // Android applies a nested text's line height to the whole line, which would clip the number.
  total: { lineHeight: typography.display.lineHeight, letterSpacing: 0 },
});
