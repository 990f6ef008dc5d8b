import type { CreditDetail } from '@/lib/db/credits';

import { useIsRouteClosed } from './clock';

export type ReadOnlyReason = 'closed' | 'reassigned';

/** Returns null while the visit accepts new work. */
export function useReadOnlyReason({ route, visit }: CreditDetail): ReadOnlyReason | null {
  const isRouteClosed = useIsRouteClosed(route);

  if (visit.status === 'reassigned') {
    return 'reassigned';
  }

  return isRouteClosed ? 'closed' : null;
}
