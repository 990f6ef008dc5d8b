import { between, eq, type SQL, sql } from 'drizzle-orm';
import { credits, procedures } from '../database/schema/index.js';

/** Both dates are inclusive, and local to the collector. */
export interface ExportFilter {
  fromDate: string;
  toDate: string;
  clientName?: string;
}

export function buildClientCondition({ clientName }: ExportFilter): SQL {
  return clientName === undefined ? sql`true` : eq(credits.clientName, clientName);
}

/** The condition on procedures joined with their credits. */
export function buildProcedureCondition(filter: ExportFilter): SQL {
  const isInPeriod = between(procedures.localDate, filter.fromDate, filter.toDate);

  return sql`${isInPeriod} and ${buildClientCondition(filter)}`;
}
