import { onTestFinished, vi } from 'vitest';
import type { Database } from '../../src/database/database.js';

/** Locks a row, so that a test can queue requests behind it in a known order. */
export async function lockRow(db: Database, tableName: string, id: string, columnName = 'id') {
  const connection = await db.$client.connect();
  onTestFinished(() => connection.release(true));

  await connection.query('begin');
  await connection.query(`select 1 from ${tableName} where ${columnName} = $1 for update`, [id]);

  return { release: () => connection.query('commit') };
}

export async function waitForBlockedQueries(db: Database, expectedCount: number) {
  await vi.waitUntil(
    async () => {
      const { rowCount } = await db.$client.query(
        `select 1 from pg_stat_activity where datname = current_database() and wait_event_type = 'Lock'`,
      );
      return rowCount === expectedCount;
    },
    { timeout: 20_000 },
  );
}
