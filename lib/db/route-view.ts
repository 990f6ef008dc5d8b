import { and, eq, sql, type SQLWrapper } from 'drizzle-orm';

import type {
  Borrower,
  Credit,
  Guarantee,
  OfferResponse,
  ProcedureOutcome,
  StatementLine,
  VisitStatus,
} from '@/lib/api/generated';
import { computeDayTotals, type DayTotals } from '@/lib/domain/day-totals';
import type { GeoPoint } from '@/lib/domain/distance';
import { applyCapture, getPinPoint } from '@/lib/domain/pin-point';
import { countVisits, getVisitStatus, type VisitCounts } from '@/lib/domain/visit-status';

import type { Database, SqlExecutor } from './database';
import { getBorrowerCaptures, listGuarantees } from './locations';
import { getPromisesAndPayments } from './promises';
import { findRoute, type RouteKey } from './routes';
import { borrowers, credits, drafts, procedures, visits, type StoredRoute } from './schema';

export interface VisitSummary {
  id: string;
  order: number;
  status: VisitStatus;
  /** The outcome of the visit's newest procedure. */
  outcome: ProcedureOutcome | null;
  /** A change of assignment that the collector has not dismissed. */
  notice: typeof visits.$inferSelect.notice;
  credit: Credit;
  borrower: Borrower;
  point: GeoPoint | null;
  hasDraft: boolean;
  /** The credit's newest promise. `localDate` is the date on which it was recorded. */
  latestPromise: { localDate: string; promiseCents: number; promiseDate: string } | null;
  /** The statement's payments from the `localDate` of `latestPromise` onwards. */
  payments: Pick<StatementLine, 'date' | 'paymentCents'>[];
}

interface GuaranteePin {
  visitId: string;
  guarantee: Guarantee;
  point: GeoPoint;
}

export interface RouteView {
  route: StoredRoute;
  /** In the assigned order. */
  visits: VisitSummary[];
  guaranteePins: GuaranteePin[];
  counts: VisitCounts;
  totals: DayTotals;
}

function selectCreditIds(db: SqlExecutor, routeId: string): SQLWrapper {
  return db.select({ id: visits.creditId }).from(visits).where(eq(visits.routeId, routeId));
}

/** Lists the procedures of the route's own visits, oldest first. */
function listRouteProcedures(db: SqlExecutor, routeId: string) {
  return db
    .select({
      visitId: procedures.visitId,
      outcome: procedures.outcome,
      promiseCents: procedures.promiseCents,
      offerResponse: sql<OfferResponse | null>`${procedures.offer} ->> 'response'`,
    })
    .from(visits)
    .innerJoin(procedures, eq(procedures.creditId, visits.creditId))
    .where(and(eq(visits.routeId, routeId), eq(procedures.visitId, visits.id)))
    .orderBy(procedures.createdAt);
}

async function listVisitSummaries(
  db: SqlExecutor,
  routeId: string,
  latestOutcomes: Map<string, ProcedureOutcome>,
): Promise<VisitSummary[]> {
  const creditIds = selectCreditIds(db, routeId);
  const captures = await getBorrowerCaptures(db, creditIds);
  const { promiseByCredit, paymentsByCredit } = await getPromisesAndPayments(db, creditIds);
  const rows = await db
    .select({ visit: visits, credit: credits, storedBorrower: borrowers, draftId: drafts.id })
    .from(visits)
    .innerJoin(credits, eq(credits.id, visits.creditId))
    .innerJoin(borrowers, eq(borrowers.id, credits.borrowerId))
    .leftJoin(drafts, eq(drafts.visitId, visits.id))
    .where(eq(visits.routeId, routeId))
    .orderBy(visits.order);

  return rows.map(({ visit, credit, storedBorrower, draftId }) => {
    const borrower = applyCapture(storedBorrower, captures.get(credit.id));

    return {
      id: visit.id,
      order: visit.order,
      status: getVisitStatus(visit.serverStatus, latestOutcomes.get(visit.id)),
      outcome: latestOutcomes.get(visit.id) ?? null,
      notice: visit.notice,
      credit,
      borrower,
      point: getPinPoint(borrower),
      hasDraft: draftId !== null,
      latestPromise: promiseByCredit.get(credit.id) ?? null,
      payments: paymentsByCredit.get(credit.id) ?? [],
    };
  });
}

function createGuaranteePins(guarantees: Guarantee[], summaries: VisitSummary[]): GuaranteePin[] {
  const visitIdByCredit = new Map(summaries.map(({ id, credit }) => [credit.id, id]));

  return guarantees.flatMap((guarantee) => {
    const visitId = visitIdByCredit.get(guarantee.creditId);
    const point = getPinPoint(guarantee);

    return visitId && point ? [{ visitId, guarantee, point }] : [];
  });
}

/** Resolves to null when the route is not on this phone. */
export function getRouteView(database: Database, key: RouteKey): Promise<RouteView | null> {
  return database.read(async (db) => {
    const route = await findRoute(db, key);

    if (!route) {
      return null;
    }

    const routeProcedures = await listRouteProcedures(db, route.id);
    const latestOutcomes = new Map(
      routeProcedures.map(({ visitId, outcome }) => [visitId, outcome]),
    );
    const summaries = await listVisitSummaries(db, route.id, latestOutcomes);
    const guarantees = await listGuarantees(db, selectCreditIds(db, route.id));

    return {
      route,
      visits: summaries,
      guaranteePins: createGuaranteePins(guarantees, summaries),
      counts: countVisits(summaries),
      totals: computeDayTotals(routeProcedures),
    };
  });
}
