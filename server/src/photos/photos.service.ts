import { Inject, Injectable } from '@nestjs/common';
import { and, eq } from 'drizzle-orm';
import type { Caller } from '../auth/caller.js';
import { convertToUtc } from '../common/time.js';
import { type Database, runTransaction, type Transaction } from '../database/database.js';
import { DATABASE } from '../database/database.module.js';
import { photos, procedures, routes, users, visits } from '../database/schema/index.js';
import { ApiException } from '../errors/api-exception.js';
import { isWithinRetention } from '../routes/retention.js';
import { PhotoStorageService } from './photo-storage.service.js';
import { buildPhotoUrl } from './photo-url.js';
import type { PhotoReceipt, PhotoRequest, PhotoSize } from './photos.schemas.js';
import { createThumbnail } from './thumbnail.js';

const MAX_PHOTOS_PER_PROCEDURE = 10;

@Injectable()
export class PhotosService {
  constructor(
    @Inject(DATABASE) private readonly db: Database,
    private readonly storage: PhotoStorageService,
  ) {}

  async addPhoto(
    collectorId: string,
    procedureId: string,
    request: PhotoRequest,
    jpeg: Buffer,
  ): Promise<PhotoReceipt> {
    const thumbnail = await createThumbnail(jpeg);

    await runTransaction(this.db, async (transaction) => {
      await lockOwnProcedure(transaction, collectorId, procedureId);

      const storedPhotos = await transaction
        .select({ id: photos.id })
        .from(photos)
        .where(eq(photos.procedureId, procedureId));
      if (storedPhotos.some((photo) => photo.id === request.id)) {
        return;
      }

      if (storedPhotos.length >= MAX_PHOTOS_PER_PROCEDURE) {
        throw new ApiException('photo_limit_reached');
      }

      // The insert reserves the id first, so the write cannot replace another photo's files.
      await insertPhoto(transaction, procedureId, request);
      await this.storage.writePhoto(request.id, { original: jpeg, thumbnail });
    });

    return { id: request.id, remoteUrl: buildPhotoUrl(request.id) };
  }

  /** A photo is visible to whoever may read a route that includes its credit. */
  async getPhoto(caller: Caller, photoId: string, size: PhotoSize): Promise<Buffer> {
    const isReadableRoute =
      caller.role === 'supervisor'
        ? eq(users.supervisorId, caller.id)
        : and(eq(users.id, caller.id), isWithinRetention);

    const [photo] = await this.db
      .select({ id: photos.id })
      .from(photos)
      .innerJoin(procedures, eq(procedures.id, photos.procedureId))
      .innerJoin(visits, eq(visits.creditId, procedures.creditId))
      .innerJoin(routes, eq(routes.id, visits.routeId))
      .innerJoin(users, eq(users.id, routes.collectorId))
      .where(and(eq(photos.id, photoId), isReadableRoute))
      .limit(1);
    if (photo === undefined) {
      throw new ApiException('photo_not_found');
    }

    return this.storage.readPhoto(photo.id, size);
  }
}

/** Uploads to one procedure wait for this lock, so that they cannot exceed the limit together. */
async function lockOwnProcedure(
  transaction: Transaction,
  collectorId: string,
  procedureId: string,
): Promise<void> {
  const [procedure] = await transaction
    .select({ id: procedures.id })
    .from(procedures)
    .where(and(eq(procedures.id, procedureId), eq(procedures.collectorId, collectorId)))
    .for('no key update');

  if (procedure === undefined) {
    throw new ApiException('procedure_not_found');
  }
}

async function insertPhoto(
  transaction: Transaction,
  procedureId: string,
  request: PhotoRequest,
): Promise<void> {
  const { rowCount } = await transaction
    .insert(photos)
    .values({ ...request, procedureId, takenAt: convertToUtc(request.takenAt) })
    .onConflictDoNothing();

  if (rowCount === 0) {
    throw new ApiException('id_conflict');
  }
}
