// A spreadsheet keeps this many significant digits and replaces the rest with zeros.
const SIGNIFICANT_DIGIT_COUNT = 15;

export const MAX_EXACT_SPREADSHEET_INTEGER = 10 ** SIGNIFICANT_DIGIT_COUNT - 1;

/** Drops the floating-point error as a spreadsheet does: 1.005 gives 100.5, not 100.4999… */
export function multiplyByHundred(value: number): number {
  return Number((value * 100).toPrecision(SIGNIFICANT_DIGIT_COUNT));
}
