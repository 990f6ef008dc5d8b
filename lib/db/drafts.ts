import { eq, isNotNull, ne, type SQL } from 'drizzle-orm';

import type { Database } from './database';
import { deleteOrphanFiles, type PhotoStorage } from './photo-files';
import { listPhotos, type StoredPhoto } from './photos';
import { borrowers, credits, drafts, photos, procedures, routes, visits } from './schema';

type DraftRow = typeof drafts.$inferSelect;

export type Draft = DraftRow & { photos: StoredPhoto[] };

type DraftUpdate = Pick<DraftRow, 'id' | 'visitId' | 'form'>;

function findDraft(database: Database, condition: SQL): Promise<Draft | null> {
  return database.read(async (db) => {
    const [draft] = await db.select().from(drafts).where(condition);

    return draft
      ? { ...draft, photos: await listPhotos(db, eq(photos.procedureId, draft.id)) }
      : null;
  });
}

export function getDraft(database: Database, visitId: string): Promise<Draft | null> {
  return findDraft(database, eq(drafts.visitId, visitId));
}

/** Returns the draft whose camera capture has not returned. */
export function getCapturingDraft(database: Database): Promise<Draft | null> {
  return findDraft(database, isNotNull(drafts.pendingPhotoTag));
}

/** Lists the drafts whose visits are not on the route of `today`, oldest route first. */
export function listEarlierDrafts(database: Database, today: string) {
  return database.read((db) =>
    db
      .select({ visitId: visits.id, routeDate: routes.date, borrowerName: borrowers.fullName })
      .from(drafts)
      .innerJoin(visits, eq(visits.id, drafts.visitId))
      .innerJoin(routes, eq(routes.id, visits.routeId))
      .innerJoin(credits, eq(credits.id, visits.creditId))
      .innerJoin(borrowers, eq(borrowers.id, credits.borrowerId))
      .where(ne(routes.date, today))
      .orderBy(routes.date, visits.order),
  );
}

export function saveDraft(database: Database, update: DraftUpdate): Promise<void> {
  return database.write(async (db, markChanged) => {
    const [updatedDraft] = await db
      .update(drafts)
      .set(update)
      .where(eq(drafts.id, update.id))
      .returning({ id: drafts.id });

    if (updatedDraft) {
      markChanged('drafts');
      return;
    }

    const [procedure] = await db
      .select({ id: procedures.id })
      .from(procedures)
      .where(eq(procedures.id, update.id));

    // A debounced edit can arrive after the procedure is saved.
    if (!procedure) {
      await db.insert(drafts).values(update);
      markChanged('drafts', 'credits', 'queue', 'routes');
    }
  });
}

/** Deletes the draft with its photos. Does nothing once it is saved as a procedure. */
export async function discardDraft(storage: PhotoStorage, draftId: string): Promise<void> {
  await storage.database.write(async (db, markChanged) => {
    const [draft] = await db
      .delete(drafts)
      .where(eq(drafts.id, draftId))
      .returning({ id: drafts.id });

    if (draft) {
      await db.delete(photos).where(eq(photos.procedureId, draftId));
      markChanged('drafts', 'credits', 'queue', 'routes');
    }
  });

  await deleteOrphanFiles(storage);
}
