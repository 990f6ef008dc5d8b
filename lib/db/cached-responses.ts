import { eq } from 'drizzle-orm';
import type { ZodType } from 'zod';

import type { SqlExecutor } from './database';
import { cachedResponses } from './schema';

export interface CacheEntry<Body> {
  key: string;
  schema: ZodType<Body>;
}

export type Cached<Body> = Body & { fetchedAt: string };

/** A body that fails the schema, as one stored by an older app version can, counts as absent. */
export async function findCachedResponse<Body extends object>(
  db: SqlExecutor,
  { key, schema }: CacheEntry<Body>,
): Promise<Cached<Body> | null> {
  const [row] = await db.select().from(cachedResponses).where(eq(cachedResponses.key, key));
  const body = schema.safeParse(row?.body).data;

  return row && body ? { ...body, fetchedAt: row.fetchedAt } : null;
}

export async function upsertCachedResponse<Body extends object>(
  db: SqlExecutor,
  { key }: CacheEntry<Body>,
  body: Body,
  fetchedAt = new Date().toISOString(),
): Promise<void> {
  await db
    .insert(cachedResponses)
    .values({ key, body, fetchedAt })
    .onConflictDoUpdate({ target: cachedResponses.key, set: { body, fetchedAt } });
}
