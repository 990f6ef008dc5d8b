export const MAX_AMOUNT_CENTS = 99_999_999_999;

export type AmountError = 'required' | 'invalid' | 'ambiguous' | 'too_large';

export type ParsedAmount = { cents: number; error: null } | { cents: null; error: AmountError };

// "1500", "1,500.5" and ".50": a decimal point, with optional commas between groups of three.
const DECIMAL_POINT_PATTERN = /^(\d*|[1-9]\d{0,2}(?:,\d{3})+)(?:\.(\d{0,2}))?$/;
// "1500,50", from a keypad that has a comma instead of a point.
const DECIMAL_COMMA_PATTERN = /^(\d*),(\d{0,2})$/;
// "1.500" and "1.500,50": the point is either a decimal or a thousands separator.
const AMBIGUOUS_PATTERN = /^\d{1,3}(?:\.\d{3})+(?:,\d*)?$/;

/** Formats centavos as `$1,234.50`, in every language. */
export function formatMoney(cents: number): string {
  const digits = String(Math.abs(cents)).padStart(3, '0');
  const pesos = digits.slice(0, -2).replace(/\B(?=(\d{3})+$)/g, ',');
  const sign = cents < 0 ? '−' : '';

  return `${sign}$${pesos}.${digits.slice(-2)}`;
}

/** Converts an amount that a user typed to centavos. */
export function parseAmount(text: string): ParsedAmount {
  const numberText = text.trim().replace(/^\$\s*/, '');

  if (numberText === '') {
    return { cents: null, error: 'required' };
  }

  if (AMBIGUOUS_PATTERN.test(numberText)) {
    return { cents: null, error: 'ambiguous' };
  }

  const match = DECIMAL_POINT_PATTERN.exec(numberText) ?? DECIMAL_COMMA_PATTERN.exec(numberText);

  if (match === null || !/\d/.test(numberText)) {
    return { cents: null, error: 'invalid' };
  }

  const [, pesos = '', centavos = ''] = match;
  const cents = Number(pesos.replaceAll(',', '') + centavos.padEnd(2, '0'));

  return cents > MAX_AMOUNT_CENTS ? { cents: null, error: 'too_large' } : { cents, error: null };
}
