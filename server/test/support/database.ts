import { afterAll } from 'vitest';
import { runMigrations } from '../../src/database/migrations.js';
import { createTemporaryDatabase } from './temporary-database.js';

/** Gives the test file its own migrated database. Await it at the top level of the file. */
export async function setUpDatabase() {
  const { db, config, drop } = await createTemporaryDatabase();
  afterAll(drop);

  await runMigrations(db);

  return { db, config };
}
