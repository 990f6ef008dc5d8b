import { randomUUID } from 'node:crypto';

import type { Procedure } from '@/lib/api/generated';

import { COLLECTOR } from './accounts';
import type { VisitOverrides } from './factories';

export const NOW = new Date('2027-01-08T11:00:00-06:00');

/** A visit with one procedure of `COLLECTOR`, by default recorded 12 minutes before `NOW`. */
export function buildRecordedVisit(
  borrowerName: string,
  procedure: Partial<Procedure> = {},
): VisitOverrides {
  const id = procedure.visitId ?? randomUUID();

  return {
    id,
    status: 'visited',
    borrower: { fullName: borrowerName },
    procedures: [
      {
        visitId: id,
        collectorId: COLLECTOR.id,
        collectorName: COLLECTOR.fullName,
        createdAt: '2027-01-08T16:48:00.000Z',
        ...procedure,
      },
    ],
  };
}

export function buildFlaggedVisit(
  borrowerName: string,
  procedure: Partial<Procedure> = {},
): VisitOverrides {
  return buildRecordedVisit(borrowerName, {
    reviewFlags: ['off_site'],
    distanceM: 520,
    ...procedure,
  });
}
