import { normalizeText } from './cells/cell.js';
import { DATE } from './cells/date-cells.js';
import type { FileColumn } from './header.js';
import type { ErrorList, RowError } from './import-errors.js';
import type { Table } from './tables/table.js';

const VALID_IN_EITHER_ORDER = /^(0?[1-9]|1[0-2])\/(0?[1-9]|1[0-2])\//;

/**
 * Dates are read day first, as Mexican systems write them: 05/03/2026. Excel in US English writes
 * the same date as 3/5/2026, so that form needs another date of the file to rule out month first.
 */
export async function checkDateOrder(table: Table, columns: FileColumn[]): Promise<ErrorList> {
  const dateColumns = columns.filter((column) => column.type === DATE);
  const errors: RowError[] = [];

  for await (const { rowNumber, cells } of table.readRows()) {
    for (const column of dateColumns) {
      const text = normalizeText(cells[column.index] ?? '');
      if (!/\d/.test(text)) continue;

      const [, day, month] = VALID_IN_EITHER_ORDER.exec(text) ?? [];
      if (!day || !month) return { errors: [], totalCount: 0 };

      const isAmbiguous = day !== month && (day.length === 1 || month.length === 1);
      if (isAmbiguous && errors.length === 0) {
        const message = "could be month first; write the file's dates as DD/MM/YYYY or YYYY-MM-DD";
        errors.push({ rowNumber, column, message });
      }
    }
  }

  return { errors, totalCount: errors.length };
}
