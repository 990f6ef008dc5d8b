import { resolve } from 'node:path';
import { readMigrationFiles } from 'drizzle-orm/migrator';
import { migrate } from 'drizzle-orm/node-postgres/migrator';
import { SERVER_DIRECTORY } from '../config/config.js';
import { StartupError } from '../config/startup-error.js';
import type { Database } from './database.js';

const MIGRATION_OPTIONS = { migrationsFolder: resolve(SERVER_DIRECTORY, 'migrations') };

export async function runMigrations(db: Database): Promise<void> {
  await assertDatabaseReachable(db);
  await migrate(db, MIGRATION_OPTIONS);
}

/** Throws a StartupError unless the database is reachable and has every migration. */
export async function assertDatabaseReady(db: Database): Promise<void> {
  await assertDatabaseReachable(db);

  const appliedCount = await countAppliedMigrations(db);
  if (appliedCount < readMigrationFiles(MIGRATION_OPTIONS).length) {
    throw new StartupError(
      'The database has unapplied migrations. Run: npm --prefix server run cli -- db migrate',
    );
  }
}

async function assertDatabaseReachable(db: Database): Promise<void> {
  try {
    await db.$client.query('select 1');
  } catch (error) {
    throw new StartupError(
      `Cannot connect to PostgreSQL (${describeConnectionError(error)}). Check that it is running and that DATABASE_URL is right.`,
    );
  }
}

function describeConnectionError(error: unknown): string {
  // A host name with both an IPv4 and an IPv6 address fails with one error for each.
  if (error instanceof AggregateError) {
    return error.errors.map(describeConnectionError).join(', ');
  }

  return error instanceof Error ? error.message : String(error);
}

async function countAppliedMigrations(db: Database): Promise<number> {
  const tables = await db.$client.query(
    `select 1 from pg_tables where schemaname = 'drizzle' and tablename = '__drizzle_migrations'`,
  );
  if (tables.rows.length === 0) {
    return 0;
  }

  const migrations = await db.$client.query('select id from drizzle.__drizzle_migrations');
  return migrations.rows.length;
}
