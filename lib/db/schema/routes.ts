import { index, integer, sqliteTable, text, uniqueIndex } from 'drizzle-orm/sqlite-core';

import type { VisitStatus } from '@/lib/api/generated';
import type { VisitSort } from '@/lib/domain/visit-sort';

import { credits } from './portfolio';

export const routes = sqliteTable(
  'routes',
  {
    id: text().primaryKey(),
    collectorId: text().notNull(),
    date: text().notNull(),
    downloadedAt: text(),
    closesAt: text().notNull(),
    /** The order that the collector chose. It stays on the phone, and a download keeps it. */
    visitSort: text({ mode: 'json' }).$type<VisitSort>().notNull().default({ kind: 'assigned' }),
  },
  (table) => [uniqueIndex('routes_collector_date_unique').on(table.collectorId, table.date)],
);

export type StoredRoute = typeof routes.$inferSelect;

export const visits = sqliteTable(
  'visits',
  {
    id: text().primaryKey(),
    routeId: text()
      .notNull()
      .references(() => routes.id, { onUpdate: 'cascade' }),
    creditId: text()
      .notNull()
      .references(() => credits.id),
    order: integer().notNull(),
    /** Reads combine this with the visit's procedures, so no download can undo local work. */
    serverStatus: text().$type<VisitStatus>().notNull(),
    /** A change of assignment that the collector has not dismissed. */
    notice: text({ enum: ['reassigned', 'received'] }),
  },
  (table) => [
    index('visits_route_index').on(table.routeId, table.order),
    index('visits_credit_index').on(table.creditId),
  ],
);
