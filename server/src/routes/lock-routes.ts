import { sql } from 'drizzle-orm';

/**
 * Precedes a change to many routes. A download and a reassignment both lock their route before they
 * read its visits, so each runs wholly before or after the change. Plain reads of routes continue.
 */
export const LOCK_ROUTES = sql`lock table routes in exclusive mode`;
