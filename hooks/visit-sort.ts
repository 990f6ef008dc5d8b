import { useMemo } from 'react';

import { useSession } from '@/context/session';
import type { RouteView, VisitSummary } from '@/lib/db/route-view';
import { saveVisitSort } from '@/lib/db/visit-sort';
import { sortVisits, type Numbered, type VisitSort } from '@/lib/domain/visit-sort';

import { useIsRouteClosed } from './clock';
import { useSaveMutation } from './save-mutation';

export type NumberedVisit = Numbered<VisitSummary>;

/** The one source of the order and the numbers of the list, the pins and the next-visit card. */
export function useSortedVisits({ route, visits }: RouteView) {
  const isClosed = useIsRouteClosed(route);
  const sortedVisits = useMemo(
    () => sortVisits(visits, route.visitSort),
    [visits, route.visitSort],
  );
  const nextVisit = isClosed
    ? undefined
    : sortedVisits.find(({ visit }) => visit.status === 'pending');

  return { sortedVisits, nextVisit };
}

export function useSaveVisitSortMutation(routeId: string) {
  const { database } = useSession();

  return useSaveMutation((sort: VisitSort) => saveVisitSort(database, routeId, sort));
}
