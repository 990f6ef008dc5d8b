import { sql } from 'drizzle-orm';
import { MAX_TERM_MONTHS } from '../../common/field.schemas.js';
import type { Transaction } from '../../database/database.js';
import { productKind, solutionProducts } from '../../database/schema/index.js';
import { AMOUNT } from '../cells/amount-cells.js';
import { createIntegerType, PERCENT } from '../cells/number-cells.js';
import { BOOLEAN, createChoiceType, KEY, TEXT } from '../cells/text-cells.js';
import type { ImportDefinition } from '../import-definition.js';
import { upsertRows } from '../merge.js';
import { rejectDuplicates, rejectRows } from '../row-checks.js';
import { OPTIONAL } from './shared-columns.js';

const TERM_MONTHS = createIntegerType(1, MAX_TERM_MONTHS);

const PRODUCT_KIND = createChoiceType(productKind.enumName, {
  'liquidación con quita': 'settlement_discount',
  'plan de pagos': 'payment_plan',
  reestructura: 'restructure',
  settlement_discount: 'settlement_discount',
  payment_plan: 'payment_plan',
  restructure: 'restructure',
});

async function applyRows(transaction: Transaction, fields: Set<string>) {
  const counts = await upsertRows(transaction, {
    table: solutionProducts,
    fields: [...fields],
    joinCondition: sql`solution_products.id = staged_rows.id`,
  });

  // Not an error, since a client's products may arrive before its credits.
  const unknownClients = await transaction.execute<{ client_name: string }>(sql`
    select client_name from staged_rows where client_name is not null
    except
    select client_name from credits
  `);
  const notices = unknownClients.rows.map(
    (row) => `No credit has the client "${row.client_name}", so its products apply to none.`,
  );

  return { ...counts, notices };
}

export const productsImport: ImportDefinition = {
  recordName: 'products',
  columns: [
    { field: 'id', header: 'clave', aliases: ['productId'], type: KEY },
    { field: 'name', header: 'nombre', type: TEXT },
    { field: 'kind', header: 'tipo', type: PRODUCT_KIND },
    {
      field: 'max_discount_pct',
      header: 'quita_maxima_pct',
      aliases: ['quita_maxima'],
      type: PERCENT,
      emptyValue: 0,
    },
    { field: 'min_term_months', header: 'plazo_minimo', type: TERM_MONTHS },
    { field: 'max_term_months', header: 'plazo_maximo', type: TERM_MONTHS },
    { field: 'min_payment_cents', header: 'pago_minimo', type: AMOUNT, emptyValue: 0 },
    { field: 'active', header: 'activo', type: BOOLEAN, isOptional: true },
    { field: 'client_name', header: 'cliente', aliases: ['client'], type: TEXT, ...OPTIONAL },
  ],
  checks: [
    rejectDuplicates('id'),
    rejectRows(
      'min_term_months',
      sql`min_term_months > max_term_months`,
      'is above the maximum term',
    ),
  ],
  applyRows,
};
