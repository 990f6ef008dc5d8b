import { type SQL, sql } from 'drizzle-orm';
import type { Transaction } from '../database/database.js';
import type { FileColumn } from './header.js';
import type { RowCheck } from './import-definition.js';
import { type ErrorList, MAX_REPORTED_ERROR_COUNT } from './import-errors.js';

type Failure = { row_number: number; message: string; total_count: number };

export function rejectRows(field: string, condition: SQL, message: string): RowCheck {
  return {
    field,
    query: sql`select row_number, ${message}::text from staged_rows where ${condition}`,
  };
}

/** Rejects each row that repeats an earlier row's `field`, within `scopeField` if given. */
export function rejectDuplicates(field: string, scopeField = field): RowCheck {
  const key = sql`${sql.identifier(scopeField)}, ${sql.identifier(field)}`;

  return {
    field,
    query: sql`
      select row_number, 'duplicates row ' || first_row_number
      from (
        select row_number, min(row_number) over (partition by ${key}) as first_row_number
        from staged_rows
        where (${key}) is not null
      ) keyed_rows
      where row_number > first_row_number
    `,
  };
}

export function rejectUnknownCredits(): RowCheck {
  return rejectRows(
    'credit_id',
    sql`credit_id is not null and not exists (select from credits where credits.id = credit_id)`,
    'is not a known credit',
  );
}

export function rejectInvalidCoordinates(latField: string, lngField: string): RowCheck[] {
  const lat = sql.identifier(latField);
  const lng = sql.identifier(lngField);

  return [
    rejectRows(latField, sql`${lat} is null and ${lng} is not null`, 'is needed with a longitude'),
    rejectRows(lngField, sql`${lng} is null and ${lat} is not null`, 'is needed with a latitude'),
    rejectRows(
      latField,
      sql`${lat} = 0 and ${lng} = 0`,
      'with longitude 0 is not an address; leave both empty',
    ),
  ];
}

/** Runs a check on `staged_rows`. A cell that already failed to parse is not reported twice. */
export async function runCheck(
  transaction: Transaction,
  { field, query }: RowCheck,
  columns: FileColumn[],
): Promise<ErrorList> {
  const { rows } = await transaction.execute<Failure>(sql`
    with failures (row_number, message) as materialized (${query})
    select row_number, message, count(*) over ()::integer as total_count
    from failures
    join staged_rows using (row_number)
    where ${field} <> all (invalid_fields)
    order by row_number
    limit ${MAX_REPORTED_ERROR_COUNT}
  `);

  const column = columns.find((candidate) => candidate.field === field);

  return {
    errors: rows.map((row) => ({ rowNumber: row.row_number, column, message: row.message })),
    totalCount: rows[0]?.total_count ?? 0,
  };
}
