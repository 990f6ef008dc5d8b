import { sql } from 'drizzle-orm';
import type { Transaction } from '../database/database.js';
import type { FileColumn } from './header.js';
import type { ImportColumn } from './import-definition.js';
import { type ErrorList, MAX_REPORTED_ERROR_COUNT } from './import-errors.js';
import { isDataRow, parseRow } from './parse-row.js';
import type { Table } from './tables/table.js';

const BATCH_ROW_COUNT = 2000;

/** A column that the file lacks, and a cell that cannot be parsed, are staged as null. */
export async function createStagingTable(transaction: Transaction, columns: ImportColumn[]) {
  const definitions = columns.map(
    ({ field, type }) => sql`${sql.identifier(field)} ${sql.raw(type.sqlType)}`,
  );

  await transaction.execute(sql`
    create temporary table staged_rows (
      row_number integer, invalid_fields text[], ${sql.join(definitions, sql`, `)}
    ) on commit drop
  `);
}

async function insertBatch(transaction: Transaction, batch: object[]): Promise<void> {
  await transaction.execute(sql`
    insert into staged_rows
    select * from json_populate_recordset(null::staged_rows, ${JSON.stringify(batch)})
  `);
}

/** Streams the table's rows into `staged_rows`, holding one batch in memory at a time. */
export async function stageRows(
  transaction: Transaction,
  table: Table,
  columns: FileColumn[],
  onBatchStaged: (rowCount: number) => void,
): Promise<{ rowCount: number; cellErrors: ErrorList }> {
  const cellErrors: ErrorList = { errors: [], totalCount: 0 };
  const batch: object[] = [];
  let rowCount = 0;

  for await (const row of table.readRows()) {
    if (!isDataRow(row, columns)) continue;

    const { values, errors } = parseRow(row, columns, table.header.length);
    cellErrors.totalCount += errors.length;
    if (cellErrors.errors.length < MAX_REPORTED_ERROR_COUNT) cellErrors.errors.push(...errors);

    const invalidFields = errors.flatMap((error) => error.column?.field ?? []);
    batch.push({ row_number: row.rowNumber, invalid_fields: invalidFields, ...values });
    rowCount += 1;

    if (batch.length === BATCH_ROW_COUNT) {
      await insertBatch(transaction, batch.splice(0));
      onBatchStaged(rowCount);
    }
  }

  await insertBatch(transaction, batch);

  // Autovacuum never analyzes a temporary table, and the joins that follow need its statistics.
  await transaction.execute(sql`analyze staged_rows`);

  return { rowCount, cellErrors };
}
