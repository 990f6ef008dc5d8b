import { Logger } from '@nestjs/common';
import { drizzle, type NodePgDatabase } from 'drizzle-orm/node-postgres';
import type { PgTransactionConfig } from 'drizzle-orm/pg-core';
import pg from 'pg';
import type { Config } from '../config/config.js';

const CONNECTION_TIMEOUT_MS = 10_000;

const logger = new Logger('Database');

export type Database = NodePgDatabase & { $client: pg.Pool };
export type Transaction = Parameters<Parameters<Database['transaction']>[0]>[0];

export function openDatabase(config: Config): Database {
  const pool = new pg.Pool({
    connectionString: config.DATABASE_URL,
    max: config.DATABASE_POOL_SIZE,
    connectionTimeoutMillis: CONNECTION_TIMEOUT_MS,
    keepAlive: true,
  });

  // An 'error' event with no listener ends the process. The pool only listens to idle clients,
  // so a client that is checked out for a transaction needs its own listener.
  pool.on('error', () => logger.warn('Removed a broken idle connection from the pool'));
  pool.on('connect', (client) => {
    client.on('error', (error) => logger.warn(`Connection lost: ${error.message}`));
  });

  return drizzle({ client: pool, casing: 'snake_case' });
}

/**
 * Use this in place of `db.transaction`, which never releases its connection when BEGIN fails,
 * so that each database restart would shrink the pool.
 */
export async function runTransaction<Result>(
  db: Database,
  work: (transaction: Transaction) => Promise<Result>,
  options?: PgTransactionConfig,
): Promise<Result> {
  const client = await db.$client.connect();

  try {
    return await drizzle({ client, casing: 'snake_case' }).transaction(work, options);
  } finally {
    client.release();
  }
}

/** Unwraps the result of a statement that always yields one row, such as INSERT ... RETURNING. */
export function getOnlyRow<Row>(rows: Row[]): Row {
  const [row] = rows;
  if (row === undefined || rows.length > 1) {
    throw new RangeError(`rows must have length 1, received ${rows.length}`);
  }

  return row;
}
