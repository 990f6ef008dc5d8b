import { eq, type SQL } from 'drizzle-orm';

import type { PhotoTag } from '@/lib/api/generated';
import type { CapturedImage, StoredPhotoFile } from '@/lib/device/services';
import type { GeoPoint } from '@/lib/domain/distance';
import { MAX_PHOTO_COUNT } from '@/lib/domain/procedure-form';

import type { Database, SqlExecutor } from './database';
import { deleteOrphanFiles, type PhotoStorage } from './photo-files';
import { enqueueUpload } from './queue';
import { drafts, photos, procedures, queueItems, type SyncState } from './schema';
import { getVisit } from './visits';

export type StoredPhoto = typeof photos.$inferSelect & {
  syncState: SyncState;
  /** True while the server cannot have the photo. */
  canDelete: boolean;
};

export interface NewPhoto {
  id: string;
  /** The id of a stored draft or of a saved procedure. */
  procedureId: string;
  tag: PhotoTag;
  image: CapturedImage;
  point: GeoPoint | null;
}

/** A change that the photo rules refuse. Its `code` has a translation. */
export class PhotoRuleError extends Error {
  override name = 'PhotoRuleError';

  constructor(
    readonly code: 'photo_limit_reached' | 'photo_not_local',
    message: string,
  ) {
    super(message);
  }
}

/** Lists the photos that match `condition`, oldest first. */
export async function listPhotos(db: SqlExecutor, condition: SQL): Promise<StoredPhoto[]> {
  const rows = await db
    .select({
      photo: photos,
      syncState: queueItems.syncState,
      isUploadStarted: queueItems.isUploadStarted,
    })
    .from(photos)
    .leftJoin(queueItems, eq(queueItems.id, photos.id))
    .where(condition)
    .orderBy(photos.takenAt);

  // A photo without a queue item belongs to a draft or came with a download.
  return rows.map(({ photo, syncState, isUploadStarted }) => ({
    ...photo,
    syncState: syncState ?? (photo.remoteUrl === null ? 'local' : 'synced'),
    canDelete: photo.remoteUrl === null && !isUploadStarted,
  }));
}

export async function getPhoto(database: Database, photoId: string): Promise<StoredPhoto | null> {
  const [photo] = await database.read((db) => listPhotos(db, eq(photos.id, photoId)));

  return photo ?? null;
}

export async function enqueuePhotos(
  db: SqlExecutor,
  procedure: { id: string; visitId: string },
): Promise<void> {
  const rows = await listPhotos(db, eq(photos.procedureId, procedure.id));

  for (const { id, procedureId, tag, takenAt, lat, lng, fileName } of rows) {
    if (fileName !== null) {
      const request = { id, procedureId, tag, takenAt, lat, lng };
      await enqueueUpload(db, procedure.visitId, { kind: 'photo', request, fileName });
    }
  }
}

function insertPhoto(database: Database, photo: NewPhoto, file: StoredPhotoFile): Promise<void> {
  const { id, procedureId, tag, point } = photo;

  return database.write(async (db, markChanged) => {
    const [draft] = await db.select().from(drafts).where(eq(drafts.id, procedureId));
    const [procedure] = await db.select().from(procedures).where(eq(procedures.id, procedureId));
    const owner = draft ?? procedure;

    if (!owner) {
      throw new Error(`procedureId must identify a draft or a procedure, received ${procedureId}`);
    }

    const storedPhotos = await listPhotos(db, eq(photos.procedureId, procedureId));

    if (storedPhotos.length >= MAX_PHOTO_COUNT) {
      throw new PhotoRuleError(
        'photo_limit_reached',
        `procedure ${procedureId} already has ${MAX_PHOTO_COUNT} photos`,
      );
    }

    const { credit } = await getVisit(db, owner.visitId);

    await db.insert(photos).values({
      ...file,
      id,
      procedureId,
      creditId: credit.id,
      tag,
      takenAt: new Date().toISOString(),
      lat: point?.lat,
      lng: point?.lng,
    });

    if (procedure) {
      await enqueuePhotos(db, procedure);
    }

    markChanged('drafts', 'credits', 'queue');
  });
}

export function addPhoto({ database, photoFiles }: PhotoStorage, photo: NewPhoto): Promise<void> {
  return database.photoFileMutex.runExclusive(async () => {
    const file = await photoFiles.saveImage(photo.image);

    try {
      await insertPhoto(database, photo, file);
    } catch (error) {
      await photoFiles.deleteFile(file.fileName);
      throw error;
    }
  });
}

/** The check and the deletion share a transaction, so an upload cannot start between them. */
export async function deletePhoto(storage: PhotoStorage, photoId: string): Promise<void> {
  await storage.database.write(async (db, markChanged) => {
    const [photo] = await listPhotos(db, eq(photos.id, photoId));

    if (photo && !photo.canDelete) {
      throw new PhotoRuleError('photo_not_local', `Upload of photo ${photoId} has started`);
    }

    await db.delete(queueItems).where(eq(queueItems.id, photoId));
    await db.delete(photos).where(eq(photos.id, photoId));

    markChanged('drafts', 'credits', 'queue');
  });

  await deleteOrphanFiles(storage);
}
