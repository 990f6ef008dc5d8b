import { index, integer, real, sqliteTable, text } from 'drizzle-orm/sqlite-core';

import type { GuaranteeKind, ProductKind } from '@/lib/api/generated';

const capturedLocationColumns = {
  capturedLat: real(),
  capturedLng: real(),
  capturedAccuracyM: real(),
  capturedAt: text(),
};

export const borrowers = sqliteTable('borrowers', {
  id: text().primaryKey(),
  fullName: text().notNull(),
  phoneMasked: text(),
  addressText: text().notNull(),
  registeredLat: real(),
  registeredLng: real(),
  ...capturedLocationColumns,
});

export const credits = sqliteTable(
  'credits',
  {
    id: text().primaryKey(),
    clientName: text().notNull(),
    productName: text().notNull(),
    borrowerId: text()
      .notNull()
      .references(() => borrowers.id),
    originatedOn: text().notNull(),
    originalAmountCents: integer().notNull(),
    balanceCents: integer().notNull(),
    pastDueCents: integer().notNull(),
    daysPastDue: integer().notNull(),
    lastPaymentOn: text(),
    lastPaymentCents: integer(),
    balanceAsOfDate: text().notNull(),
  },
  (table) => [index('credits_borrower_index').on(table.borrowerId)],
);

/** A row with this column is deleted with its credit. */
export function createCreditIdColumn() {
  return text()
    .notNull()
    .references(() => credits.id, { onDelete: 'cascade' });
}

export const statementLines = sqliteTable(
  'statement_lines',
  {
    id: text().primaryKey(),
    creditId: createCreditIdColumn(),
    /** The index in the server's response, which orders the lines of one date. */
    lineIndex: integer().notNull(),
    date: text().notNull(),
    concept: text().notNull(),
    chargeCents: integer().notNull(),
    paymentCents: integer().notNull(),
    runningBalanceCents: integer().notNull(),
  },
  (table) => [index('statement_lines_credit_index').on(table.creditId, table.lineIndex)],
);

export const guarantees = sqliteTable(
  'guarantees',
  {
    id: text().primaryKey(),
    creditId: createCreditIdColumn(),
    kind: text().$type<GuaranteeKind>().notNull(),
    description: text().notNull(),
    addressText: text(),
    lat: real(),
    lng: real(),
    ...capturedLocationColumns,
  },
  (table) => [index('guarantees_credit_index').on(table.creditId)],
);

export const products = sqliteTable('products', {
  id: text().primaryKey(),
  name: text().notNull(),
  kind: text().$type<ProductKind>().notNull(),
  maxDiscountPct: real().notNull(),
  minTermMonths: integer().notNull(),
  maxTermMonths: integer().notNull(),
  minPaymentCents: integer().notNull(),
  active: integer({ mode: 'boolean' }).notNull(),
  clientName: text(),
});
