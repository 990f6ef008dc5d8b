import { type SQL, sql, type Table } from 'drizzle-orm';
import type { Transaction } from '../database/database.js';

/** A table whose columns `fields` take the staged values of the same names. */
interface MergeTarget {
  table: Table;
  fields: string[];
  /** Matches a row of the table with its row of `staged_rows`. */
  joinCondition: SQL;
}

function listColumns(table: Table | SQL, fields: string[]): SQL {
  return sql.join(
    fields.map((field) => sql`${table}.${sql.identifier(field)}`),
    sql`, `,
  );
}

/** Runs a statement and returns how many rows it wrote or selected. */
export async function executeCounting(transaction: Transaction, statement: SQL): Promise<number> {
  const { rowCount } = await transaction.execute(statement);

  return rowCount ?? 0;
}

export function buildChangedCondition({ table, fields }: MergeTarget): SQL {
  return sql`row(${listColumns(table, fields)})
    is distinct from row(${listColumns(sql`staged_rows`, fields)})`;
}

/** Skips unchanged rows: an update locks its row against collectors' writes until the commit. */
export function updateChangedRows(transaction: Transaction, target: MergeTarget): Promise<number> {
  const assignments = target.fields.map(
    (field) => sql`${sql.identifier(field)} = staged_rows.${sql.identifier(field)}`,
  );

  return executeCounting(
    transaction,
    sql`
      update ${target.table} set ${sql.join(assignments, sql`, `)}
      from staged_rows
      where ${target.joinCondition} and ${buildChangedCondition(target)}
    `,
  );
}

/** Inserts the staged rows that the table lacks, and updates the others. */
export async function upsertRows(transaction: Transaction, target: MergeTarget) {
  const columns = sql.join(
    target.fields.map((field) => sql.identifier(field)),
    sql`, `,
  );

  const createdCount = await executeCounting(
    transaction,
    sql`
      insert into ${target.table} (${columns})
      select ${columns} from staged_rows
      where not exists (select from ${target.table} where ${target.joinCondition})
    `,
  );
  const updatedCount = await updateChangedRows(transaction, target);

  return { createdCount, updatedCount };
}
