import { Banner, ErrorBanner } from '@/components/ui/Banner';
import type { Refresh } from '@/hooks/refresh';
import { useSyncStatus } from '@/hooks/sync';
import { useTranslation } from '@/hooks/translation';
import { getErrorMessage } from '@/lib/i18n/error-message';

interface ReassignNoticeProps {
  /** The failure of the latest reassignment request. */
  error: Error | null;
  /** The download of the colleagues' pending counts. */
  refresh: Refresh;
}

export function ReassignNotice({ error, refresh }: ReassignNoticeProps) {
  const { t } = useTranslation();
  const isOnline = useSyncStatus((status) => status.isOnline);

  if (!isOnline) {
    return (
      <Banner
        tone="warning"
        icon="cloud-offline"
        message={t('supervisor.reassign.needsConnection')}
      />
    );
  }

  if (error) {
    return <ErrorBanner message={getErrorMessage(error, t)} />;
  }

  return (
    refresh.error && (
      <Banner
        tone="warning"
        icon="cloud-offline"
        message={getErrorMessage(refresh.error, t)}
        action={{ label: t('common.retry'), onPress: refresh.refreshNow }}
      />
    )
  );
}
