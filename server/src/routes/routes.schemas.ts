import { z } from 'zod';
import { dateSchema, instantSchema, uuidSchema } from '../common/field.schemas.js';
import { portfolioSchema } from '../portfolio/portfolio.schemas.js';
import { procedureSchema } from '../procedures/procedures.schemas.js';
import { visitSchema } from '../visits/visits.schemas.js';

export const routeStatusSchema = z
  .enum(['assigned', 'downloaded', 'closed'])
  .meta({ id: 'RouteStatus' });

const routeSchema = z
  .object({
    id: uuidSchema,
    collectorId: uuidSchema,
    date: dateSchema,
    downloadedAt: instantSchema.nullable().describe("The collector's first download."),
    closesAt: instantSchema,
    status: routeStatusSchema,
  })
  .meta({ id: 'Route' });

export const routeStatusReportSchema = z
  .object({ route: routeSchema, visits: z.array(visitSchema) })
  .meta({ id: 'RouteStatusReport' });

export const routeBundleSchema = z
  .object({
    ...routeStatusReportSchema.shape,
    ...portfolioSchema.shape,
    procedures: z.array(procedureSchema).describe("The credits' whole history, newest first."),
  })
  .meta({ id: 'RouteBundle' });

export const routeQuerySchema = z.object({
  date: dateSchema,
  collectorId: uuidSchema.optional().describe('Required for a supervisor.'),
});

export type RouteStatus = z.output<typeof routeStatusSchema>;
export type Route = z.output<typeof routeSchema>;
export type RouteStatusReport = z.output<typeof routeStatusReportSchema>;
export type RouteBundle = z.output<typeof routeBundleSchema>;
export type RouteQuery = z.output<typeof routeQuerySchema>;
