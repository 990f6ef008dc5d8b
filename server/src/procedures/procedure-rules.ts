import { countDaysBetween, getLocalTime } from '../common/time.js';
import { ApiException } from '../errors/api-exception.js';
import type { VisitStatus } from '../visits/visits.schemas.js';
import type { ProcedureOutcome, ProcedureRequest } from './procedures.schemas.js';

const OUTCOMES_REQUIRING_NOTES: ProcedureOutcome[] = ['refused', 'wrong_address'];
const MIN_NOTES_LENGTH = 10;
const MIN_PROMISE_DAYS = 1;
const MAX_PROMISE_DAYS = 30;

export function assertNotesPresent({ outcome, notes }: ProcedureRequest): void {
  if (OUTCOMES_REQUIRING_NOTES.includes(outcome) && notes.length < MIN_NOTES_LENGTH) {
    throw new ApiException(
      'notes_required',
      `notes must have at least ${MIN_NOTES_LENGTH} characters when outcome is ${outcome}, received ${notes.length}`,
    );
  }
}

/** The window starts at the procedure's own date, so a late upload cannot invalidate a promise. */
export function assertPromiseInWindow({ createdAt, promiseDate }: ProcedureRequest): void {
  if (promiseDate === null) {
    return;
  }

  const { date } = getLocalTime(createdAt);
  const dayCount = countDaysBetween(date, promiseDate);

  if (dayCount < MIN_PROMISE_DAYS || dayCount > MAX_PROMISE_DAYS) {
    throw new ApiException(
      'promise_date_out_of_range',
      `promiseDate must be ${MIN_PROMISE_DAYS} to ${MAX_PROMISE_DAYS} days after ${date}, received ${promiseDate}`,
    );
  }
}

export function getVisitStatus(outcome: ProcedureOutcome): VisitStatus {
  return outcome === 'wrong_address' ? 'not_located' : 'visited';
}
