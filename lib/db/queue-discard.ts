import { and, eq, or } from 'drizzle-orm';

import { deleteOrphanFiles, type PhotoStorage } from './photo-files';
import { locations, photos, procedures, queueItems } from './schema';

/** Deletes a failed item and, for a procedure, its photos. Does nothing in any other state. */
export async function discardFailedItem(storage: PhotoStorage, itemId: string): Promise<void> {
  await storage.database.write(async (db, markChanged) => {
    const [item] = await db
      .delete(queueItems)
      .where(and(eq(queueItems.id, itemId), eq(queueItems.syncState, 'failed')))
      .returning({ id: queueItems.id });

    if (!item) {
      return;
    }

    await db.delete(queueItems).where(eq(queueItems.parentId, itemId));
    await db.delete(photos).where(or(eq(photos.id, itemId), eq(photos.procedureId, itemId)));
    await db.delete(procedures).where(eq(procedures.id, itemId));
    await db.delete(locations).where(eq(locations.id, itemId));

    markChanged('queue', 'credits', 'routes');
  });

  await deleteOrphanFiles(storage);
}
