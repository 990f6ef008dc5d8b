import { and, eq, inArray, notInArray } from 'drizzle-orm';

import type { Route, RouteBundle, RouteStatusReport, Visit } from '@/lib/api/generated';

import type { Database, SqlExecutor } from './database';
import { selectIds, upsertRows } from './rows';
import {
  borrowers,
  credits,
  guarantees,
  photos,
  procedures,
  products,
  routes,
  statementLines,
  visits,
  type StoredRoute,
} from './schema';
import { deleteUnusedVisits } from './visits';

export type RouteKey = Pick<Route, 'collectorId' | 'date'>;

type StoredVisit = typeof visits.$inferSelect;

export async function findRoute(db: SqlExecutor, key: RouteKey): Promise<StoredRoute | undefined> {
  const [route] = await db
    .select()
    .from(routes)
    .where(and(eq(routes.collectorId, key.collectorId), eq(routes.date, key.date)));

  return route;
}

/** An import can replace a route, so the id of a collector's route for a date can change. */
async function upsertRoute(db: SqlExecutor, route: Route): Promise<void> {
  const { id, downloadedAt, closesAt } = route;

  await db
    .insert(routes)
    .values(route)
    .onConflictDoUpdate({
      target: [routes.collectorId, routes.date],
      set: { id, downloadedAt, closesAt },
    });
}

async function getVisitsById(db: SqlExecutor, routeId: string): Promise<Map<string, StoredVisit>> {
  const rows = await db.select().from(visits).where(eq(visits.routeId, routeId));

  return new Map(rows.map((visit) => [visit.id, visit]));
}

function getNotice(visit: Visit, storedVisits: Map<string, StoredVisit>): StoredVisit['notice'] {
  const storedVisit = storedVisits.get(visit.id);
  const isReassigned = visit.status === 'reassigned';

  if (!storedVisit) {
    const isFirstDownload = storedVisits.size === 0;

    return isFirstDownload || isReassigned ? null : 'received';
  }

  return isReassigned && storedVisit.serverStatus !== 'reassigned'
    ? 'reassigned'
    : storedVisit.notice;
}

async function upsertVisits(
  db: SqlExecutor,
  serverVisits: Visit[],
  storedVisits: Map<string, StoredVisit>,
): Promise<void> {
  const rows = serverVisits.map((visit) => ({
    ...visit,
    serverStatus: visit.status,
    notice: getNotice(visit, storedVisits),
  }));

  await upsertRows(db, visits, rows);
}

async function storeCredits(db: SqlExecutor, bundle: RouteBundle): Promise<void> {
  const creditIds = selectIds(bundle.credits);
  const lineRows = bundle.statementLines.map((line, lineIndex) => ({ ...line, lineIndex }));
  const photoRows = bundle.procedures.flatMap((procedure) =>
    procedure.photos.map((photo) => ({ ...photo, creditId: procedure.creditId })),
  );

  await db.delete(statementLines).where(inArray(statementLines.creditId, creditIds));
  await db.delete(guarantees).where(inArray(guarantees.creditId, creditIds));

  await upsertRows(db, borrowers, bundle.borrowers);
  await upsertRows(db, credits, bundle.credits);
  await upsertRows(db, statementLines, lineRows);
  await upsertRows(db, guarantees, bundle.guarantees);
  await upsertRows(db, procedures, bundle.procedures);
  await upsertRows(db, photos, photoRows);
}

/** Replaces the server's data for a route. Drafts, queue items and captured locations stay. */
export function storeRouteBundle(database: Database, bundle: RouteBundle): Promise<void> {
  return database.write(async (db, markChanged) => {
    await storeCredits(db, bundle);

    await db.delete(products);
    await upsertRows(db, products, bundle.products);

    await upsertRoute(db, bundle.route);
    await upsertVisits(db, bundle.visits, await getVisitsById(db, bundle.route.id));
    await deleteUnusedVisits(
      db,
      and(eq(visits.routeId, bundle.route.id), notInArray(visits.id, selectIds(bundle.visits))),
    );

    markChanged('routes', 'credits');
  });
}

/** Updates the route and the visits that are stored. Any other visit needs its bundle. */
export function storeRouteStatus(
  database: Database,
  report: RouteStatusReport,
): Promise<{ hasMissingVisits: boolean }> {
  return database.write(async (db, markChanged) => {
    const storedRoute = await findRoute(db, report.route);
    const storedVisits = await getVisitsById(db, report.route.id);
    const changedVisits = report.visits.filter(
      ({ id, status }) => storedVisits.has(id) && storedVisits.get(id)?.serverStatus !== status,
    );

    if (changedVisits.length > 0 || storedRoute?.closesAt !== report.route.closesAt) {
      await upsertRoute(db, report.route);
      await upsertVisits(db, changedVisits, storedVisits);
      markChanged('routes', 'credits');
    }

    return { hasMissingVisits: report.visits.some(({ id }) => !storedVisits.has(id)) };
  });
}

export function dismissRouteNotice(database: Database, routeId: string): Promise<void> {
  return database.write(async (db, markChanged) => {
    await db.update(visits).set({ notice: null }).where(eq(visits.routeId, routeId));
    markChanged('routes');
  });
}
