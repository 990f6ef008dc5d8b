import type { CreditDetail } from '@/lib/db/credits';
import { findLatestPromise, getPromiseFollowUp } from '@/lib/domain/promise-follow-up';

import { useToday } from './clock';

/** The follow-up of the credit's latest promise, or null when it has none. */
export function usePromiseFollowUp({ credit, statementLines, procedures }: CreditDetail) {
  const today = useToday();
  const promise = findLatestPromise(procedures);

  if (!promise) {
    return null;
  }

  return {
    ...getPromiseFollowUp(promise, { credit, payments: statementLines }, today),
    procedureId: promise.id,
  };
}
