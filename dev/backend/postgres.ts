import path from 'node:path';

import dotenv from 'dotenv';
import { Client, DatabaseError, escapeIdentifier, type QueryResultRow } from 'pg';

import { ROOT_DIRECTORY, SERVER_DIRECTORY } from '../paths';
import { SetupError } from '../setup-error';

const MAINTENANCE_DATABASE_NAME = 'postgres';
const UNKNOWN_DATABASE_CODE = '3D000';
const DATABASE_URL_PATTERN = /^postgres(ql)?:\/\/[^/]*\/[^?]/;

/** Reads DATABASE_URL as the server does: from the environment, server/.env, then .env. */
export function loadDatabaseUrl(): string {
  dotenv.config({
    path: [path.join(SERVER_DIRECTORY, '.env'), path.join(ROOT_DIRECTORY, '.env')],
    quiet: true,
  });

  const databaseUrl = process.env.DATABASE_URL ?? '';

  if (!DATABASE_URL_PATTERN.test(databaseUrl) || !URL.canParse(databaseUrl)) {
    throw new SetupError(
      'Set DATABASE_URL, in the environment or in .env, to a PostgreSQL address such as postgres://user:password@localhost:5432/aldaba',
    );
  }

  return databaseUrl;
}

export function getDatabaseName(databaseUrl: string): string {
  return decodeURIComponent(new URL(databaseUrl).pathname.slice(1));
}

export function replaceDatabaseName(databaseUrl: string, databaseName: string): string {
  const url = new URL(databaseUrl);
  url.pathname = databaseName;

  return url.href;
}

function describeError(error: unknown): string {
  // A host name with both an IPv4 and an IPv6 address fails with one error for each.
  if (error instanceof AggregateError) {
    return error.errors.map(describeError).join(', ');
  }

  return error instanceof Error ? error.message : String(error);
}

export async function withConnection<Result>(
  databaseUrl: string,
  runQueries: (client: Client) => Promise<Result>,
): Promise<Result> {
  const client = new Client({ connectionString: databaseUrl, connectionTimeoutMillis: 10_000 });
  await client.connect();

  try {
    return await runQueries(client);
  } finally {
    await client.end();
  }
}

export async function queryRows<Row extends QueryResultRow>(
  databaseUrl: string,
  sql: string,
  parameters: unknown[] = [],
): Promise<Row[]> {
  const { rows } = await withConnection(databaseUrl, (client) =>
    client.query<Row>(sql, parameters),
  );

  return rows;
}

async function runMaintenanceStatement(databaseUrl: string, statement: string): Promise<void> {
  await queryRows(replaceDatabaseName(databaseUrl, MAINTENANCE_DATABASE_NAME), statement);
}

async function hasDatabase(databaseUrl: string): Promise<boolean> {
  try {
    return await withConnection(databaseUrl, async () => true);
  } catch (error) {
    if (error instanceof DatabaseError && error.code === UNKNOWN_DATABASE_CODE) {
      return false;
    }

    throw new SetupError(
      `Cannot connect to PostgreSQL (${describeError(error)}). Check that it is running and that DATABASE_URL is right.`,
    );
  }
}

export async function createDatabaseIfAbsent(databaseUrl: string): Promise<void> {
  if (await hasDatabase(databaseUrl)) {
    return;
  }

  const identifier = escapeIdentifier(getDatabaseName(databaseUrl));

  try {
    await runMaintenanceStatement(databaseUrl, `create database ${identifier}`);
  } catch (error) {
    throw new SetupError(
      `Cannot create database ${identifier} (${describeError(error)}). Check that the role in DATABASE_URL has CREATEDB.`,
    );
  }
}

export async function dropDatabase(databaseUrl: string): Promise<void> {
  const identifier = escapeIdentifier(getDatabaseName(databaseUrl));

  await runMaintenanceStatement(databaseUrl, `drop database ${identifier} with (force)`);
}
