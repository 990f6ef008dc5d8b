import { sqliteTable, text } from 'drizzle-orm/sqlite-core';

/** The API responses that a supervisor sees offline. */
export const cachedResponses = sqliteTable('cached_responses', {
  key: text().primaryKey(),
  fetchedAt: text().notNull(),
  body: text({ mode: 'json' }).notNull(),
});
