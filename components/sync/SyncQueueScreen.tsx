import { useIsFocused } from 'expo-router';

import { QueryContent } from '@/components/ui/QueryContent';
import { Screen } from '@/components/ui/Screen';
import { TabHeader } from '@/components/ui/TabHeader';
import { useSession } from '@/context/session';
import { useQueueQuery, useSyncStatus } from '@/hooks/sync';
import { useTranslation } from '@/hooks/translation';

import { QueueList } from './QueueList';

function QueueContent() {
  const queueQuery = useQueueQuery();

  return (
    <QueryContent query={queueQuery}>{(entries) => <QueueList entries={entries} />}</QueryContent>
  );
}

export function SyncQueueScreen() {
  const { t, formatDateTime } = useTranslation();
  const { user } = useSession();
  const lastSyncAt = useSyncStatus((status) => status.lastSyncAt);
  const isFocused = useIsFocused();

  const overline =
    lastSyncAt === null
      ? t('sync.neverSynced')
      : t('sync.lastSync', { dateTime: formatDateTime(lastSyncAt, user.timeZone) });

  return (
    <Screen>
      <TabHeader title={t('sync.title')} overline={overline} />
      {/* Behind another screen, the list would be read and rendered twice for each upload. */}
      {isFocused && <QueueContent />}
    </Screen>
  );
}
