import { and, eq } from 'drizzle-orm';

import type { Database } from './database';
import { IS_UNSYNCED } from './queue';
import type { RouteKey } from './routes';
import { drafts, queueItems, routes, visits } from './schema';

export interface UnsyncedWork {
  procedureCount: number;
  photoCount: number;
  locationCount: number;
  /** The sum of the three counts above. */
  itemCount: number;
  /** The part of `itemCount` that waits for a manual retry. */
  failedCount: number;
  draftCount: number;
}

export function countUnsyncedWork(database: Database): Promise<UnsyncedWork> {
  return database.read(async (db) => {
    const draftRows = await db.select({ id: drafts.id }).from(drafts);
    const items = await db
      .select({ kind: queueItems.kind, syncState: queueItems.syncState })
      .from(queueItems)
      .where(IS_UNSYNCED);

    return {
      procedureCount: items.filter(({ kind }) => kind === 'procedure').length,
      photoCount: items.filter(({ kind }) => kind === 'photo').length,
      locationCount: items.filter(({ kind }) => kind === 'location').length,
      itemCount: items.length,
      failedCount: items.filter(({ syncState }) => syncState === 'failed').length,
      draftCount: draftRows.length,
    };
  });
}

export async function hasUnsyncedProcedures(database: Database, key: RouteKey): Promise<boolean> {
  const rows = await database.read((db) =>
    db
      .select({ id: queueItems.id })
      .from(queueItems)
      .innerJoin(visits, eq(visits.id, queueItems.visitId))
      .innerJoin(routes, eq(routes.id, visits.routeId))
      .where(
        and(
          IS_UNSYNCED,
          eq(queueItems.kind, 'procedure'),
          eq(routes.collectorId, key.collectorId),
          eq(routes.date, key.date),
        ),
      )
      .limit(1),
  );

  return rows.length > 0;
}
