import { type SQL, sql } from 'drizzle-orm';
import type { AnyPgColumn } from 'drizzle-orm/pg-core';

/** Like `inArray`, but with one array parameter, so that the statement can be prepared. */
export function inArrayPlaceholder(column: AnyPgColumn, placeholderName: string): SQL {
  const values = sql`${sql.placeholder(placeholderName)}::${sql.raw(column.getSQLType())}[]`;

  // The subquery hides the length from the planner, which answers a long array with a table scan.
  return sql`${column} = any(array(select unnest(${values})))`;
}
