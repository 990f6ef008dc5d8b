import { sql } from 'drizzle-orm';
import {
  boolean,
  check,
  date,
  doublePrecision,
  index,
  integer,
  numeric,
  pgEnum,
  pgTable,
  text,
  unique,
  uuid,
} from 'drizzle-orm/pg-core';
import { areValidCoordinates, capturedLocationColumns, cents } from './columns.js';

export const guaranteeKind = pgEnum('guarantee_kind', ['real_estate', 'vehicle', 'other']);

export const productKind = pgEnum('product_kind', [
  'settlement_discount',
  'payment_plan',
  'restructure',
]);

export const borrowers = pgTable(
  'borrowers',
  {
    id: uuid().primaryKey().defaultRandom(),
    fullName: text().notNull(),
    phoneMasked: text(),
    addressText: text().notNull(),
    registeredLat: doublePrecision(),
    registeredLng: doublePrecision(),
    ...capturedLocationColumns,
  },
  (table) => [
    check(
      'borrowers_registered_coordinates',
      areValidCoordinates(table.registeredLat, table.registeredLng),
    ),
    check(
      'borrowers_captured_coordinates',
      areValidCoordinates(table.capturedLat, table.capturedLng),
    ),
  ],
);

export const credits = pgTable(
  'credits',
  {
    /** The credit number. */
    id: text().primaryKey(),
    clientName: text().notNull(),
    productName: text().notNull(),
    borrowerId: uuid()
      .notNull()
      .references(() => borrowers.id),
    originatedOn: date().notNull(),
    originalAmountCents: cents().notNull(),
    balanceCents: cents().notNull(),
    pastDueCents: cents().notNull(),
    daysPastDue: integer().notNull(),
    lastPaymentOn: date(),
    lastPaymentCents: cents(),
    balanceAsOfDate: date().notNull(),
  },
  (table) => [
    check(
      'credits_past_due_within_balance',
      sql`${table.pastDueCents} between 0 and ${table.balanceCents}`,
    ),
    check(
      'credits_not_negative',
      sql`least(${table.originalAmountCents}, ${table.daysPastDue}, ${table.lastPaymentCents}) >= 0`,
    ),
  ],
);

export const statementLines = pgTable(
  'statement_lines',
  {
    id: uuid().primaryKey().defaultRandom(),
    creditId: text()
      .notNull()
      .references(() => credits.id),
    date: date().notNull(),
    /** The position in the imported file, which orders the lines of one date. */
    lineNumber: integer().notNull(),
    concept: text().notNull(),
    chargeCents: cents().notNull(),
    paymentCents: cents().notNull(),
    runningBalanceCents: cents().notNull(),
  },
  (table) => [
    index('statement_lines_credit_index').on(table.creditId, table.date, table.lineNumber),
  ],
);

export const guarantees = pgTable(
  'guarantees',
  {
    id: uuid().primaryKey().defaultRandom(),
    creditId: text()
      .notNull()
      .references(() => credits.id),
    kind: guaranteeKind().notNull(),
    description: text().notNull(),
    addressText: text(),
    lat: doublePrecision(),
    lng: doublePrecision(),
    ...capturedLocationColumns,
  },
  (table) => [
    unique('guarantees_credit_description_unique').on(table.creditId, table.description),
    check('guarantees_registered_coordinates', areValidCoordinates(table.lat, table.lng)),
    check(
      'guarantees_captured_coordinates',
      areValidCoordinates(table.capturedLat, table.capturedLng),
    ),
  ],
);

export const solutionProducts = pgTable(
  'solution_products',
  {
    /** The product key. */
    id: text().primaryKey(),
    name: text().notNull(),
    kind: productKind().notNull(),
    maxDiscountPct: numeric({ precision: 5, scale: 2, mode: 'number' }).notNull(),
    minTermMonths: integer().notNull(),
    maxTermMonths: integer().notNull(),
    minPaymentCents: cents().notNull(),
    active: boolean().notNull().default(true),
    /** Null when the product applies to every client. */
    clientName: text(),
  },
  (table) => [
    check('solution_products_discount_range', sql`${table.maxDiscountPct} between 0 and 100`),
    check(
      'solution_products_term_range',
      sql`${table.minTermMonths} between 1 and ${table.maxTermMonths}`,
    ),
    check('solution_products_payment_not_negative', sql`${table.minPaymentCents} >= 0`),
  ],
);
