import { centsSchema } from '../../common/field.schemas.js';
import { CellError, normalizeText, type Cell, type CellType } from './cell.js';
import { normalizeSign } from './number-cells.js';
import { multiplyByHundred } from './spreadsheet-numbers.js';

const CURRENCY_PREFIX = /^([-−(]?) ?(?:MXN ?\$?|MX\$|\$) ?/i;
const CURRENCY_SUFFIX = / ?(?:MXN|M\.? ?N\.?|pesos|\$)$/i;
const ACCOUNTING_ZERO = '-';

// 1.500 is one and a half pesos with a decimal point, and 1,500 pesos with a decimal comma.
const AMBIGUOUS_AMOUNT = /^-?[1-9]\d{0,2}\.\d{3}$/;
const DECIMAL_POINT_AMOUNT = /^(-?)(\d+|[1-9]\d{0,2}(?:[, ]\d{3})+|(?=\.))(?:\.(\d{1,2})0*)?$/;
const DECIMAL_COMMA_AMOUNT = /^(-?)(\d+|[1-9]\d{0,2}(?:[. ]\d{3})+)(?:,(\d{1,2}))?$/;
const SCIENTIFIC_AMOUNT = /^-?\d(?:\.(\d+))?e([-+]?\d+)$/i;

/** A formula can leave fractions of a centavo. They round as the spreadsheet displays them. */
function roundToCentavos(pesos: number): number {
  return Math.sign(pesos) * Math.round(multiplyByHundred(Math.abs(pesos)));
}

function parsePesoText(cell: string): number {
  const bareText = normalizeText(cell).replace(CURRENCY_PREFIX, '$1').replace(CURRENCY_SUFFIX, '');
  const text = normalizeSign(bareText);
  if (text === ACCOUNTING_ZERO) {
    return 0;
  }

  if (AMBIGUOUS_AMOUNT.test(text)) {
    throw new CellError('is ambiguous; write it with 2 decimals, as in 1500.00');
  }

  const [, decimals = '', exponent] = SCIENTIFIC_AMOUNT.exec(text) ?? [];
  if (exponent !== undefined) {
    const hasCentavos = decimals.length - Number(exponent) >= 2;
    if (!hasCentavos) {
      throw new CellError('may have been rounded; write it with 2 decimals');
    }

    return roundToCentavos(Number(text));
  }

  const match = DECIMAL_POINT_AMOUNT.exec(text) ?? DECIMAL_COMMA_AMOUNT.exec(text);
  if (!match) {
    throw new CellError('is not an amount in pesos with at most 2 decimals');
  }

  const [, sign = '', pesos = '', centavos = ''] = match;

  return Number(sign + pesos.replace(/\D/g, '') + centavos.padEnd(2, '0'));
}

function parsePesos(cell: Cell): number {
  return typeof cell === 'string' ? parsePesoText(cell) : roundToCentavos(cell);
}

function parseCentavos(cell: Cell): number {
  const text = normalizeText(cell);
  if (!/^-?\d+$/.test(text)) {
    throw new CellError('is not whole centavos; for pesos, remove "Cents" from the column name');
  }

  return Number(text);
}

function createAmountType({ allowsNegative }: { allowsNegative: boolean }): CellType {
  function requireAmountRange(cents: number): number {
    if (cents < 0 && !allowsNegative) {
      throw new CellError('must not be negative');
    }

    if (!centsSchema.safeParse(Math.abs(cents)).success) {
      throw new CellError('is above $999,999,999.99');
    }

    return cents;
  }

  return {
    sqlType: 'bigint',
    parse: (cell) => requireAmountRange(parsePesos(cell)),
    parseCentavos: (cell) => requireAmountRange(parseCentavos(cell)),
  };
}

export const AMOUNT = createAmountType({ allowsNegative: false });

export const SIGNED_AMOUNT = createAmountType({ allowsNegative: true });
