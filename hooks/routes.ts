import { useMutation, useQuery } from '@tanstack/react-query';

import { useSession } from '@/context/session';
import { createQueryKey } from '@/lib/db/query-client';
import { getRouteView } from '@/lib/db/route-view';
import { dismissRouteNotice } from '@/lib/db/routes';

import { useSaveMutation } from './save-mutation';

/** The signed-in collector's route. Without `isSubscribed`, a change does not render the caller. */
export function useRouteQuery(date: string, { isSubscribed = true } = {}) {
  const { user, database } = useSession();
  const routeKey = { collectorId: user.id, date };

  return useQuery({
    queryKey: createQueryKey('routes', routeKey.collectorId, date),
    queryFn: () => getRouteView(database, routeKey),
    subscribed: isSubscribed,
  });
}

export function useDownloadRouteMutation() {
  const { syncEngine } = useSession();

  return useMutation({ mutationFn: (date: string) => syncEngine.downloadRoute(date) });
}

export function useDismissRouteNoticeMutation() {
  const { database } = useSession();

  return useSaveMutation((routeId: string) => dismissRouteNotice(database, routeId));
}
