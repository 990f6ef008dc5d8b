import { dateSchema } from '../../common/field.schemas.js';
import { CellError, normalizeText, type Cell, type CellType } from './cell.js';

const MIN_YEAR = 1950;
const MAX_YEAR = 2099;

const MONTH_NAMES = [
  ['ene', 'enero', 'jan', 'january'],
  ['feb', 'febrero', 'february'],
  ['mar', 'marzo', 'march'],
  ['abr', 'abril', 'apr', 'april'],
  ['may', 'mayo'],
  ['jun', 'junio', 'june'],
  ['jul', 'julio', 'july'],
  ['ago', 'agosto', 'aug', 'august'],
  ['sep', 'sept', 'septiembre', 'september'],
  ['oct', 'octubre', 'october'],
  ['nov', 'noviembre', 'november'],
  ['dic', 'diciembre', 'dec', 'december'],
];

const TIME_OF_DAY = /[ t]\d{1,2}:\d{2}(?::\d{2}(?:\.\d+)?)?(?: ?[ap]\.? ?m\.?)?$/;
const YEAR_FIRST = /^(?<year>\d{4})[-/.](?<month>\d{1,2})[-/.](?<day>\d{1,2})$/;
const COMPACT = /^(?<year>\d{4})(?<month>\d{2})(?<day>\d{2})$/;
const DAY_FIRST = /^(?<day>\d{1,2})[-/. ](?<month>\d{1,2}|[a-z]+)\.?[-/. ](?<year>\d{4}|\d{2})$/;

function parseYear(text: string): number {
  if (text.length === 4) {
    return Number(text);
  }

  const year = 1900 + Number(text);

  return year < MIN_YEAR ? year + 100 : year;
}

/** Returns 0 for an unknown month name. */
function parseMonth(text: string): number {
  return Number(text) || MONTH_NAMES.findIndex((names) => names.includes(text)) + 1;
}

function parseDate(cell: Cell): string {
  const text = normalizeText(cell)
    .toLowerCase()
    .replace(TIME_OF_DAY, '')
    .replace(/ del? /g, ' ');
  const parts = (YEAR_FIRST.exec(text) ?? DAY_FIRST.exec(text) ?? COMPACT.exec(text))?.groups;
  if (!parts?.year || !parts.month || !parts.day) {
    throw new CellError('is not a date; write it as 2026-03-05 or 05/03/2026');
  }

  const year = parseYear(parts.year);
  if (year < MIN_YEAR || year > MAX_YEAR) {
    throw new CellError(`must have a year between ${MIN_YEAR} and ${MAX_YEAR}`);
  }

  const month = String(parseMonth(parts.month));
  const isoDate = `${year}-${month.padStart(2, '0')}-${parts.day.padStart(2, '0')}`;
  if (!dateSchema.safeParse(isoDate).success) {
    throw new CellError('is an impossible date; the order is day/month/year or year-month-day');
  }

  return isoDate;
}

export const DATE: CellType = { sqlType: 'date', parse: parseDate };
