import { and, eq, notInArray, type SQL } from 'drizzle-orm';

import type { SqlExecutor } from './database';
import { borrowers, credits, drafts, queueItems, routes, visits } from './schema';

export async function findVisit(db: SqlExecutor, visitId: string) {
  const [row] = await db
    .select({ visit: visits, route: routes, credit: credits, borrower: borrowers })
    .from(visits)
    .innerJoin(routes, eq(routes.id, visits.routeId))
    .innerJoin(credits, eq(credits.id, visits.creditId))
    .innerJoin(borrowers, eq(borrowers.id, credits.borrowerId))
    .where(eq(visits.id, visitId));

  return row;
}

export async function getVisit(db: SqlExecutor, visitId: string) {
  const row = await findVisit(db, visitId);

  if (!row) {
    throw new Error(`visitId must identify a stored visit, received ${visitId}`);
  }

  return row;
}

/** Deletes the visits that match `condition` and have neither a draft nor a queue item. */
export async function deleteUnusedVisits(db: SqlExecutor, condition: SQL | undefined) {
  await db
    .delete(visits)
    .where(
      and(
        condition,
        notInArray(visits.id, db.select({ id: drafts.visitId }).from(drafts)),
        notInArray(visits.id, db.select({ id: queueItems.visitId }).from(queueItems)),
      ),
    );
}
