import { getTableColumns, sql, type SQL } from 'drizzle-orm';
import type { SQLiteTable } from 'drizzle-orm/sqlite-core';

import type { SqlExecutor } from './database';

/** A subquery of the ids of `rows`. It binds one parameter, whatever their number. */
export function selectIds(rows: { id: string }[]): SQL {
  return sql`(select value from json_each(${JSON.stringify(rows.map(({ id }) => id))}))`;
}

/**
 * Inserts or updates `rows` by id in one statement. They are bound as one JSON parameter, so
 * SQLite's parameter limit does not apply. A column that the rows lack keeps its stored value.
 */
export async function upsertRows<Table extends SQLiteTable>(
  db: SqlExecutor,
  table: Table,
  rows: Table['$inferInsert'][],
): Promise<void> {
  const [firstRow] = rows;

  if (!firstRow) {
    return;
  }

  const names = Object.keys(getTableColumns(table)).filter((name) => name in firstRow);
  const columns = names.map((name) => `"${name}"`);
  const values = names.map((name) => `value ->> '${name}'`);
  const assignments = names
    .filter((name) => name !== 'id')
    .map((name) => `"${name}" = excluded."${name}"`);

  // Without `where true`, SQLite parses `on conflict` as a join constraint.
  await db.run(sql`
    insert into ${table} (${sql.raw(columns.join())})
    select ${sql.raw(values.join())} from json_each(${JSON.stringify(rows)}) where true
    on conflict (id) do update set ${sql.raw(assignments.join())}
  `);
}

export function groupRows<Row>(rows: Row[], getKey: (row: Row) => string): Map<string, Row[]> {
  const groups = new Map<string, Row[]>();

  for (const row of rows) {
    const group = groups.get(getKey(row)) ?? [];
    group.push(row);
    groups.set(getKey(row), group);
  }

  return groups;
}
