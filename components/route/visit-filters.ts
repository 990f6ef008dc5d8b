import type { VisitStatus } from '@/lib/api/generated';
import { isVisited } from '@/lib/domain/visit-status';

export const VISIT_FILTERS = ['pending', 'visited', 'all'] as const;

export type VisitFilter = (typeof VISIT_FILTERS)[number];

export function matchesFilter(status: VisitStatus, filter: VisitFilter): boolean {
  switch (filter) {
    case 'pending':
      return status === 'pending';
    case 'visited':
      return isVisited(status);
    case 'all':
      return true;
  }
}
