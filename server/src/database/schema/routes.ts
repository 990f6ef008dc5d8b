import { sql } from 'drizzle-orm';
import {
  date,
  foreignKey,
  index,
  integer,
  pgEnum,
  pgTable,
  text,
  unique,
  uniqueIndex,
  uuid,
} from 'drizzle-orm/pg-core';
import { instant, NOW } from './columns.js';
import { credits } from './portfolio.js';
import { users } from './users.js';

export const visitStatus = pgEnum('visit_status', [
  'pending',
  'visited',
  'not_located',
  'reassigned',
]);

/** A route's status is not stored: it follows from closesAt and downloadedAt. */
export const routes = pgTable(
  'routes',
  {
    id: uuid().primaryKey().defaultRandom(),
    collectorId: uuid()
      .notNull()
      .references(() => users.id),
    date: date().notNull(),
    downloadedAt: instant(),
    closesAt: instant().notNull(),
  },
  (table) => [
    unique('routes_collector_date_unique').on(table.collectorId, table.date),
    unique('routes_date_id_unique').on(table.date, table.id),
  ],
);

export const visits = pgTable(
  'visits',
  {
    id: uuid().primaryKey().defaultRandom(),
    routeId: uuid().notNull(),
    /** Repeats the route's date so that an index can allow one live visit per credit and date. */
    routeDate: date().notNull(),
    creditId: text()
      .notNull()
      .references(() => credits.id),
    order: integer().notNull(),
    status: visitStatus().notNull().default('pending'),
    /** The createdAt of the procedure that set the status. */
    lastProcedureAt: instant(),
    updatedAt: instant().notNull().default(NOW),
  },
  (table) => [
    foreignKey({
      name: 'visits_route_fk',
      columns: [table.routeDate, table.routeId],
      foreignColumns: [routes.date, routes.id],
    }),
    index('visits_route_index').on(table.routeId, table.order),
    index('visits_credit_index').on(table.creditId),
    uniqueIndex('visits_live_unique')
      .on(table.routeDate, table.creditId)
      .where(sql`${table.status} <> 'reassigned'`),
  ],
);

export const reassignments = pgTable('reassignments', {
  previousVisitId: uuid()
    .primaryKey()
    .references(() => visits.id),
  newVisitId: uuid()
    .notNull()
    .unique('reassignments_new_visit_unique')
    .references(() => visits.id),
  supervisorId: uuid()
    .notNull()
    .references(() => users.id),
  createdAt: instant().notNull().default(NOW),
});
