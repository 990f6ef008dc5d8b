import { and, eq, inArray, lte, notExists, notInArray } from 'drizzle-orm';

import type { PhotoFileStore } from '@/lib/device/services';
import { getRetentionCutoff } from '@/lib/domain/route-status';

import type { Database, SqlExecutor } from './database';
import { deleteOrphanFiles } from './photo-files';
import {
  borrowers,
  cachedResponses,
  credits,
  photos,
  products,
  queueItems,
  reviewItems,
  routes,
  visits,
} from './schema';
import { deleteUnusedVisits } from './visits';

async function deleteExpiredRoutes(db: SqlExecutor, cutoff: string): Promise<void> {
  const isRouteExpired = lte(routes.closesAt, cutoff);
  const isVisitExpired = inArray(
    visits.routeId,
    db.select({ id: routes.id }).from(routes).where(isRouteExpired),
  );
  const isItemExpired = and(
    eq(queueItems.syncState, 'synced'),
    inArray(queueItems.visitId, db.select({ id: visits.id }).from(visits).where(isVisitExpired)),
  );
  const expiredItemIds = db.select({ id: queueItems.id }).from(queueItems).where(isItemExpired);

  // A newer route can keep the photo's row, which then shows the server's copy.
  await db.update(photos).set({ fileName: null }).where(inArray(photos.id, expiredItemIds));
  await db.delete(queueItems).where(isItemExpired);
  await deleteUnusedVisits(db, isVisitExpired);
  await db
    .delete(routes)
    .where(
      and(isRouteExpired, notInArray(routes.id, db.select({ id: visits.routeId }).from(visits))),
    );
}

async function deleteUnusedPortfolio(db: SqlExecutor): Promise<void> {
  await db
    .delete(credits)
    .where(notInArray(credits.id, db.select({ id: visits.creditId }).from(visits)));
  await db
    .delete(borrowers)
    .where(notInArray(borrowers.id, db.select({ id: credits.borrowerId }).from(credits)));
  await db.delete(products).where(notExists(db.select().from(routes)));
}

/**
 * Deletes the data and photo files that are past retention. A visit with unsynced work stays, and
 * so does every credit that a remaining visit refers to.
 */
export async function purgeExpiredData(
  database: Database,
  photoFiles: PhotoFileStore,
): Promise<void> {
  const cutoff = getRetentionCutoff(Date.now());

  await database.write(async (db, markChanged) => {
    await deleteExpiredRoutes(db, cutoff);
    await deleteUnusedPortfolio(db);
    await db.delete(cachedResponses).where(lte(cachedResponses.fetchedAt, cutoff));
    await db.delete(reviewItems).where(lte(reviewItems.routeEndsAt, cutoff));

    markChanged('routes', 'credits', 'queue', 'cachedResponses');
  });

  await deleteOrphanFiles({ database, photoFiles });
}
