import { describe, expect, it } from 'vitest';
import { AMOUNT, SIGNED_AMOUNT } from '../../src/imports/cells/amount-cells.js';
import { DATE } from '../../src/imports/cells/date-cells.js';
import { createIntegerType, LONGITUDE, PERCENT } from '../../src/imports/cells/number-cells.js';
import { BOOLEAN, KEY, MASKED_PHONE, TEXT } from '../../src/imports/cells/text-cells.js';

describe('amounts', () => {
  it.each([
    ['12345.60', 1_234_560],
    ['$12,345.60', 1_234_560],
    ['$ 12,345.60 MXN', 1_234_560],
    ['12345.6 M.N.', 1_234_560],
    ['12345.6000', 1_234_560],
    ['12345,60', 1_234_560],
    ['12.345,60', 1_234_560],
    ['12\u00A0345,6', 1_234_560],
    ['1.234560E+04', 1_234_560],
    ['1,500', 150_000],
    ['.50', 50],
    ['$ -', 0],
    ['$999,999,999.99', 99_999_999_999],
  ])('reads "%s" as %i centavos', (text, expected) => {
    expect(AMOUNT.parse(text)).toBe(expected);
  });

  it.each([
    [0.1 + 0.2, 30],
    [1.005, 101],
    [937.4999999, 93_750],
  ])('rounds the workbook number %d to %i centavos', (value, expected) => {
    expect(AMOUNT.parse(value)).toBe(expected);
  });

  it.each([
    ['1.500', 'is ambiguous'],
    ['1234.567', 'is not an amount'],
    ['1234,567', 'is not an amount'],
    ['1,23,456.00', 'is not an amount'],
    ['2.44E+07', 'may have been rounded'],
    ['100 USD', 'is not an amount'],
    ['$100 $200', 'is not an amount'],
    ['$', 'is not an amount'],
    ['-5.00', 'must not be negative'],
    ['1,000,000,000.00', 'is above $999,999,999.99'],
  ])('refuses "%s", which %s', (text, message) => {
    expect(() => AMOUNT.parse(text)).toThrow(message);
  });

  it.each(['-350.00', '-$350.00', '−350', '($350.00)', '350.00-'])(
    'reads the running balance "%s" as negative',
    (text) => {
      expect(SIGNED_AMOUNT.parse(text)).toBe(-35_000);
    },
  );
});

describe('dates', () => {
  it.each([
    ['2026-03-05', '2026-03-05'],
    ['2026/03/05', '2026-03-05'],
    ['20260305', '2026-03-05'],
    ['05/03/2026', '2026-03-05'],
    ['5.3.26', '2026-03-05'],
    ['05/03/98', '1998-03-05'],
    ['05-ago-26', '2026-08-05'],
    ['05-AGO.-2026', '2026-08-05'],
    ['5 de agosto de 2026', '2026-08-05'],
    ['2026-03-05 00:00:00.000', '2026-03-05'],
    ['05/03/2026 12:00:00 a. m.', '2026-03-05'],
    ['29/02/2024', '2024-02-29'],
  ])('reads "%s" as %s', (text, expected) => {
    expect(DATE.parse(text)).toBe(expected);
  });

  it.each([
    ['31/04/2026', 'is an impossible date'],
    ['29/02/2026', 'is an impossible date'],
    ['03/14/2026', 'is an impossible date'],
    ['05-xyz-26', 'is an impossible date'],
    ['46086', 'is not a date'],
    ['1900-01-01', 'must have a year between 1950 and 2099'],
  ])('refuses "%s", which %s', (text, message) => {
    expect(() => DATE.parse(text)).toThrow(message);
  });
});

describe('numbers', () => {
  it.each([
    ['124', 124],
    ['124.0', 124],
    ['1.24E+02', 124],
    ['1,240', 1240],
  ])('reads the whole number "%s" as %i', (text, expected) => {
    expect(createIntegerType(0, 9999).parse(text)).toBe(expected);
  });

  it.each(['12.5', '12,5', '1.000'])('refuses "%s" as a whole number', (text) => {
    expect(() => createIntegerType(0, 9999).parse(text)).toThrow('is not a whole number');
  });

  it.each(['-99.15', '-99,15', '−99.15', '(99.15)'])('reads the longitude "%s"', (text) => {
    expect(LONGITUDE.parse(text)).toBe(-99.15);
  });

  it.each([
    ['40', 40],
    ['40%', 40],
    ['12,5 %', 12.5],
    ['0.5%', 0.5],
  ])('reads the percentage "%s" as %d', (text, expected) => {
    expect(PERCENT.parse(text)).toBe(expected);
  });

  it.each([
    ['0.4', 'could be a fraction or a percentage'],
    ['101', 'must be between 0 and 100'],
    ['33.333', 'has more than 2 decimals'],
  ])('refuses the percentage "%s", which %s', (text, message) => {
    expect(() => PERCENT.parse(text)).toThrow(message);
  });
});

describe('text', () => {
  it.each([
    ['separate accents', 'Ine\u0301s Ri\u0301os'],
    ['a no-break space', 'Inés\u00A0Ríos'],
    ['a line break', 'Inés\r\nRíos'],
    ['NUL padding', 'Inés Ríos\0\0'],
  ])('normalizes %s', (_description, text) => {
    expect(TEXT.parse(text)).toBe('Inés Ríos');
  });

  it.each(['#N/A', '#N/D', '#¡REF!', '#DIV/0!'])('refuses the spreadsheet error %s', (text) => {
    expect(() => TEXT.parse(text)).toThrow('is a spreadsheet error');
  });

  it('refuses more than 500 characters', () => {
    expect(() => TEXT.parse('a'.repeat(501))).toThrow('is longer than 500 characters');
  });

  it.each(['0010452', '4152313412345678', '12E4567'])('keeps the credit number %s', (text) => {
    expect(KEY.parse(text)).toBe(text);
  });

  it.each(['4.15E+15', '4,15E+15', '4E+15', 4_152_313_412_345_670])(
    'refuses the rounded credit number %s',
    (cell) => {
      expect(() => KEY.parse(cell)).toThrow('was rounded by a spreadsheet');
    },
  );

  it.each([
    ['5500000452', '•• •••• 0452'],
    ['+52 (55) 0000-0452', '•• •••• 0452'],
    ['55 0000 0452 ext. 12', '•• •••• 0452'],
    ['5500000452.0', '•• •••• 0452'],
    ['55.00.00.45.00', '•• •••• 4500'],
    ['sin teléfono', null],
  ])('masks the phone "%s" as %s', (text, expected) => {
    expect(MASKED_PHONE.parse(text)).toBe(expected);
  });

  it.each([
    ['SI', true],
    ['Sí', true],
    ['VERDADERO', true],
    ['no', false],
    ['0', false],
  ])('reads "%s" as %s', (text, expected) => {
    expect(BOOLEAN.parse(text)).toBe(expected);
  });
});
