import type { Cell } from '../cells/cell.js';

const MAX_FILE_SIZE_MB = 200;
const BYTES_PER_MB = 1024 * 1024;

/** The header is looked for within this many rows of the top. */
export const HEADER_SEARCH_ROW_COUNT = 50;

export interface TableRow {
  /** As a spreadsheet numbers it: from 1, counting title rows and empty rows. */
  rowNumber: number;
  cells: Cell[];
}

export interface Table {
  header: Cell[];
  /** Reads the rows below the header. Each call starts from the first. */
  readRows: () => AsyncIterable<TableRow> | Iterable<TableRow>;
}

/** Returns how many of the expected column names a row holds. */
export type HeaderScorer = (cells: Cell[]) => number;

/** Returns the first of the rows that hold the most column names, if any row holds one. */
export function findHeaderRow<Row extends TableRow>(rows: Row[], scoreHeader: HeaderScorer) {
  const scores = rows.map((row) => scoreHeader(row.cells));

  return rows[scores.indexOf(Math.max(1, ...scores))];
}

export function assertSizeWithinLimit(subject: string, byteCount: number): void {
  if (byteCount > MAX_FILE_SIZE_MB * BYTES_PER_MB) {
    const sizeMb = Math.ceil(byteCount / BYTES_PER_MB);

    throw new Error(`${subject} is ${sizeMb} MB; the limit is ${MAX_FILE_SIZE_MB} MB`);
  }
}
