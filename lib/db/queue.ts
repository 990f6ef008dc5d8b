import {
  and,
  eq,
  gt,
  inArray,
  isNotNull,
  isNull,
  lte,
  min,
  notInArray,
  or,
  type SQL,
} from 'drizzle-orm';

import type { ApiFailure } from '@/lib/api/api-error';
import type { PhotoReceipt, Procedure } from '@/lib/api/generated';
import { getRetryDelayMs, MAX_RETRY_DELAY_MS } from '@/lib/domain/retry-policy';

import type { Database, SqlExecutor } from './database';
import { photos, procedures, queueItems, type Upload } from './schema';

export type QueueItem = typeof queueItems.$inferSelect;

/** The values that the server adds to an uploaded item. */
export interface UploadReceipt {
  procedure?: Procedure;
  photo?: PhotoReceipt;
}

export const IS_UNSYNCED = inArray(queueItems.syncState, ['local', 'uploading', 'failed']);

/** Does nothing when an item with the request's id is already in the queue. */
export async function enqueueUpload(
  db: SqlExecutor,
  visitId: string,
  upload: Upload,
): Promise<void> {
  await db
    .insert(queueItems)
    .values({
      id: upload.request.id,
      kind: upload.kind,
      visitId,
      parentId: upload.kind === 'photo' ? upload.request.procedureId : null,
      createdAt: new Date().toISOString(),
      upload,
    })
    .onConflictDoNothing();
}

function updateItems(
  database: Database,
  condition: SQL | undefined,
  values: Partial<QueueItem>,
): Promise<void> {
  return database.write(async (db, markChanged) => {
    const rows = await db
      .update(queueItems)
      .set(values)
      .where(condition)
      .returning({ id: queueItems.id });

    if (rows.length > 0) {
      markChanged('queue', 'credits');
    }
  });
}

/** Marks the next due item as uploading: procedures and locations first, then photos. */
export function claimNextItem(database: Database): Promise<QueueItem | undefined> {
  return database.write(async (db, markChanged) => {
    const nowMs = Date.now();
    const isDue = or(
      isNull(queueItems.retryAtMs),
      lte(queueItems.retryAtMs, nowMs),
      // Only a clock that was set back puts a retry this far ahead.
      gt(queueItems.retryAtMs, nowMs + MAX_RETRY_DELAY_MS),
    );
    const unsyncedIds = db.select({ id: queueItems.id }).from(queueItems).where(IS_UNSYNCED);
    const isParentSynced = or(
      isNull(queueItems.parentId),
      notInArray(queueItems.parentId, unsyncedIds),
    );
    const nextId = db
      .select({ id: queueItems.id })
      .from(queueItems)
      .where(and(eq(queueItems.syncState, 'local'), isDue, isParentSynced))
      .orderBy(eq(queueItems.kind, 'photo'), queueItems.sequence)
      .limit(1);

    const [item] = await db
      .update(queueItems)
      .set({ syncState: 'uploading', isUploadStarted: true, retryAtMs: null })
      .where(inArray(queueItems.id, nextId))
      .returning();

    if (item) {
      markChanged('queue', 'credits');
    }

    return item;
  });
}

export function recordUploadSuccess(
  database: Database,
  itemId: string,
  receipt: UploadReceipt,
): Promise<void> {
  return database.write(async (db, markChanged) => {
    await db
      .update(queueItems)
      .set({ syncState: 'synced', syncedAt: new Date().toISOString(), failure: null })
      .where(eq(queueItems.id, itemId));

    if (receipt.procedure) {
      const { serverAt, distanceM, reviewFlags } = receipt.procedure;
      await db
        .update(procedures)
        .set({ serverAt, distanceM, reviewFlags })
        .where(eq(procedures.id, itemId));
    }

    if (receipt.photo) {
      await db
        .update(photos)
        .set({ remoteUrl: receipt.photo.remoteUrl })
        .where(eq(photos.id, itemId));
    }

    markChanged('queue', 'credits');
  });
}

/** Schedules a retry, or fails the item if it was rejected or has no retry left. */
export function recordUploadFailure(
  database: Database,
  item: QueueItem,
  { kind, code, message }: ApiFailure,
): Promise<void> {
  const attemptCount = item.attemptCount + 1;
  const delayMs = kind === 'rejected' ? null : getRetryDelayMs(attemptCount);

  return updateItems(database, eq(queueItems.id, item.id), {
    syncState: delayMs === null ? 'failed' : 'local',
    retryAtMs: delayMs === null ? null : Date.now() + delayMs,
    attemptCount,
    failure: { kind, code, message },
  });
}

/** Queues the uploading items again without counting an attempt. */
export function releaseUploadingItems(database: Database): Promise<void> {
  return updateItems(database, eq(queueItems.syncState, 'uploading'), { syncState: 'local' });
}

export function clearRetryDelays(database: Database): Promise<void> {
  return updateItems(database, isNotNull(queueItems.retryAtMs), { retryAtMs: null });
}

/** Restarts the attempts of one item, or of every failed or waiting item. */
export function resetAttempts(database: Database, itemId?: string): Promise<void> {
  const condition = and(
    inArray(queueItems.syncState, ['local', 'failed']),
    itemId === undefined ? undefined : eq(queueItems.id, itemId),
  );

  return updateItems(database, condition, {
    syncState: 'local',
    attemptCount: 0,
    retryAtMs: null,
    failure: null,
  });
}

export async function getNextRetryAtMs(database: Database): Promise<number | null> {
  const [row] = await database.read((db) =>
    db
      .select({ retryAtMs: min(queueItems.retryAtMs) })
      .from(queueItems)
      .where(eq(queueItems.syncState, 'local')),
  );

  return row?.retryAtMs ?? null;
}
