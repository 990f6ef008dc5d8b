import { escapeIdentifier, Pool, type QueryResultRow } from 'pg';

import { getRunAddresses } from './run-addresses';

let pool: Pool | undefined;

/** Queries the run's database, which all tests share. A bigint column arrives as a string. */
export async function queryDatabase<Row extends QueryResultRow>(
  sql: string,
  parameters: unknown[] = [],
): Promise<Row[]> {
  pool ??= new Pool({
    connectionString: getRunAddresses().databaseUrl,
    max: 1,
    allowExitOnIdle: true,
  });
  const { rows } = await pool.query<Row>(sql, parameters);

  return rows;
}

function getColumnName(fieldName: string): string {
  return escapeIdentifier(fieldName.replace(/[A-Z]/g, '_$&').toLowerCase());
}

/** Inserts `record`, whose field names are the table's column names in camel case. */
export async function insertRecord(table: string, record: object): Promise<void> {
  const columns = Object.keys(record).map(getColumnName);
  const placeholders = columns.map((_, index) => `$${index + 1}`);

  await queryDatabase(
    `insert into ${escapeIdentifier(table)} (${columns.join()}) values (${placeholders.join()})`,
    Object.values(record),
  );
}
