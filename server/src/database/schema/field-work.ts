import { sql } from 'drizzle-orm';
import {
  check,
  date,
  doublePrecision,
  index,
  integer,
  json,
  pgEnum,
  pgTable,
  smallint,
  text,
  uuid,
} from 'drizzle-orm/pg-core';
import { areValidCoordinates, cents, instant, NOW } from './columns.js';
import { credits, guarantees, productKind } from './portfolio.js';
import { visits } from './routes.js';
import { users } from './users.js';

export const procedureOutcome = pgEnum('procedure_outcome', [
  'contact',
  'promise',
  'absent',
  'refused',
  'wrong_address',
  'paid_claimed',
]);

export const reviewFlag = pgEnum('review_flag', [
  'off_site',
  'no_gps',
  'promise_exceeds_balance',
  'outside_contact_hours',
  'mock_location',
]);

export const offerResponse = pgEnum('offer_response', [
  'accepted',
  'rejected',
  'considering',
  'no_solution',
]);

export const photoTag = pgEnum('photo_tag', ['facade', 'surroundings', 'guarantee', 'document']);

export const procedures = pgTable(
  'procedures',
  {
    id: uuid().primaryKey(),
    visitId: uuid()
      .notNull()
      .references(() => visits.id),
    creditId: text()
      .notNull()
      .references(() => credits.id),
    collectorId: uuid()
      .notNull()
      .references(() => users.id),
    createdAt: instant().notNull(),
    /** The offset that createdAt arrived with: -360 for -06:00. */
    utcOffsetMinutes: smallint().notNull(),
    localDate: date()
      .notNull()
      .generatedAlwaysAs(
        sql`(timezone('UTC', created_at) + make_interval(mins => utc_offset_minutes))::date`,
      ),
    outcome: procedureOutcome().notNull(),
    contactPerson: text(),
    notes: text().notNull().default(''),
    promiseCents: cents(),
    promiseDate: date(),
    lat: doublePrecision(),
    lng: doublePrecision(),
    accuracyM: doublePrecision(),
    serverAt: instant().notNull().default(NOW),
    distanceM: doublePrecision(),
    reviewFlags: reviewFlag().array().notNull().default([]),
    reviewedAt: instant(),
    reviewedById: uuid().references(() => users.id),
  },
  (table) => [
    index('procedures_credit_index').on(table.creditId),
    index('procedures_visit_index').on(table.visitId),
    index('procedures_local_date_index').on(table.localDate),
    index('procedures_pending_review_index')
      .on(table.collectorId, table.createdAt, table.id)
      .where(sql`${table.reviewFlags} <> '{}' and ${table.reviewedAt} is null`),
    index('procedures_reviewed_index')
      .on(table.collectorId, table.createdAt, table.id)
      .where(sql`${table.reviewFlags} <> '{}' and ${table.reviewedAt} is not null`),
    check('procedures_coordinates', areValidCoordinates(table.lat, table.lng)),
    check(
      'procedures_promise_complete',
      sql`num_nonnulls(${table.promiseCents}, ${table.promiseDate}) = case ${table.outcome} when 'promise' then 2 else 0 end`,
    ),
    check('procedures_promise_positive', sql`${table.promiseCents} > 0`),
    check(
      'procedures_review_complete',
      sql`(${table.reviewedAt} is null) = (${table.reviewedById} is null)`,
    ),
  ],
);

/** What the borrower was shown. productId has no foreign key: an offer outlives its product. */
export const offers = pgTable(
  'offers',
  {
    id: uuid().primaryKey(),
    procedureId: uuid()
      .notNull()
      .unique('offers_procedure_unique')
      .references(() => procedures.id),
    response: offerResponse().notNull(),
    monthlyCapacityCents: cents().notNull(),
    productId: text(),
    productName: text(),
    appliedKind: productKind(),
    termMonths: integer(),
    paymentCents: cents(),
    settlementCents: cents(),
    totalCents: cents(),
    balanceCents: cents(),
    balanceAsOfDate: date(),
    firstPaymentDate: date(),
    signature: json().$type<{ x: number; y: number }[][]>(),
  },
  (table) => [
    check('offers_capacity_positive', sql`${table.monthlyCapacityCents} > 0`),
    check(
      'offers_terms_complete',
      sql`num_nonnulls(${table.productId}, ${table.termMonths}, ${table.paymentCents}) = case ${table.response} when 'no_solution' then 0 else 3 end`,
    ),
  ],
);

export const photos = pgTable(
  'photos',
  {
    id: uuid().primaryKey(),
    procedureId: uuid()
      .notNull()
      .references(() => procedures.id),
    tag: photoTag().notNull(),
    takenAt: instant().notNull(),
    lat: doublePrecision(),
    lng: doublePrecision(),
    serverAt: instant().notNull().default(NOW),
  },
  (table) => [
    index('photos_procedure_index').on(table.procedureId),
    check('photos_coordinates', areValidCoordinates(table.lat, table.lng)),
  ],
);

/** Every capture. The newest is also copied to its borrower or guarantee. */
export const capturedLocations = pgTable(
  'captured_locations',
  {
    id: uuid().primaryKey(),
    visitId: uuid()
      .notNull()
      .references(() => visits.id),
    /** Null when the location is the borrower's. */
    guaranteeId: uuid().references(() => guarantees.id),
    collectorId: uuid()
      .notNull()
      .references(() => users.id),
    lat: doublePrecision().notNull(),
    lng: doublePrecision().notNull(),
    accuracyM: doublePrecision(),
    capturedAt: instant().notNull(),
    serverAt: instant().notNull().default(NOW),
  },
  (table) => [
    index('captured_locations_visit_index').on(table.visitId),
    check('captured_locations_coordinates', areValidCoordinates(table.lat, table.lng)),
  ],
);
