import type { ProcedureOutcome, VisitStatus } from '@/lib/api/generated';

export interface VisitCounts {
  /** Excludes reassigned visits. */
  assignedCount: number;
  /** Includes `notLocatedCount`. */
  visitedCount: number;
  notLocatedCount: number;
  pendingCount: number;
}

/** `latestOutcome` is the outcome of the visit's newest procedure, synced or not. */
export function getVisitStatus(
  serverStatus: VisitStatus,
  latestOutcome: ProcedureOutcome | undefined,
): VisitStatus {
  if (serverStatus === 'reassigned' || latestOutcome === undefined) {
    return serverStatus;
  }

  return latestOutcome === 'wrong_address' ? 'not_located' : 'visited';
}

export function isVisited(status: VisitStatus): boolean {
  return status === 'visited' || status === 'not_located';
}

export function countVisits(visits: { status: VisitStatus }[]): VisitCounts {
  const visitedCount = visits.filter(({ status }) => isVisited(status)).length;
  const notLocatedCount = visits.filter(({ status }) => status === 'not_located').length;
  const pendingCount = visits.filter(({ status }) => status === 'pending').length;

  return {
    assignedCount: visitedCount + pendingCount,
    visitedCount,
    notLocatedCount,
    pendingCount,
  };
}
