import type { CollectorSummary } from '@/lib/api/generated';

const VISIT_REFUSAL_CODES = [
  'visit_already_visited',
  'visit_already_reassigned',
  'visit_not_found',
];

/** A collector without a route can receive a visit: the server creates the route. */
export function canReceiveVisit({ active, routeStatus }: CollectorSummary): boolean {
  return active && routeStatus !== 'closed';
}

/** Whether the server refused the visit itself, so that choosing another collector cannot help. */
export function isVisitRefusal(errorCode: string | null): boolean {
  return errorCode !== null && VISIT_REFUSAL_CODES.includes(errorCode);
}
