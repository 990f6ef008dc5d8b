import { randomBytes } from 'node:crypto';
import pg from 'pg';
import { loadConfig, parseConfig } from '../../src/config/config.js';
import { openDatabase } from '../../src/database/database.js';

/** Creates an empty database on the server that DATABASE_URL names, with default settings. */
export async function createTemporaryDatabase() {
  const name = `aldaba_test_${randomBytes(6).toString('hex')}`;
  await runMaintenanceStatement(`create database ${name}`);

  const config = parseConfig({ DATABASE_URL: buildDatabaseUrl(name) });
  const db = openDatabase(config);

  async function drop() {
    await db.$client.end();
    await runMaintenanceStatement(`drop database ${name} with (force)`);
  }

  return { db, config, drop };
}

function buildDatabaseUrl(databaseName: string) {
  const url = new URL(loadConfig().DATABASE_URL);
  url.pathname = databaseName;

  return url.href;
}

export async function runMaintenanceStatement(statement: string) {
  const client = new pg.Client(buildDatabaseUrl('postgres'));
  await client.connect();

  try {
    await client.query(statement);
  } finally {
    await client.end();
  }
}
