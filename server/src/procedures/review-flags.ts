import { getLocalTime } from '../common/time.js';
import { reviewFlag } from '../database/schema/index.js';
import type { ProcedureRequest, ReviewFlag } from './procedures.schemas.js';

const OFF_SITE_THRESHOLD_M = 300;

interface ReviewContext {
  distanceM: number | null;
  balanceCents: number;
  contactHours: { start: string; end: string };
}

export function computeReviewFlags(
  request: ProcedureRequest,
  { distanceM, balanceCents, contactHours }: ReviewContext,
): ReviewFlag[] {
  const { timeOfDay } = getLocalTime(request.createdAt);

  const conditions: Record<ReviewFlag, boolean> = {
    off_site: distanceM !== null && distanceM > OFF_SITE_THRESHOLD_M,
    no_gps: request.lat === null,
    promise_exceeds_balance: request.promiseCents !== null && request.promiseCents > balanceCents,
    outside_contact_hours: timeOfDay < contactHours.start || timeOfDay >= contactHours.end,
    mock_location: request.isMockLocation === true,
  };

  return reviewFlag.enumValues.filter((flag) => conditions[flag]);
}
