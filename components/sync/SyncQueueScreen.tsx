import { QueryContent } from '@/components/ui/QueryContent';
import { Screen } from '@/components/ui/Screen';
import { TabHeader } from '@/components/ui/TabHeader';
import { useSession } from '@/context/session';
import { useQueueQuery, useSyncStatus } from '@/hooks/sync';
import { useTranslation } from '@/hooks/translation';

import { QueueList } from './QueueList';

export function SyncQueueScreen() {
  const { t, formatDateTime } = useTranslation();
  const { user } = useSession();
  const lastSyncAt = useSyncStatus((status) => status.lastSyncAt);
  const queueQuery = useQueueQuery();

  const overline =
    lastSyncAt === null
      ? t('sync.neverSynced')
      : t('sync.lastSync', { dateTime: formatDateTime(lastSyncAt, user.timeZone) });

  return (
    <Screen>
      <TabHeader title={t('sync.title')} overline={overline} />
      <QueryContent query={queueQuery}>{(entries) => <QueueList entries={entries} />}</QueryContent>
    </Screen>
  );
}
