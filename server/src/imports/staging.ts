import { Readable } from 'node:stream';
import { sql } from 'drizzle-orm';
import type { Transaction } from '../database/database.js';
import type { FileColumn } from './header.js';
import type { ImportColumn } from './import-definition.js';
import { type ErrorList, mergeErrorLists } from './import-errors.js';
import { isDataRow, type ParsedRow, parseRow } from './parse-row.js';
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

async function* parseBatches(table: Table, columns: FileColumn[]) {
  const batch: ParsedRow[] = [];

  for await (const row of table.readRows()) {
    if (isDataRow(row, columns)) {
      batch.push(parseRow(row, columns, table.header.length));
    }

    if (batch.length === BATCH_ROW_COUNT) {
      yield batch.splice(0);
    }
  }

  yield batch;
}

async function insertBatch(transaction: Transaction, batch: ParsedRow[]): Promise<void> {
  const records = batch.map(({ rowNumber, values, errors }) => ({
    row_number: rowNumber,
    invalid_fields: errors.flatMap((error) => error.column?.field ?? []),
    ...values,
  }));

  await transaction.execute(sql`
    insert into staged_rows
    select * from json_populate_recordset(null::staged_rows, ${JSON.stringify(records)})
  `);
}

/** Streams the table's rows into `staged_rows` in batches. */
export async function stageRows(
  transaction: Transaction,
  table: Table,
  columns: FileColumn[],
  onBatchStaged: (rowCount: number) => void,
): Promise<{ rowCount: number; cellErrors: ErrorList }> {
  // The stream reads ahead, so the next batch is parsed while PostgreSQL stores this one.
  const batches: AsyncIterable<ParsedRow[]> = Readable.from(parseBatches(table, columns));
  let cellErrors: ErrorList = { errors: [], totalCount: 0 };
  let rowCount = 0;

  for await (const batch of batches) {
    await insertBatch(transaction, batch);

    const errors = batch.flatMap((row) => row.errors);
    cellErrors = mergeErrorLists([cellErrors, { errors, totalCount: errors.length }]);
    rowCount += batch.length;
    onBatchStaged(rowCount);
  }

  // Autovacuum never analyzes a temporary table, and the joins that follow need its statistics.
  await transaction.execute(sql`analyze staged_rows`);

  return { rowCount, cellErrors };
}
