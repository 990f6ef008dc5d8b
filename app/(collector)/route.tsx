import { DayHeader } from '@/components/route/DayHeader';
import { DownloadedRoute } from '@/components/route/DownloadedRoute';
import { NoRouteState } from '@/components/route/NoRouteState';
import { QueryContent } from '@/components/ui/QueryContent';
import { Screen } from '@/components/ui/Screen';
import { useToday } from '@/hooks/clock';
import { useRouteQuery } from '@/hooks/routes';
import { useTranslation } from '@/hooks/translation';

export default function RouteScreen() {
  const { t } = useTranslation();
  const today = useToday();
  const routeQuery = useRouteQuery(today);

  return (
    <Screen>
      <DayHeader title={t('route.title')} date={today} />
      <QueryContent query={routeQuery}>
        {(view) =>
          view ? <DownloadedRoute view={view} /> : <NoRouteState key={today} date={today} />
        }
      </QueryContent>
    </Screen>
  );
}
