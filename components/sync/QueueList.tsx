import { RefreshControl, SectionList, StyleSheet, View } from 'react-native';

import { CardCell } from '@/components/ui/CardCell';
import { EmptyState } from '@/components/ui/EmptyState';
import { screenContentStyle } from '@/components/ui/Screen';
import { Section } from '@/components/ui/Section';
import { LIST_WINDOW_SIZE } from '@/constants/lists';
import { spacing } from '@/constants/spacing';
import { useRetryMutation, useSyncStatus } from '@/hooks/sync';
import { useTranslation } from '@/hooks/translation';
import type { QueueEntry } from '@/lib/db/queue-view';

import { FailedEntryCard } from './FailedEntryCard';
import { QueueEntryRow } from './QueueEntryRow';
import { QueueSummaryCard } from './QueueSummaryCard';

function createSections(entries: QueueEntry[], isOnline: boolean) {
  const sections = [
    {
      key: 'failed',
      titleKey: 'sync.sections.failed',
      data: entries.filter(({ syncState }) => syncState === 'failed'),
    },
    {
      key: 'pending',
      titleKey: isOnline ? 'sync.sections.pending' : 'sync.sections.pendingOffline',
      data: entries.filter(({ syncState }) => syncState === 'local' || syncState === 'uploading'),
    },
    {
      key: 'synced',
      titleKey: 'sync.sections.synced',
      data: entries.filter(({ syncState }) => syncState === 'synced').reverse(),
    },
  ] as const;

  return sections.filter(({ data }) => data.length > 0);
}

export function QueueList({ entries }: { entries: QueueEntry[] }) {
  const { t } = useTranslation();
  const isOnline = useSyncStatus((status) => status.isOnline);
  const retry = useRetryMutation();

  return (
    <SectionList
      focusable
      sections={createSections(entries, isOnline)}
      keyExtractor={(entry) => entry.id}
      windowSize={LIST_WINDOW_SIZE}
      stickySectionHeadersEnabled={false}
      contentContainerStyle={[screenContentStyle, styles.content]}
      refreshControl={
        <RefreshControl refreshing={retry.isPending} onRefresh={() => retry.mutate()} />
      }
      ListHeaderComponent={<QueueSummaryCard entries={entries} />}
      ListEmptyComponent={
        <EmptyState
          icon="cloud-upload-outline"
          title={t('sync.empty.title')}
          message={t('sync.empty.message')}
        />
      }
      renderSectionHeader={({ section }) => (
        <View style={styles.sectionHeader}>
          <Section title={t(section.titleKey)} />
        </View>
      )}
      renderItem={({ item, index, section }) =>
        item.syncState === 'failed' ? (
          <FailedEntryCard entry={item} />
        ) : (
          <CardCell isFirst={index === 0} isLast={index === section.data.length - 1}>
            <QueueEntryRow entry={item} />
          </CardCell>
        )
      }
    />
  );
}

const styles = StyleSheet.create({
  // The cells of a section touch, so that they look like one card.
  content: { gap: 0 },
  sectionHeader: { marginTop: spacing.lg },
});
