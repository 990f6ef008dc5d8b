const PLACEHOLDER = /^(?:-|null|n\/[ad]|s\/d)$/i;

/** The text of a CSV field or workbook cell, or the value of a numeric workbook cell. */
export type Cell = string | number;

export type CellValue = string | number | boolean | null;

/** How the cells of a column are parsed, and the PostgreSQL type of the result. */
export interface CellType {
  sqlType: string;
  parse: (cell: Cell) => CellValue;
  /** Replaces `parse` under a header that states the unit, such as `balanceCents`. */
  parseCentavos?: (cell: Cell) => number;
}

/** A cell that cannot be parsed. The caller adds the row, the column and the value. */
export class CellError extends Error {}

/** Whether the cell holds what reports write for no value, such as `N/A`. */
export function isPlaceholder(cell: Cell): boolean {
  return PLACEHOLDER.test(String(cell));
}

/** Composes accents, and turns each run of whitespace and control characters into one space. */
export function normalizeText(cell: Cell): string {
  return String(cell)
    .normalize('NFC')
    .replace(/[\s\p{Cc}\u200B]+/gu, ' ')
    .trim();
}

/** Reduces a header or keyword to a comparable form: `Número de crédito` gives `numerocredito`. */
export function normalizeKeyword(cell: Cell): string {
  return String(cell)
    .normalize('NFKD')
    .replace(/\p{M}/gu, '')
    .replace(/([a-z])([A-Z])/g, '$1 $2')
    .toLowerCase()
    .split(/[^a-z0-9]+/)
    .filter((word) => word !== 'de' && word !== 'del')
    .join('');
}
