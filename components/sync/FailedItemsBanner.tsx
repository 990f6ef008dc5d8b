import { ErrorBanner } from '@/components/ui/Banner';
import { useRetryMutation, useUnsyncedWorkQuery } from '@/hooks/sync';
import { useTranslation } from '@/hooks/translation';

/** Renders nothing while no item has failed. */
export function FailedItemsBanner() {
  const { t } = useTranslation();
  const failedCount = useUnsyncedWorkQuery().data?.failedCount ?? 0;
  const retry = useRetryMutation();

  if (failedCount === 0) {
    return null;
  }

  return (
    <ErrorBanner
      message={t('sync.failedBanner', { count: failedCount })}
      action={{ label: t('common.retry'), onPress: () => retry.mutate() }}
    />
  );
}
