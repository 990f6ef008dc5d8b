import { DayHeader } from '@/components/route/DayHeader';
import { DownloadedRoute } from '@/components/route/DownloadedRoute';
import { EarlierDraftBanners } from '@/components/route/EarlierDraftBanners';
import { NoRouteState } from '@/components/route/NoRouteState';
import { FailedItemsBanner } from '@/components/sync/FailedItemsBanner';
import { QueryContent } from '@/components/ui/QueryContent';
import { Screen, ScreenContent } from '@/components/ui/Screen';
import { useToday } from '@/hooks/clock';
import { useRouteQuery } from '@/hooks/routes';
import { useTranslation } from '@/hooks/translation';

export default function RouteScreen() {
  const { t } = useTranslation();
  const today = useToday();
  const routeQuery = useRouteQuery(today);

  const noRouteContent = (
    <ScreenContent>
      <FailedItemsBanner />
      <EarlierDraftBanners />
      <NoRouteState key={today} date={today} />
    </ScreenContent>
  );

  return (
    <Screen>
      <DayHeader title={t('route.title')} date={today} />
      <QueryContent query={routeQuery}>
        {(view) => (view ? <DownloadedRoute view={view} /> : noRouteContent)}
      </QueryContent>
    </Screen>
  );
}
