import { useIsFocused } from 'expo-router';

import { CollectorMap } from '@/components/map/CollectorMap';
import { DayHeader } from '@/components/route/DayHeader';
import { NoRouteState } from '@/components/route/NoRouteState';
import { QueryContent } from '@/components/ui/QueryContent';
import { Screen } from '@/components/ui/Screen';
import { useToday } from '@/hooks/clock';
import { useRouteQuery } from '@/hooks/routes';
import { useTranslation } from '@/hooks/translation';

export default function MapScreen() {
  const { t } = useTranslation();
  const today = useToday();
  const isFocused = useIsFocused();
  // Behind another screen, each save would render every pin again.
  const routeQuery = useRouteQuery(today, { isSubscribed: isFocused });

  if (routeQuery.data) {
    return <CollectorMap view={routeQuery.data} />;
  }

  return (
    <Screen>
      <DayHeader title={t('map.title')} date={today} />
      <QueryContent query={routeQuery}>
        {() => <NoRouteState key={today} date={today} />}
      </QueryContent>
    </Screen>
  );
}
