import { z } from 'zod';
import { countSchema, dateSchema, instantSchema, uuidSchema } from '../common/field.schemas.js';
import { routeStatusSchema } from '../routes/routes.schemas.js';

const collectorSummarySchema = z
  .object({
    id: uuidSchema,
    fullName: z.string(),
    active: z.boolean(),
    routeStatus: routeStatusSchema.nullable(),
    downloadedAt: instantSchema.nullable(),
    assignedCount: countSchema.describe('Excludes reassigned visits.'),
    visitedCount: countSchema.describe('Includes not_located visits.'),
    notLocatedCount: countSchema,
    pendingCount: countSchema,
    promisedCents: z.int().min(0).describe("The sum of each visit's latest promise."),
    agreementCount: countSchema.describe('Visits with an accepted offer.'),
    flaggedCount: countSchema.describe('Flagged procedures of any date that await review.'),
    lastProcedureAt: instantSchema.nullable(),
  })
  .meta({ id: 'CollectorSummary' });

export const teamSummarySchema = z
  .object({ date: dateSchema, collectors: z.array(collectorSummarySchema) })
  .meta({ id: 'TeamSummary' });

export type TeamSummary = z.output<typeof teamSummarySchema>;
