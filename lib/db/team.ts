import { eq } from 'drizzle-orm';
import { z } from 'zod';

import type { TeamSummary, Visit } from '@/lib/api/generated';
import { zTeamSummary } from '@/lib/api/generated/zod.gen';

import { findCachedResponse, upsertCachedResponse, type Cached } from './cached-responses';
import type { Database } from './database';
import { getRouteView, type RouteView } from './route-view';
import { findRoute, type RouteKey } from './routes';
import { routes, visits } from './schema';

/** The error codes with which the server says that the supervisor has no such route to see. */
export const routeRefusalSchema = z.enum(['route_not_found', 'collector_not_found']);

const routeLookupSchema = z.object({ refusal: routeRefusalSchema.nullable() });

type RouteLookup = z.infer<typeof routeLookupSchema>;

export type CollectorRoute = Cached<RouteLookup> & { view: RouteView | null };

function getSummaryEntry(date: string) {
  return { key: `team/${date}`, schema: zTeamSummary };
}

function getLookupEntry({ collectorId, date }: RouteKey) {
  return { key: `route/${collectorId}/${date}`, schema: routeLookupSchema };
}

/** Resolves to null when the summary of `date` was never loaded. */
export function getTeamSummary(database: Database, date: string) {
  return database.read((db) => findCachedResponse(db, getSummaryEntry(date)));
}

export function storeTeamSummary(database: Database, summary: TeamSummary): Promise<void> {
  return database.write(async (db, markChanged) => {
    await upsertCachedResponse(db, getSummaryEntry(summary.date), summary);
    markChanged('cachedResponses');
  });
}

/** Resolves to null when the server was never asked for the route. */
export async function getCollectorRoute(
  database: Database,
  key: RouteKey,
): Promise<CollectorRoute | null> {
  // The reads are queued together, so that no download is stored between them.
  const [lookup, view] = await Promise.all([
    database.read((db) => findCachedResponse(db, getLookupEntry(key))),
    getRouteView(database, key),
  ]);

  // Retention can delete a route before its lookup.
  return lookup && (view || lookup.refusal) ? { ...lookup, view } : null;
}

/** Records the result of a request for a route. A refusal deletes the stored copy. */
export function storeRouteLookup(
  database: Database,
  key: RouteKey,
  lookup: RouteLookup,
): Promise<void> {
  return database.write(async (db, markChanged) => {
    const refusedRoute = lookup.refusal && (await findRoute(db, key));

    if (refusedRoute) {
      await db.delete(visits).where(eq(visits.routeId, refusedRoute.id));
      await db.delete(routes).where(eq(routes.id, refusedRoute.id));
      markChanged('credits');
    }

    await upsertCachedResponse(db, getLookupEntry(key), lookup);
    markChanged('routes');
  });
}

export function storeVisitStatus(database: Database, { id, status }: Visit): Promise<void> {
  return database.write(async (db, markChanged) => {
    await db.update(visits).set({ serverStatus: status }).where(eq(visits.id, id));
    markChanged('routes', 'credits');
  });
}
