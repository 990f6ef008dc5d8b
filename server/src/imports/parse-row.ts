import { type Cell, CellError, type CellValue, isPlaceholder } from './cells/cell.js';
import type { FileColumn } from './header.js';
import type { RowError } from './import-errors.js';
import type { TableRow } from './tables/table.js';

const BLANK = /^[\s\p{Cc}\u200B]*$/u;
const TOTALS_LABEL = /^(?:gran )?total(?:es| general)?:?$/i;

export interface ParsedRow {
  rowNumber: number;
  values: Record<string, CellValue>;
  errors: RowError[];
}

function isBlank(cell: Cell = ''): boolean {
  return BLANK.test(String(cell));
}

/** Returns false for an empty row, and for a row of totals below a report. */
export function isDataRow({ cells }: TableRow, columns: FileColumn[]): boolean {
  const firstValue = cells.find((cell) => !isBlank(cell));
  if (firstValue === undefined) {
    return false;
  }

  if (!TOTALS_LABEL.test(String(firstValue))) {
    return true;
  }

  // A product may have the key TOTAL, and then fills its other required cells.
  return columns.every(
    (column) => column.emptyValue !== undefined || !isBlank(cells[column.index]),
  );
}

function parseCell(column: FileColumn, cell: Cell = ''): CellValue {
  if (column.emptyValue !== undefined && (isBlank(cell) || isPlaceholder(cell))) {
    return column.emptyValue;
  }

  if (isBlank(cell)) {
    throw new CellError('must not be empty');
  }

  return column.parse(cell);
}

export function parseRow(
  { rowNumber, cells }: TableRow,
  columns: FileColumn[],
  headerLength: number,
): ParsedRow {
  if (cells.length > headerLength) {
    const message = `has ${cells.length} cells and the header has ${headerLength}; quote the value that contains the delimiter`;

    return { rowNumber, values: {}, errors: [{ rowNumber, message }] };
  }

  const row: ParsedRow = { rowNumber, values: {}, errors: [] };
  for (const column of columns) {
    try {
      row.values[column.field] = parseCell(column, cells[column.index]);
    } catch (error) {
      if (!(error instanceof CellError)) {
        throw error;
      }

      row.errors.push({ rowNumber, column, message: error.message });
    }
  }

  return row;
}
