import { DrizzleQueryError } from 'drizzle-orm';
import pg from 'pg';

/**
 * Describes an error for the log. Drizzle's message lists the query's parameters, and
 * PostgreSQL's message and detail quote row values. All are borrower data, so they are left out.
 */
export function redactError(error: unknown): object {
  if (error instanceof DrizzleQueryError) {
    return {
      query: error.query,
      stack: error.stack?.replace(error.message, 'Query failed'),
      cause: redactError(error.cause),
    };
  }

  if (error instanceof pg.DatabaseError) {
    const { code, table, column, constraint } = error;
    return { sqlState: code, table, column, constraint };
  }

  return error instanceof Error ? { stack: error.stack } : { type: typeof error };
}
