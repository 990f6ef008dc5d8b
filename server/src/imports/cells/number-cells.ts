import { CellError, normalizeText, type Cell, type CellType } from './cell.js';

const THOUSANDS_COMMA = /,(?=\d{3}\b)/g;
const THOUSANDS_POINT = /\.\d{3}$/;
const DECIMAL = /^[-+]?\d+(?:[.,]\d+)?(?:e[-+]?\d+)?$/i;

/** Gives the notations of a negative number, `−5`, `(5)` and `5-`, a leading hyphen. */
export function normalizeSign(text: string): string {
  return text.replace(/[−–]/, '-').replace(/^\((.+)\)$|^(.+)-$/, '-$1$2');
}

function parseDecimal(cell: Cell): number {
  const text = normalizeSign(normalizeText(cell));
  if (!DECIMAL.test(text)) {
    throw new CellError('is not a number');
  }

  return Number(text.replace(',', '.'));
}

function parseInteger(cell: Cell): number {
  const text = normalizeText(cell);
  const value = parseDecimal(text.replace(THOUSANDS_COMMA, ''));
  if (!Number.isInteger(value) || THOUSANDS_POINT.test(text)) {
    throw new CellError('is not a whole number');
  }

  return value;
}

function requireRange(value: number, min: number, max: number): number {
  if (value < min || value > max) {
    throw new CellError(`must be between ${min} and ${max}`);
  }

  return value;
}

function parsePercent(cell: Cell): number {
  const text = normalizeText(cell);
  const percent = requireRange(parseDecimal(text.replace(/%$/, '')), 0, 100);

  if (!text.endsWith('%') && percent > 0 && percent < 1) {
    throw new CellError('could be a fraction or a percentage; write it with %, as in 40%');
  }

  if (Number(percent.toFixed(2)) !== percent) {
    throw new CellError('has more than 2 decimals');
  }

  return percent;
}

export function createIntegerType(min: number, max: number): CellType {
  return { sqlType: 'integer', parse: (cell) => requireRange(parseInteger(cell), min, max) };
}

export const PERCENT: CellType = { sqlType: 'double precision', parse: parsePercent };

export const LATITUDE: CellType = {
  sqlType: 'double precision',
  parse: (cell) => requireRange(parseDecimal(cell), -90, 90),
};

export const LONGITUDE: CellType = {
  sqlType: 'double precision',
  parse: (cell) => requireRange(parseDecimal(cell), -180, 180),
};
