import { sql } from 'drizzle-orm';
import type { Transaction } from '../../database/database.js';
import { borrowers, credits } from '../../database/schema/index.js';
import { AMOUNT } from '../cells/amount-cells.js';
import { DATE } from '../cells/date-cells.js';
import { createIntegerType } from '../cells/number-cells.js';
import { MASKED_PHONE, TEXT } from '../cells/text-cells.js';
import type { ImportColumn, ImportDefinition, RowCheck } from '../import-definition.js';
import { buildChangedCondition, executeCounting, updateChangedRows } from '../merge.js';
import { rejectDuplicates, rejectInvalidCoordinates, rejectRows } from '../row-checks.js';
import {
  buildCoordinateColumns,
  CREDIT_NUMBER_ALIASES,
  CREDIT_NUMBER_COLUMN,
  OPTIONAL,
} from './shared-columns.js';

const MAX_DAYS_PAST_DUE = 36_500;

// A mistyped year would make every later file count as outdated.
const MAX_AS_OF_DAYS_AHEAD = 90;

const BORROWER_COLUMNS: ImportColumn[] = [
  { field: 'full_name', header: 'acreditado', aliases: ['borrowerName', 'borrower'], type: TEXT },
  {
    field: 'phone_masked',
    header: 'telefono',
    aliases: ['phone'],
    type: MASKED_PHONE,
    ...OPTIONAL,
  },
  { field: 'address_text', header: 'domicilio', aliases: ['address'], type: TEXT },
  ...buildCoordinateColumns('registered_lat', 'registered_lng'),
];

const CREDIT_COLUMNS: ImportColumn[] = [
  { field: 'client_name', header: 'cliente', aliases: ['client'], type: TEXT },
  { field: 'product_name', header: 'producto', aliases: ['product'], type: TEXT },
  { field: 'originated_on', header: 'fecha_otorgamiento', type: DATE },
  { field: 'original_amount_cents', header: 'monto_original', type: AMOUNT },
  { field: 'balance_cents', header: 'saldo_total', type: AMOUNT },
  { field: 'past_due_cents', header: 'saldo_vencido', type: AMOUNT },
  { field: 'days_past_due', header: 'dias_atraso', type: createIntegerType(0, MAX_DAYS_PAST_DUE) },
  { field: 'last_payment_on', header: 'fecha_ultimo_pago', type: DATE, ...OPTIONAL },
  { field: 'last_payment_cents', header: 'monto_ultimo_pago', type: AMOUNT, ...OPTIONAL },
  { field: 'balance_as_of_date', header: 'fecha_corte', type: DATE },
];

const CHECKS: RowCheck[] = [
  rejectDuplicates('credit_id'),
  rejectRows('past_due_cents', sql`past_due_cents > balance_cents`, 'is above the balance'),
  ...rejectInvalidCoordinates('registered_lat', 'registered_lng'),
  rejectRows(
    'balance_as_of_date',
    sql`balance_as_of_date - current_date > ${MAX_AS_OF_DAYS_AHEAD}`,
    `is more than ${MAX_AS_OF_DAYS_AHEAD} days in the future`,
  ),
  {
    field: 'balance_as_of_date',
    query: sql`
      select row_number, 'is older than the stored ' || credits.balance_as_of_date
      from staged_rows join credits on credits.id = credit_id
      where staged_rows.balance_as_of_date < credits.balance_as_of_date
    `,
  },
  {
    field: 'credit_id',
    query: sql`
      select row_number, 'belongs to another client, ' || credits.client_name
      from staged_rows join credits on credits.id = credit_id
      where staged_rows.client_name <> credits.client_name
    `,
  },
  {
    // Saving a CSV file from a spreadsheet drops the zeros, which would duplicate the portfolio.
    field: 'credit_id',
    query: sql`
      select row_number, 'has lost the leading zeros of the stored credit ' || padded.id
      from staged_rows
      join credits padded
        on ltrim(padded.id, '0') = credit_id and padded.client_name = staged_rows.client_name
      where not exists (select from credits where credits.id = credit_id)
    `,
  },
];

function insertNewCredits(transaction: Transaction): Promise<number> {
  return executeCounting(
    transaction,
    sql`
      with new_rows as (
        select *, gen_random_uuid() as borrower_id from staged_rows
        where not exists (select from credits where credits.id = credit_id)
      ), new_borrowers as (
        insert into borrowers
          (id, full_name, phone_masked, address_text, registered_lat, registered_lng)
        select borrower_id, full_name, phone_masked, address_text, registered_lat, registered_lng
        from new_rows
      )
      insert into credits (
        id, borrower_id, client_name, product_name, originated_on, original_amount_cents,
        balance_cents, past_due_cents, days_past_due, last_payment_on, last_payment_cents,
        balance_as_of_date
      )
      select
        credit_id, borrower_id, client_name, product_name, originated_on, original_amount_cents,
        balance_cents, past_due_cents, days_past_due, last_payment_on, last_payment_cents,
        balance_as_of_date
      from new_rows
    `,
  );
}

async function applyRows(transaction: Transaction, fields: Set<string>) {
  const selectFields = (columns: ImportColumn[]) =>
    columns.map((column) => column.field).filter((field) => fields.has(field));

  const creditTarget = {
    table: credits,
    fields: selectFields(CREDIT_COLUMNS),
    joinCondition: sql`credits.id = credit_id`,
  };
  const borrowerTarget = {
    table: borrowers,
    fields: selectFields(BORROWER_COLUMNS),
    joinCondition: sql`(credit_id, borrowers.id) in (select id, borrower_id from credits)`,
  };

  // Reports show "no payment yet" as a payment of zero.
  await transaction.execute(
    sql`update staged_rows set last_payment_cents = null where last_payment_cents = 0`,
  );

  const updatedCount = await executeCounting(
    transaction,
    sql`
      select from staged_rows
      join credits on credits.id = credit_id
      join borrowers on borrowers.id = borrower_id
      where ${buildChangedCondition(creditTarget)} or ${buildChangedCondition(borrowerTarget)}
    `,
  );
  const createdCount = await insertNewCredits(transaction);

  // Borrowers go last: POST /locations writes to their rows, and waits from here to the commit.
  await updateChangedRows(transaction, creditTarget);
  await updateChangedRows(transaction, borrowerTarget);

  return { createdCount, updatedCount };
}

export const creditsImport: ImportDefinition = {
  recordName: 'credits',
  columns: [
    { ...CREDIT_NUMBER_COLUMN, aliases: [...CREDIT_NUMBER_ALIASES, 'id'] },
    ...BORROWER_COLUMNS,
    ...CREDIT_COLUMNS,
  ],
  checks: CHECKS,
  applyRows,
};
