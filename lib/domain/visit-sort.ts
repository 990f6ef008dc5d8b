import type { Credit, VisitStatus } from '@/lib/api/generated';

import type { GeoPoint } from './distance';
import { computePathLengthM, optimizeVisitOrder } from './route-order';
import { isVisited } from './visit-status';

interface ShortestPathSort {
  kind: 'shortest_path';
  visitIds: string[];
  /** How much shorter the path was than the assigned order when it was computed. */
  savedM: number;
}

export type VisitSort =
  { kind: 'assigned' | 'most_overdue' | 'largest_balance' } | ShortestPathSort;

interface SortableVisit {
  id: string;
  status: VisitStatus;
  point: GeoPoint | null;
  credit: Pick<Credit, 'daysPastDue' | 'balanceCents'>;
}

export interface Numbered<Visit> {
  visit: Visit;
  /** The one-based position in the sorted route, which the card and the pin both show. */
  number: number;
}

/**
 * `visits` is in the assigned order. The finished visits come first, so that the numbers of the
 * pending ones continue from them.
 */
export function createShortestPathSort(
  origin: GeoPoint,
  visits: SortableVisit[],
): ShortestPathSort {
  const pendingVisits = visits.filter(({ status }) => status === 'pending');
  const waypoints = pendingVisits.flatMap(({ id, point }) => (point ? [{ id, ...point }] : []));
  const path = optimizeVisitOrder(origin, waypoints);

  const sortedVisits = [
    ...visits.filter(({ status }) => isVisited(status)),
    ...path,
    ...pendingVisits.filter(({ point }) => point === null),
  ];

  return {
    kind: 'shortest_path',
    visitIds: sortedVisits.map(({ id }) => id),
    savedM: Math.round(computePathLengthM(origin, waypoints) - computePathLengthM(origin, path)),
  };
}

function getSortKey(visit: SortableVisit, sort: VisitSort): number {
  switch (sort.kind) {
    case 'assigned':
      return 0;
    case 'most_overdue':
      return -visit.credit.daysPastDue;
    case 'largest_balance':
      return -visit.credit.balanceCents;
    case 'shortest_path': {
      const index = sort.visitIds.indexOf(visit.id);

      // A visit that was reassigned, or received after the path was computed, goes last.
      return index === -1 ? sort.visitIds.length : index;
    }
  }
}

/** `visits` is in the assigned order, which also breaks ties. */
export function sortVisits<Visit extends SortableVisit>(
  visits: Visit[],
  sort: VisitSort,
): Numbered<Visit>[] {
  return visits
    .map((visit, index) => ({ visit, index, key: getSortKey(visit, sort) }))
    .sort((first, second) => first.key - second.key || first.index - second.index)
    .map(({ visit }, index) => ({ visit, number: index + 1 }));
}
