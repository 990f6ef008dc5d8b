import { sql } from 'drizzle-orm';
import type { Transaction } from '../../database/database.js';
import { SIGNED_AMOUNT, AMOUNT } from '../cells/amount-cells.js';
import { DATE } from '../cells/date-cells.js';
import { TEXT } from '../cells/text-cells.js';
import type { ImportDefinition } from '../import-definition.js';
import { executeCounting } from '../merge.js';
import { rejectUnknownCredits } from '../row-checks.js';
import { CREDIT_NUMBER_COLUMN } from './shared-columns.js';

// Lines are numbered within their credit and date, so that a line keeps its number from one
// night's file to the next and is not rewritten.
const FILE_LINES = sql`(
  select *, row_number() over (partition by credit_id, date order by row_number) as line_number
  from staged_rows
) file_lines`;

const IS_SAME_LINE = sql`
  (stored.credit_id, stored.date, stored.line_number, stored.concept,
    stored.charge_cents, stored.payment_cents, stored.running_balance_cents)
  = (file_lines.credit_id, file_lines.date, file_lines.line_number, file_lines.concept,
    file_lines.charge_cents, file_lines.payment_cents, file_lines.running_balance_cents)
`;

async function applyRows(transaction: Transaction) {
  const removedCount = await executeCounting(
    transaction,
    sql`
      delete from statement_lines stored
      using (
        select credit_id, min(date) as first_date, max(date) as last_date
        from staged_rows group by credit_id
      ) periods
      where stored.credit_id = periods.credit_id
        and stored.date between first_date and last_date
        and not exists (select from ${FILE_LINES} where ${IS_SAME_LINE})
    `,
  );

  const createdCount = await executeCounting(
    transaction,
    sql`
      insert into statement_lines
        (credit_id, date, line_number, concept, charge_cents, payment_cents, running_balance_cents)
      select
        credit_id, date, line_number, concept, charge_cents, payment_cents, running_balance_cents
      from ${FILE_LINES}
      where not exists (select from statement_lines stored where ${IS_SAME_LINE})
    `,
  );

  return { createdCount, removedCount };
}

export const statementsImport: ImportDefinition = {
  recordName: 'statement lines',
  columns: [
    CREDIT_NUMBER_COLUMN,
    { field: 'date', header: 'fecha', type: DATE },
    { field: 'concept', header: 'concepto', type: TEXT },
    { field: 'charge_cents', header: 'cargo', type: AMOUNT, emptyValue: 0 },
    { field: 'payment_cents', header: 'abono', type: AMOUNT, emptyValue: 0 },
    { field: 'running_balance_cents', header: 'saldo', type: SIGNED_AMOUNT },
  ],
  checks: [rejectUnknownCredits()],
  applyRows,
};
