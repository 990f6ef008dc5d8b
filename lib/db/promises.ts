import { and, eq, gt, gte, inArray, sql, type SQLWrapper } from 'drizzle-orm';

import type { SqlExecutor } from './database';
import { groupRows } from './rows';
import { procedures, statementLines } from './schema';

/** Returns each credit's newest promise, and its payments from the date of that promise's recording. */
export async function getPromisesAndPayments(db: SqlExecutor, creditIds: SQLWrapper) {
  // With max(), SQLite takes the other columns of a group from the row that has the maximum.
  const latestPromises = db
    .select({
      creditId: procedures.creditId,
      createdAt: sql`max(${procedures.createdAt})`.as('createdAt'),
      localDate: procedures.localDate,
      promiseCents: sql<number>`${procedures.promiseCents}`.as('promiseCents'),
      promiseDate: sql<string>`${procedures.promiseDate}`.as('promiseDate'),
    })
    .from(procedures)
    .where(and(inArray(procedures.creditId, creditIds), eq(procedures.outcome, 'promise')))
    .groupBy(procedures.creditId)
    .as('latest_promises');

  const promises = await db.select().from(latestPromises);
  const payments = await db
    .select({
      creditId: statementLines.creditId,
      date: statementLines.date,
      paymentCents: statementLines.paymentCents,
    })
    .from(latestPromises)
    .innerJoin(statementLines, eq(statementLines.creditId, latestPromises.creditId))
    .where(
      and(gt(statementLines.paymentCents, 0), gte(statementLines.date, latestPromises.localDate)),
    )
    .orderBy(statementLines.lineIndex);

  return {
    promiseByCredit: new Map(promises.map((promise) => [promise.creditId, promise])),
    paymentsByCredit: groupRows(payments, ({ creditId }) => creditId),
  };
}
