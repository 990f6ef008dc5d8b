import { RefreshControl } from 'react-native';

import { RouteMap } from '@/components/map/RouteMap';
import { EmptyState } from '@/components/ui/EmptyState';
import { ScreenContent } from '@/components/ui/Screen';
import type { Refresh } from '@/hooks/refresh';
import { useTranslation } from '@/hooks/translation';
import type { CollectorRoute } from '@/lib/db/team';

import { CollectorVisitList } from './CollectorVisitList';

interface CollectorRouteContentProps {
  collectorRoute: CollectorRoute;
  refresh: Refresh;
  isMapShown: boolean;
}

export function CollectorRouteContent({
  collectorRoute: { view, refusal },
  refresh,
  isMapShown,
}: CollectorRouteContentProps) {
  const { t } = useTranslation();

  if (view) {
    return isMapShown ? (
      <RouteMap view={view} />
    ) : (
      <CollectorVisitList view={view} refresh={refresh} />
    );
  }

  const state = refusal === 'collector_not_found' ? 'otherTeam' : 'notAssigned';

  return (
    <ScreenContent
      refreshControl={
        <RefreshControl refreshing={refresh.isRefreshing} onRefresh={refresh.refreshNow} />
      }
    >
      <EmptyState
        icon={state === 'otherTeam' ? 'lock-closed-outline' : 'calendar-clear-outline'}
        title={t(`supervisor.route.${state}.title`)}
        message={t(`supervisor.route.${state}.message`)}
      />
    </ScreenContent>
  );
}
