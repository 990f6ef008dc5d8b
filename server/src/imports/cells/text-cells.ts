import {
  CellError,
  isPlaceholder,
  normalizeKeyword,
  normalizeText,
  type Cell,
  type CellType,
} from './cell.js';
import { MAX_EXACT_SPREADSHEET_INTEGER } from './spreadsheet-numbers.js';

const MAX_KEY_LENGTH = 64;
const MAX_TEXT_LENGTH = 500;
const VISIBLE_PHONE_DIGIT_COUNT = 4;

const SCIENTIFIC_NOTATION = /^\d(?:[.,]\d+e\+?|e\+)\d+$/i;
const SPREADSHEET_ERROR = /^#(?:N\/[AD]|[¡¿]?[A-Z/0]+[!?])$/;

// Systems write ="0010452" or '0010452 to keep Excel from dropping the zeros.
const TEXT_MARKER = /^="(.+)"$|^'(.+?)'?$/;

// An extension, a second number, or the decimals of a number exported as a float.
const PHONE_SUFFIX = /(?:ext|[/;]).*$|(?<=^\d+)\.00?$/i;

function parseText(cell: Cell, maxLength: number): string {
  const text = normalizeText(cell);

  if (SPREADSHEET_ERROR.test(text)) {
    throw new CellError('is a spreadsheet error');
  }

  if (text.length > maxLength) {
    throw new CellError(`is longer than ${maxLength} characters`);
  }

  return text;
}

function assertDigitsIntact(cell: Cell): void {
  const isRounded = typeof cell === 'number' && cell > MAX_EXACT_SPREADSHEET_INTEGER;

  if (isRounded || SCIENTIFIC_NOTATION.test(normalizeText(cell))) {
    throw new CellError('was rounded by a spreadsheet; export the column as text');
  }
}

function parseKey(cell: Cell): string {
  assertDigitsIntact(cell);
  if (isPlaceholder(cell)) {
    throw new CellError('is a placeholder for no value');
  }

  return parseText(cell, MAX_KEY_LENGTH).replace(TEXT_MARKER, '$1$2');
}

function maskPhone(cell: Cell): string | null {
  assertDigitsIntact(cell);

  const firstNumber = parseText(cell, MAX_TEXT_LENGTH).replace(PHONE_SUFFIX, '');
  const digits = firstNumber.replace(/\D/g, '');
  if (digits.length < VISIBLE_PHONE_DIGIT_COUNT) {
    return null;
  }

  return `•• •••• ${digits.slice(-VISIBLE_PHONE_DIGIT_COUNT)}`;
}

/** Accepts the keys of `valuesByLabel`, whatever their case and accents. */
export function createChoiceType(
  sqlType: string,
  valuesByLabel: Record<string, string | boolean>,
): CellType {
  const valuesByKeyword = new Map(
    Object.entries(valuesByLabel).map(([label, value]) => [normalizeKeyword(label), value]),
  );

  function parseChoice(cell: Cell) {
    const value = valuesByKeyword.get(normalizeKeyword(cell));
    if (value === undefined) {
      throw new CellError(`must be one of: ${Object.keys(valuesByLabel).join(', ')}`);
    }

    return value;
  }

  return { sqlType, parse: parseChoice };
}

export const TEXT: CellType = {
  sqlType: 'text',
  parse: (cell) => parseText(cell, MAX_TEXT_LENGTH),
};

/** A credit number or a product key. */
export const KEY: CellType = { sqlType: 'text', parse: parseKey };

export const EMAIL: CellType = {
  sqlType: 'text',
  parse: (cell) => parseText(cell, MAX_TEXT_LENGTH).toLowerCase(),
};

export const MASKED_PHONE: CellType = { sqlType: 'text', parse: maskPhone };

export const BOOLEAN = createChoiceType('boolean', {
  sí: true,
  no: false,
  yes: true,
  verdadero: true,
  falso: false,
  true: true,
  false: false,
  1: true,
  0: false,
});
