import { sqliteTable, text } from 'drizzle-orm/sqlite-core';

import type { FlaggedProcedure } from '@/lib/api/generated';

/** A supervisor's flagged procedures, whose routes need not be on this phone. */
export const reviewItems = sqliteTable('review_items', {
  /** The id of the procedure. */
  id: text().primaryKey(),
  status: text({ enum: ['pending', 'reviewed'] }).notNull(),
  createdAt: text().notNull(),
  /** The end of the route's date, from which retention counts. */
  routeEndsAt: text().notNull(),
  body: text({ mode: 'json' }).$type<FlaggedProcedure>().notNull(),
});

export type ReviewStatus = typeof reviewItems.$inferSelect.status;
