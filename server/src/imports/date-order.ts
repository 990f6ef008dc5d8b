import { normalizeText } from './cells/cell.js';
import { DATE } from './cells/date-cells.js';
import type { FileColumn } from './header.js';
import { isDataRow } from './parse-row.js';
import type { Table } from './tables/table.js';

const UNPADDED_DATE_VALID_IN_EITHER_ORDER = /^(?:(?:[1-9]|1[0-2])\/){2}/;

/**
 * Dates are read day first, as Mexican systems write them. Excel in US English writes 05/03/2026
 * as 3/5/2026, so a file whose dates all have that form gets a notice of how they were read.
 */
export async function buildDateOrderNotices(
  table: Table,
  columns: FileColumn[],
): Promise<string[]> {
  let example: string | undefined;

  for await (const text of readDateTexts(table, columns)) {
    if (!UNPADDED_DATE_VALID_IN_EITHER_ORDER.test(text)) {
      return [];
    }

    example ??= text;
  }

  return example ? [`Dates were read day first: "${example}" is ${DATE.parse(example)}.`] : [];
}

async function* readDateTexts(table: Table, columns: FileColumn[]) {
  const dateColumns = columns.filter((column) => column.type === DATE);

  for await (const row of table.readRows()) {
    if (isDataRow(row, columns)) {
      const texts = dateColumns.map((column) => normalizeText(row.cells[column.index] ?? ''));
      yield* texts.filter((text) => /\d/.test(text));
    }
  }
}
