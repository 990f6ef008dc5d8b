import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import type { IconName } from '@/components/ui/Icon';
import { SummaryHeading } from '@/components/ui/SummaryHeading';
import { useRetryMutation, useSyncStatus } from '@/hooks/sync';
import { useTranslation } from '@/hooks/translation';
import type { QueueEntry } from '@/lib/db/queue-view';
import type { SyncStatus } from '@/lib/sync/sync-status';

const STATES = {
  upToDate: { icon: 'cloud-done-outline', canRetry: false },
  offline: { icon: 'cloud-offline-outline', canRetry: true },
  paused: { icon: 'pause', canRetry: false },
  sending: { icon: 'cloud-upload-outline', canRetry: false },
  waiting: { icon: 'time-outline', canRetry: true },
  failed: { icon: 'alert-circle-outline', canRetry: true },
} satisfies Record<string, { icon: IconName; canRetry: boolean }>;

function getQueueState(unsyncedEntries: QueueEntry[], status: SyncStatus): keyof typeof STATES {
  if (unsyncedEntries.length === 0) {
    return 'upToDate';
  }

  if (status.isPaused) {
    return 'paused';
  }

  if (!status.isOnline) {
    return 'offline';
  }

  if (status.isUploading) {
    return 'sending';
  }

  if (unsyncedEntries.some(({ retryAtMs }) => retryAtMs !== null)) {
    return 'waiting';
  }

  return unsyncedEntries.some(({ syncState }) => syncState === 'failed') ? 'failed' : 'sending';
}

export function QueueSummaryCard({ entries }: { entries: QueueEntry[] }) {
  const { t } = useTranslation();
  const retry = useRetryMutation();
  const unsyncedEntries = entries.filter(({ syncState }) => syncState !== 'synced');
  const state = useSyncStatus((status) => getQueueState(unsyncedEntries, status));

  return (
    <Card variant="summary">
      <SummaryHeading
        icon={STATES[state].icon}
        title={t(`sync.summary.${state}.title`, { count: unsyncedEntries.length })}
        subtitle={t(`sync.summary.${state}.message`)}
      />

      {STATES[state].canRetry && (
        <Button
          variant="onPrimary"
          size="compact"
          icon="refresh"
          label={t(state === 'failed' ? 'sync.retryAll' : 'sync.sendNow')}
          isLoading={retry.isPending}
          onPress={() => retry.mutate()}
        />
      )}
    </Card>
  );
}
