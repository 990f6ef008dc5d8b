import { and, isNotNull, isNull, sql } from 'drizzle-orm';
import { procedures } from '../database/schema/index.js';

// A literal and not a parameter, so that the planner can match the partial indexes.
const isFlagged = sql`${procedures.reviewFlags} <> '{}'`;

export const REVIEW_CONDITIONS = {
  pending: and(isFlagged, isNull(procedures.reviewedAt)),
  reviewed: and(isFlagged, isNotNull(procedures.reviewedAt)),
};
