import { onTestFinished, vi } from 'vitest';
import type { Database } from '../../src/database/database.js';

/** Locks a visit's row, so that a test can queue requests behind it in a known order. */
export async function lockVisit(db: Database, visit: { id: string }) {
  const connection = await db.$client.connect();
  onTestFinished(() => connection.release(true));

  await connection.query('begin');
  await connection.query('select 1 from visits where id = $1 for update', [visit.id]);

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
