import { memo } from 'react';
import { StyleSheet, View } from 'react-native';

import { Divider } from '@/components/ui/Divider';
import { colors } from '@/constants/colors';
import { radius, spacing } from '@/constants/spacing';
import type { QueueEntry } from '@/lib/db/queue-view';

import { QueueEntryRow } from './QueueEntryRow';

interface QueueEntryCellProps {
  entry: QueueEntry;
  isFirst: boolean;
  isLast: boolean;
}

/** One row of a card that a virtualized list draws row by row. */
export const QueueEntryCell = memo(function QueueEntryCell({
  entry,
  isFirst,
  isLast,
}: QueueEntryCellProps) {
  return (
    <View style={[styles.cell, isFirst && styles.first, isLast && styles.last]}>
      {!isFirst && <Divider />}
      <QueueEntryRow entry={entry} />
    </View>
  );
});

const styles = StyleSheet.create({
  cell: { paddingHorizontal: spacing.lg, backgroundColor: colors.card },
  first: {
    marginTop: spacing.md,
    borderTopLeftRadius: radius.card,
    borderTopRightRadius: radius.card,
  },
  last: { borderBottomLeftRadius: radius.card, borderBottomRightRadius: radius.card },
});
