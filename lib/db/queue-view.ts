import { and, eq, gte, or } from 'drizzle-orm';

import type { Database } from './database';
import { IS_UNSYNCED } from './queue';
import { borrowers, credits, locations, photos, procedures, queueItems, visits } from './schema';

export type QueueEntry = Awaited<ReturnType<typeof listQueueEntries>>[number];

/** Lists the unsynced items and those synced from the instant `syncedSince`, oldest first. */
export function listQueueEntries(database: Database, syncedSince: string) {
  const isRecentlySynced = and(
    eq(queueItems.syncState, 'synced'),
    gte(queueItems.syncedAt, syncedSince),
  );

  return database.read((db) =>
    db
      .select({
        id: queueItems.id,
        kind: queueItems.kind,
        createdAt: queueItems.createdAt,
        syncState: queueItems.syncState,
        attemptCount: queueItems.attemptCount,
        retryAtMs: queueItems.retryAtMs,
        failure: queueItems.failure,
        borrowerName: borrowers.fullName,
        outcome: procedures.outcome,
        guaranteeId: locations.guaranteeId,
        photo: {
          tag: photos.tag,
          fileName: photos.fileName,
          remoteUrl: photos.remoteUrl,
          sizeBytes: photos.sizeBytes,
        },
      })
      .from(queueItems)
      .innerJoin(visits, eq(visits.id, queueItems.visitId))
      .innerJoin(credits, eq(credits.id, visits.creditId))
      .innerJoin(borrowers, eq(borrowers.id, credits.borrowerId))
      .leftJoin(procedures, eq(procedures.id, queueItems.id))
      .leftJoin(locations, eq(locations.id, queueItems.id))
      .leftJoin(photos, eq(photos.id, queueItems.id))
      .where(or(IS_UNSYNCED, isRecentlySynced))
      .orderBy(queueItems.sequence),
  );
}
