import { logError } from '@/lib/device/error-log';
import type { SqlConnection } from '@/lib/device/services';

/**
 * Replaces Drizzle's transaction, which loses the original error when ROLLBACK fails. ROLLBACK
 * fails when SQLite has already rolled back, as it can on a full disk.
 */
export async function runTransaction<Result>(
  connection: SqlConnection,
  operation: () => Promise<Result>,
): Promise<Result> {
  await connection.executeStatement('BEGIN IMMEDIATE', []);

  try {
    const result = await operation();
    await connection.executeStatement('COMMIT', []);

    return result;
  } catch (error) {
    await connection.executeStatement('ROLLBACK', []).catch(logError);
    throw error;
  }
}
