import { z } from 'zod';
import { instantSchema, uuidSchema } from '../common/field.schemas.js';
import { visitStatus } from '../database/schema/index.js';

const visitStatusSchema = z.enum(visitStatus.enumValues).meta({ id: 'VisitStatus' });

export const visitSchema = z
  .object({
    id: uuidSchema,
    routeId: uuidSchema,
    creditId: z.string(),
    order: z.int32(),
    status: visitStatusSchema,
    updatedAt: instantSchema,
  })
  .meta({ id: 'Visit' });

export const reassignRequestSchema = z
  .object({ collectorId: uuidSchema })
  .meta({ id: 'ReassignRequest' });

export const reassignmentSchema = z
  .object({ previousVisit: visitSchema, newVisit: visitSchema })
  .meta({ id: 'Reassignment' });

export type VisitStatus = z.output<typeof visitStatusSchema>;
export type Visit = z.output<typeof visitSchema>;
export type ReassignRequest = z.output<typeof reassignRequestSchema>;
export type Reassignment = z.output<typeof reassignmentSchema>;
