import moment from 'moment';

import { en } from './en';
import { es } from './es';
import { translators } from './translator';

const TIME_ZONE = 'America/Mexico_City';

/** Replaces each message with the sorted names of its placeholders. */
function listPlaceholders(messages: object) {
  return JSON.parse(JSON.stringify(messages), (_key, value) =>
    typeof value === 'string' ? [...new Set(value.match(/%\{\w+\}/g))].sort() : value,
  );
}

it('uses the same placeholders in both languages', () => {
  expect(listPlaceholders(en)).toEqual(listPlaceholders(es));
});

it("leaves moment's default locale unchanged", () => {
  expect(moment.locale()).toBe('en');
});

describe('formatDate', () => {
  it.each([
    ['es', 'full', '15 ene 2027'],
    ['es', 'weekdayShort', 'vie 15 ene'],
    ['es', 'weekdayLong', 'viernes 15 de enero'],
    ['en', 'full', 'Jan 15, 2027'],
    ['en', 'weekdayLong', 'Friday, January 15'],
  ] as const)('formats the %s %s style as "%s"', (language, style, expected) => {
    expect(translators[language].formatDate('2027-01-15', style)).toBe(expected);
  });
});

describe('formatDateTime', () => {
  beforeEach(() => jest.useFakeTimers({ now: Date.parse('2027-01-08T23:00:00-06:00') }));
  afterEach(() => jest.useRealTimers());

  it.each([
    ['2027-01-09T01:20:00Z', 'Hoy, 19:20'],
    ['2027-01-08T01:20:00Z', 'Ayer, 19:20'],
    ['2026-12-22T23:05:00Z', '22 dic 2026, 17:05'],
  ])('formats %s in the given zone as "%s"', (instant, expected) => {
    expect(translators.es.formatDateTime(instant, TIME_ZONE)).toBe(expected);
  });
});
