import { useMutation, useQuery, useQueryClient } from '@tanstack/react-query';

import { useSession } from '@/context/session';
import { createQueryKey } from '@/lib/db/query-client';
import type { RouteKey } from '@/lib/db/routes';
import { getCollectorRoute, getTeamSummary, storeVisitStatus } from '@/lib/db/team';
import { downloadCollectorRoute, downloadTeamSummary } from '@/lib/sync/team-download';

import { REFRESH_QUERY_KEY, useRefresh } from './refresh';

const DETAIL_MAX_AGE_MS = 60_000;

export function useTeamSummaryQuery(date: string) {
  const { database } = useSession();

  return useQuery({
    queryKey: createQueryKey('cachedResponses', 'team', date),
    queryFn: () => getTeamSummary(database, date),
  });
}

export function useTeamSummaryRefresh(date: string) {
  return useRefresh({
    key: ['team', date],
    download: (context) => downloadTeamSummary(context, date),
  });
}

export function useCollectorRouteQuery(routeKey: RouteKey) {
  const { database } = useSession();

  return useQuery({
    queryKey: createQueryKey('routes', 'team', routeKey.collectorId, routeKey.date),
    queryFn: () => getCollectorRoute(database, routeKey),
  });
}

/** By default a recent download is reused, so that opening each credit does not repeat it. */
export function useCollectorRouteRefresh(
  routeKey: RouteKey | null,
  { maxAgeMs = DETAIL_MAX_AGE_MS } = {},
) {
  return useRefresh({
    key: ['route', routeKey?.collectorId, routeKey?.date],
    download: routeKey && ((context) => downloadCollectorRoute(context, routeKey)),
    maxAgeMs,
  });
}

export function useReassignVisitMutation(visitId: string) {
  const { api, database } = useSession();
  const queryClient = useQueryClient();

  return useMutation({
    mutationFn: async (collectorId: string) => {
      const { previousVisit } = await api.reassignVisit(visitId, { collectorId });

      await storeVisitStatus(database, previousVisit);
    },
    // A refusal also means that the stored data is out of date.
    onSettled: () => void queryClient.invalidateQueries({ queryKey: REFRESH_QUERY_KEY }),
  });
}
