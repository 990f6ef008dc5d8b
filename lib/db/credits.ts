import { eq } from 'drizzle-orm';

import type {
  Borrower,
  Credit,
  Guarantee,
  SolutionProduct,
  StatementLine,
  Visit,
} from '@/lib/api/generated';
import { applyCapture } from '@/lib/domain/pin-point';
import { getVisitStatus } from '@/lib/domain/visit-status';

import type { Database } from './database';
import { getBorrowerCaptures, listGuarantees } from './locations';
import { listProcedures, type StoredProcedure } from './procedures';
import { drafts, procedures, products, statementLines, type StoredRoute } from './schema';
import { findVisit } from './visits';

export interface CreditDetail {
  route: StoredRoute;
  visit: Pick<Visit, 'id' | 'order' | 'status'>;
  credit: Credit;
  borrower: Borrower;
  /** Oldest first. */
  statementLines: StatementLine[];
  guarantees: Guarantee[];
  /** Newest first. */
  procedures: StoredProcedure[];
  hasDraft: boolean;
}

/** Resolves to null when the visit is not on this phone. */
export function getCreditDetail(database: Database, visitId: string): Promise<CreditDetail | null> {
  return database.read(async (db) => {
    const row = await findVisit(db, visitId);

    if (!row) {
      return null;
    }

    const { route, visit, credit, borrower } = row;
    const captures = await getBorrowerCaptures(db, [credit.id]);
    const history = await listProcedures(db, eq(procedures.creditId, credit.id));
    const latestOutcome = history.find((procedure) => procedure.visitId === visitId)?.outcome;
    const [draft] = await db
      .select({ id: drafts.id })
      .from(drafts)
      .where(eq(drafts.visitId, visitId));
    const lines = await db
      .select()
      .from(statementLines)
      .where(eq(statementLines.creditId, credit.id))
      .orderBy(statementLines.lineIndex);

    return {
      route,
      visit: {
        id: visit.id,
        order: visit.order,
        status: getVisitStatus(visit.serverStatus, latestOutcome),
      },
      credit,
      borrower: applyCapture(borrower, captures.get(credit.id)),
      statementLines: lines,
      guarantees: await listGuarantees(db, [credit.id]),
      procedures: history,
      hasDraft: draft !== undefined,
    };
  });
}

export function listProducts(database: Database): Promise<SolutionProduct[]> {
  return database.read((db) => db.select().from(products).orderBy(products.name));
}
