import { normalizeText } from './cells/cell.js';
import type { FileColumn } from './header.js';
import type { Table, TableRow } from './tables/table.js';

export const MAX_REPORTED_ERROR_COUNT = 100;
const MAX_REPORTED_VALUE_LENGTH = 80;

export interface RowError {
  rowNumber: number;
  /** Absent when the error concerns the whole row. */
  column?: FileColumn;
  message: string;
}

/** The first errors by row number, and how many there are in all. */
export interface ErrorList {
  errors: RowError[];
  totalCount: number;
}

export function mergeErrorLists(lists: ErrorList[]): ErrorList {
  return {
    errors: lists
      .flatMap((list) => list.errors)
      .toSorted((left, right) => left.rowNumber - right.rowNumber)
      .slice(0, MAX_REPORTED_ERROR_COUNT),
    totalCount: lists.reduce((sum, list) => sum + list.totalCount, 0),
  };
}

function formatError({ rowNumber, column, message }: RowError, row: TableRow): string {
  if (!column) {
    return `Row ${rowNumber}: ${message}`;
  }

  const value = normalizeText(row.cells[column.index] ?? '').slice(0, MAX_REPORTED_VALUE_LENGTH);

  return `Row ${rowNumber}, column ${column.header}: "${value}" ${message}`;
}

/** Reads the table again to quote each value as it was typed, which staging does not keep. */
export async function formatErrorList(
  { errors, totalCount }: ErrorList,
  table: Table,
): Promise<string> {
  const lines: string[] = [];

  for await (const row of table.readRows()) {
    const rowErrors = errors.filter((error) => error.rowNumber === row.rowNumber);
    lines.push(...rowErrors.map((error) => formatError(error, row)));

    if (lines.length === errors.length) {
      break;
    }
  }

  if (totalCount > errors.length) {
    lines.push(`... and ${totalCount - errors.length} more`);
  }

  const heading = `Nothing was imported: ${totalCount} ${totalCount === 1 ? 'error' : 'errors'}`;

  return [heading, ...lines].join('\n');
}
