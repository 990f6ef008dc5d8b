import { Inject, Injectable } from '@nestjs/common';
import { desc, eq } from 'drizzle-orm';
import { alias, type AnyPgColumn } from 'drizzle-orm/pg-core';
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
  private readonly queriesById;
  private readonly queriesByCredit;

  constructor(@Inject(DATABASE) db: Database) {
    this.queriesById = prepareQueries(db, procedures.id);
    this.queriesByCredit = prepareQueries(db, procedures.creditId);
  }

  async getProcedure(id: string): Promise<Procedure> {
    return getOnlyRow(await this.findProcedures([id]));
  }

  findProcedures(ids: string[]): Promise<Procedure[]> {
    return readProcedures(this.queriesById, ids);
  }

  findCreditHistory(creditIds: string[]): Promise<Procedure[]> {
    return readProcedures(this.queriesByCredit, creditIds);
  }
}

async function readProcedures(
  queries: ReturnType<typeof prepareQueries>,
  keys: string[],
): Promise<Procedure[]> {
  const [rows, photoRows] = await Promise.all([
    queries.procedures.execute({ keys }),
    queries.photos.execute({ keys }),
  ]);

  const proceduresById = new Map<string, Procedure>(
    rows.map((row) => [row.id, { ...row, photos: [] }]),
  );
  for (const photo of photoRows) {
    const procedure = proceduresById.get(photo.procedureId);
    procedure?.photos.push({ ...photo, remoteUrl: buildPhotoUrl(photo.id) });
  }

  return [...proceduresById.values()];
}

function prepareQueries(db: Database, keyColumn: AnyPgColumn) {
  const isRequested = inArrayPlaceholder(keyColumn, 'keys');

  return {
    procedures: db
      .select({ ...procedureColumns, offer: offers })
      .from(procedures)
      .innerJoin(users, eq(users.id, procedures.collectorId))
      .leftJoin(reviewers, eq(reviewers.id, procedures.reviewedById))
      .leftJoin(offers, eq(offers.procedureId, procedures.id))
      .where(isRequested)
      .orderBy(desc(procedures.createdAt), desc(procedures.id))
      .prepare(`find_procedures_by_${keyColumn.name}`),

    photos: db
      .select(photoColumns)
      .from(photos)
      .innerJoin(procedures, eq(procedures.id, photos.procedureId))
      .where(isRequested)
      .orderBy(photos.takenAt, photos.id)
      .prepare(`find_photos_by_${keyColumn.name}`),
  };
}
