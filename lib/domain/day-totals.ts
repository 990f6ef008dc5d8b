import type { OfferResponse } from '@/lib/api/generated';

export interface DayTotals {
  promisedCents: number;
  promiseCount: number;
  agreementCount: number;
}

interface ProcedureResult {
  visitId: string;
  promiseCents: number | null;
  offerResponse: OfferResponse | null;
}

/** `procedures` is ordered oldest first. A visit counts once, with its latest promise. */
export function computeDayTotals(procedures: ProcedureResult[]): DayTotals {
  const promiseCentsByVisit = new Map<string, number>();
  const agreedVisitIds = new Set<string>();

  for (const { visitId, promiseCents, offerResponse } of procedures) {
    if (promiseCents !== null) {
      promiseCentsByVisit.set(visitId, promiseCents);
    }

    if (offerResponse === 'accepted') {
      agreedVisitIds.add(visitId);
    }
  }

  return {
    promisedCents: [...promiseCentsByVisit.values()].reduce((sum, cents) => sum + cents, 0),
    promiseCount: promiseCentsByVisit.size,
    agreementCount: agreedVisitIds.size,
  };
}
