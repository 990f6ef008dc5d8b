import { sql } from 'drizzle-orm';
import { guaranteeKind, guarantees } from '../../database/schema/index.js';
import { createChoiceType, TEXT } from '../cells/text-cells.js';
import type { ImportDefinition } from '../import-definition.js';
import { upsertRows } from '../merge.js';
import { rejectDuplicates, rejectInvalidCoordinates, rejectUnknownCredits } from '../row-checks.js';
import { buildCoordinateColumns, CREDIT_NUMBER_COLUMN, OPTIONAL } from './shared-columns.js';

const GUARANTEE_KIND = createChoiceType(guaranteeKind.enumName, {
  inmueble: 'real_estate',
  vehículo: 'vehicle',
  otra: 'other',
  otro: 'other',
  real_estate: 'real_estate',
  vehicle: 'vehicle',
  other: 'other',
});

export const guaranteesImport: ImportDefinition = {
  recordName: 'guarantees',
  columns: [
    CREDIT_NUMBER_COLUMN,
    { field: 'kind', header: 'tipo', type: GUARANTEE_KIND },
    { field: 'description', header: 'descripcion', type: TEXT },
    { field: 'address_text', header: 'domicilio', aliases: ['address'], type: TEXT, ...OPTIONAL },
    ...buildCoordinateColumns('lat', 'lng'),
  ],
  checks: [
    rejectUnknownCredits(),
    rejectDuplicates('description', 'credit_id'),
    ...rejectInvalidCoordinates('lat', 'lng'),
  ],
  applyRows: (transaction, fields) =>
    upsertRows(transaction, {
      table: guarantees,
      fields: [...fields],
      joinCondition: sql`
        guarantees.credit_id = staged_rows.credit_id
        and guarantees.description = staged_rows.description
      `,
    }),
};
