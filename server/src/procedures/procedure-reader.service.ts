import { Inject, Injectable } from '@nestjs/common';
import { desc, eq, type SQL } from 'drizzle-orm';
import { alias } from 'drizzle-orm/pg-core';
import { type Database, getOnlyRow } from '../database/database.js';
import { DATABASE } from '../database/database.module.js';
import { offers, photos, procedures, users } from '../database/schema/index.js';
import { inArrayPlaceholder } from '../database/sql.js';
import { buildPhotoUrl } from '../photos/photo-url.js';
import type { Procedure } from './procedures.schemas.js';

const reviewers = alias(users, 'reviewers');

const procedureColumns = {
  id: procedures.id,
  visitId: procedures.visitId,
  creditId: procedures.creditId,
  collectorId: procedures.collectorId,
  collectorName: users.fullName,
  createdAt: procedures.createdAt,
  localDate: procedures.localDate,
  outcome: procedures.outcome,
  contactPerson: procedures.contactPerson,
  notes: procedures.notes,
  promiseCents: procedures.promiseCents,
  promiseDate: procedures.promiseDate,
  lat: procedures.lat,
  lng: procedures.lng,
  accuracyM: procedures.accuracyM,
  serverAt: procedures.serverAt,
  distanceM: procedures.distanceM,
  reviewFlags: procedures.reviewFlags,
  reviewedAt: procedures.reviewedAt,
  reviewedByName: reviewers.fullName,
};

const photoColumns = {
  id: photos.id,
  procedureId: photos.procedureId,
  tag: photos.tag,
  takenAt: photos.takenAt,
  lat: photos.lat,
  lng: photos.lng,
};

/** Reads procedures, newest first, with their offers and photos. Callers check access. */
@Injectable()
export class ProcedureReaderService {
  private readonly proceduresByIdQuery;
  private readonly proceduresByCreditQuery;
  private readonly offersQuery;
  private readonly photosQuery;

  constructor(@Inject(DATABASE) db: Database) {
    this.proceduresByIdQuery = selectProcedures(
      db,
      inArrayPlaceholder(procedures.id, 'ids'),
    ).prepare('find_procedures_by_id');

    this.proceduresByCreditQuery = selectProcedures(
      db,
      inArrayPlaceholder(procedures.creditId, 'creditIds'),
    ).prepare('find_procedures_by_credit');

    this.offersQuery = db
      .select()
      .from(offers)
      .where(inArrayPlaceholder(offers.procedureId, 'procedureIds'))
      .prepare('find_offers');

    this.photosQuery = db
      .select(photoColumns)
      .from(photos)
      .where(inArrayPlaceholder(photos.procedureId, 'procedureIds'))
      .orderBy(photos.takenAt, photos.id)
      .prepare('find_photos');
  }

  async getProcedure(id: string): Promise<Procedure> {
    return getOnlyRow(await this.findProcedures([id]));
  }

  async findProcedures(ids: string[]): Promise<Procedure[]> {
    return this.attachOffersAndPhotos(await this.proceduresByIdQuery.execute({ ids }));
  }

  async findCreditHistory(creditIds: string[]): Promise<Procedure[]> {
    return this.attachOffersAndPhotos(await this.proceduresByCreditQuery.execute({ creditIds }));
  }

  private async attachOffersAndPhotos(
    rows: Omit<Procedure, 'offer' | 'photos'>[],
  ): Promise<Procedure[]> {
    const procedureIds = rows.map((row) => row.id);
    const [offerRows, photoRows] = await Promise.all([
      this.offersQuery.execute({ procedureIds }),
      this.photosQuery.execute({ procedureIds }),
    ]);

    const offersByProcedureId = new Map(offerRows.map((offer) => [offer.procedureId, offer]));
    const proceduresById = new Map<string, Procedure>(
      rows.map((row) => [
        row.id,
        { ...row, offer: offersByProcedureId.get(row.id) ?? null, photos: [] },
      ]),
    );
    for (const photo of photoRows) {
      proceduresById
        .get(photo.procedureId)
        ?.photos.push({ ...photo, remoteUrl: buildPhotoUrl(photo.id) });
    }

    return [...proceduresById.values()];
  }
}

function selectProcedures(db: Database, condition: SQL) {
  return db
    .select(procedureColumns)
    .from(procedures)
    .innerJoin(users, eq(users.id, procedures.collectorId))
    .leftJoin(reviewers, eq(reviewers.id, procedures.reviewedById))
    .where(condition)
    .orderBy(desc(procedures.createdAt), desc(procedures.id));
}
