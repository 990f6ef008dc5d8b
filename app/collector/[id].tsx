import { useLocalSearchParams } from 'expo-router';
import { useState } from 'react';
import { SafeAreaView } from 'react-native-safe-area-context';

import { CollectorRouteContent } from '@/components/supervisor/CollectorRouteContent';
import { DownloadedContent } from '@/components/supervisor/DownloadedContent';
import { IconButton } from '@/components/ui/IconButton';
import { Screen } from '@/components/ui/Screen';
import { StackHeader } from '@/components/ui/StackHeader';
import { useToday } from '@/hooks/clock';
import {
  useCollectorRouteQuery,
  useCollectorRouteRefresh,
  useTeamSummaryQuery,
} from '@/hooks/team';
import { useTranslation } from '@/hooks/translation';
import { zRoute } from '@/lib/api/generated/zod.gen';

export default function CollectorRouteScreen() {
  const { t, formatDate } = useTranslation();
  const params = useLocalSearchParams<{ id: string; date?: string }>();
  const today = useToday();
  const [isMapShown, setIsMapShown] = useState(false);

  const date = zRoute.shape.date.catch(today).parse(params.date);
  const routeKey = { collectorId: params.id, date };
  const routeQuery = useCollectorRouteQuery(routeKey);
  const refresh = useCollectorRouteRefresh(routeKey, { maxAgeMs: 0 });
  const collector = useTeamSummaryQuery(date).data?.collectors.find(({ id }) => id === params.id);

  const counts = routeQuery.data?.view?.counts;
  const dateText = date === today ? t('common.today') : formatDate(date);
  const progress =
    counts && t('supervisor.collector.progress', { ...counts, count: counts.assignedCount });

  const viewButton = (
    <IconButton
      icon={isMapShown ? 'list-outline' : 'map-outline'}
      label={t(isMapShown ? 'supervisor.route.showList' : 'supervisor.route.showMap')}
      onPress={() => setIsMapShown(!isMapShown)}
    />
  );

  return (
    <Screen>
      <StackHeader
        title={collector?.fullName ?? t('supervisor.route.title')}
        subtitle={counts ? `${progress} · ${dateText}` : dateText}
        trailing={counts && viewButton}
      />
      <DownloadedContent query={routeQuery} refresh={refresh}>
        {(collectorRoute) => (
          <CollectorRouteContent
            collectorRoute={collectorRoute}
            refresh={refresh}
            isMapShown={isMapShown}
          />
        )}
      </DownloadedContent>
      <SafeAreaView edges={['bottom']} />
    </Screen>
  );
}
