import { index, integer, real, sqliteTable, text } from 'drizzle-orm/sqlite-core';

import type { Offer, PhotoTag, ProcedureOutcome, ReviewFlag } from '@/lib/api/generated';
import type { ProcedureForm } from '@/lib/domain/procedure-form';

import { createCreditIdColumn } from './portfolio';
import { visits } from './routes';

export const procedures = sqliteTable(
  'procedures',
  {
    id: text().primaryKey(),
    /** Has no foreign key: a credit's history refers to visits that are not on this phone. */
    visitId: text().notNull(),
    creditId: createCreditIdColumn(),
    collectorId: text().notNull(),
    collectorName: text().notNull(),
    createdAt: text().notNull(),
    localDate: text().notNull(),
    outcome: text().$type<ProcedureOutcome>().notNull(),
    contactPerson: text(),
    notes: text().notNull(),
    promiseCents: integer(),
    promiseDate: text(),
    lat: real(),
    lng: real(),
    accuracyM: real(),
    serverAt: text(),
    distanceM: real(),
    reviewFlags: text({ mode: 'json' }).$type<ReviewFlag[]>().notNull(),
    reviewedAt: text(),
    reviewedByName: text(),
    offer: text({ mode: 'json' }).$type<Offer>(),
  },
  (table) => [index('procedures_credit_index').on(table.creditId, table.createdAt)],
);

export const drafts = sqliteTable('drafts', {
  /** Becomes the id of the procedure. */
  id: text().primaryKey(),
  visitId: text()
    .notNull()
    .unique('drafts_visit_unique')
    .references(() => visits.id),
  form: text({ mode: 'json' }).$type<ProcedureForm>().notNull(),
  /** Set while the camera is open, because Android can end the app before the capture returns. */
  pendingPhotoTag: text().$type<PhotoTag>(),
});

export const photos = sqliteTable(
  'photos',
  {
    id: text().primaryKey(),
    /** The id of a procedure or of a draft. */
    procedureId: text().notNull(),
    creditId: createCreditIdColumn(),
    tag: text().$type<PhotoTag>().notNull(),
    takenAt: text().notNull(),
    lat: real(),
    lng: real(),
    remoteUrl: text(),
    /** iOS changes the document directory path on update, so only the file name is stored. */
    fileName: text(),
    sizeBytes: integer(),
  },
  (table) => [
    index('photos_procedure_index').on(table.procedureId),
    index('photos_credit_index').on(table.creditId),
  ],
);

/** The captures made on this phone. Reads apply them to the downloaded borrower or guarantee. */
export const locations = sqliteTable(
  'locations',
  {
    id: text().primaryKey(),
    creditId: createCreditIdColumn(),
    /** Null when the location is the borrower's. */
    guaranteeId: text(),
    lat: real().notNull(),
    lng: real().notNull(),
    accuracyM: real(),
    capturedAt: text().notNull(),
  },
  (table) => [index('locations_credit_index').on(table.creditId)],
);
