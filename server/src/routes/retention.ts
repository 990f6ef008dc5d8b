import { gt, sql } from 'drizzle-orm';
import { routes } from '../database/schema/index.js';

/** A collector may read a route and its credits until 7 days after it closes. */
export const isWithinRetention = gt(routes.closesAt, sql`now() - interval '7 days'`);
