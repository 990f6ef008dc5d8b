import { formatMoney, parseAmount } from './money';

describe('formatMoney', () => {
  it.each([
    [0, '$0.00'],
    [5, '$0.05'],
    [123_450, '$1,234.50'],
    [-150_000, '−$1,500.00'],
    [99_999_999_999, '$999,999,999.99'],
  ])('formats %i centavos as %s', (cents, expected) => {
    expect(formatMoney(cents)).toBe(expected);
  });
});

describe('parseAmount', () => {
  it.each([
    ['1500', 150_000],
    ['1,500', 150_000],
    ['1,500.5', 150_050],
    ['$ 1,500.50', 150_050],
    [' 1500,50 ', 150_050],
    ['1500.', 150_000],
    ['.5', 50],
    ['19.99', 1999],
    ['$999,999,999.99', 99_999_999_999],
  ])('reads "%s" as %i centavos', (text, cents) => {
    expect(parseAmount(text)).toEqual({ cents, error: null });
  });

  it.each([
    ['', 'required'],
    ['$', 'required'],
    ['1.500', 'ambiguous'],
    ['1.500,50', 'ambiguous'],
    ['.', 'invalid'],
    ['-100', 'invalid'],
    ['1,50,000', 'invalid'],
    ['1500.505', 'invalid'],
    ['0,500', 'invalid'],
    ['1e3', 'invalid'],
    ['1000000000', 'too_large'],
  ])('rejects "%s" as %s', (text, error) => {
    expect(parseAmount(text)).toEqual({ cents: null, error });
  });
});
