import { Banner } from '@/components/ui/Banner';
import { useSession } from '@/context/session';
import type { Refresh } from '@/hooks/refresh';
import { useSyncStatus } from '@/hooks/sync';
import { useTranslation } from '@/hooks/translation';

/** Gives the time of the data on the screen after a newer download failed. */
export function StaleDataBanner({ refresh, fetchedAt }: { refresh: Refresh; fetchedAt: string }) {
  const { t, formatDateTime } = useTranslation();
  const { user } = useSession();
  const isOnline = useSyncStatus((status) => status.isOnline);

  const reason = t(isOnline ? 'supervisor.refresh.failed' : 'supervisor.refresh.offline');
  const dateTime = formatDateTime(fetchedAt, user.timeZone);

  // A reconnect starts a download by itself, so only an online failure offers a retry.
  return (
    <Banner
      tone="warning"
      icon="cloud-offline"
      message={`${reason}\n${t('supervisor.refresh.updatedAt', { dateTime })}`}
      action={isOnline ? { label: t('common.retry'), onPress: refresh.refreshNow } : undefined}
    />
  );
}
