import { RefreshControl } from 'react-native';

import { FailedItemsBanner } from '@/components/sync/FailedItemsBanner';
import { ErrorBanner } from '@/components/ui/Banner';
import { Button } from '@/components/ui/Button';
import { EmptyState } from '@/components/ui/EmptyState';
import { ScreenContent } from '@/components/ui/Screen';
import { useDownloadRouteMutation } from '@/hooks/routes';
import { useTranslation } from '@/hooks/translation';
import { ApiRequestError } from '@/lib/api/api-error';
import { getErrorMessage } from '@/lib/i18n/error-message';

import { EarlierDraftBanners } from './EarlierDraftBanners';

/** Offers the first download of the route of `date`, below any work left from earlier days. */
export function NoRouteState({ date }: { date: string }) {
  const { t } = useTranslation();
  const { mutate, isPending, error } = useDownloadRouteMutation();
  const downloadRoute = () => mutate(date);
  const isUnassigned = error instanceof ApiRequestError && error.code === 'route_not_found';
  const state = isUnassigned ? 'notAssigned' : 'notDownloaded';

  return (
    <ScreenContent refreshControl={<RefreshControl refreshing={false} onRefresh={downloadRoute} />}>
      <FailedItemsBanner />
      <EarlierDraftBanners />
      <EmptyState
        icon={isUnassigned ? 'calendar-clear-outline' : 'map-outline'}
        title={t(`route.${state}.title`)}
        message={t(`route.${state}.message`)}
      >
        {error && !isUnassigned && <ErrorBanner message={getErrorMessage(error, t)} />}
        <Button
          icon="download-outline"
          label={t('route.download')}
          isLoading={isPending}
          onPress={downloadRoute}
        />
      </EmptyState>
    </ScreenContent>
  );
}
