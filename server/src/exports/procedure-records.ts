import { count, eq } from 'drizzle-orm';
import type { Transaction } from '../database/database.js';
import { borrowers, credits, offers, photos, procedures, users } from '../database/schema/index.js';
import { buildProcedureCondition, type ExportFilter } from './export-filter.js';

export type ProcedureRecord = Awaited<ReturnType<typeof selectProcedureRecords>>[number];

export function selectProcedureRecords(transaction: Transaction, filter: ExportFilter) {
  return transaction
    .select({
      procedure: procedures,
      clientName: credits.clientName,
      borrowerName: borrowers.fullName,
      collectorName: users.fullName,
      photoCount: transaction.$count(photos, eq(photos.procedureId, procedures.id)),
      offer: {
        response: offers.response,
        monthlyCapacityCents: offers.monthlyCapacityCents,
        productId: offers.productId,
        productName: offers.productName,
        termMonths: offers.termMonths,
        paymentCents: offers.paymentCents,
        totalCents: offers.totalCents,
      },
    })
    .from(procedures)
    .innerJoin(credits, eq(credits.id, procedures.creditId))
    .innerJoin(borrowers, eq(borrowers.id, credits.borrowerId))
    .innerJoin(users, eq(users.id, procedures.collectorId))
    .leftJoin(offers, eq(offers.procedureId, procedures.id))
    .where(buildProcedureCondition(filter))
    .orderBy(procedures.localDate, procedures.createdAt, procedures.id);
}

export function countProceduresByDate(transaction: Transaction, filter: ExportFilter) {
  return transaction
    .select({ date: procedures.localDate, procedureCount: count() })
    .from(procedures)
    .innerJoin(credits, eq(credits.id, procedures.creditId))
    .where(buildProcedureCondition(filter))
    .groupBy(procedures.localDate)
    .orderBy(procedures.localDate);
}

/** Holds one date's procedures in memory at a time. */
export async function* streamProcedureRecords(
  transaction: Transaction,
  dates: string[],
  clientName?: string,
) {
  for (const date of dates) {
    yield* await selectProcedureRecords(transaction, { fromDate: date, toDate: date, clientName });
  }
}
