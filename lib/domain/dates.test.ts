import { addDays, addMonths, formatInstantWithOffset, getDaysBetween, getLocalDate } from './dates';

describe('getLocalDate', () => {
  it.each([
    ['23:30 in Tijuana', '2027-01-09T07:30:00Z', 'America/Tijuana', '2027-01-08'],
    ['00:30 in Cancún', '2027-01-09T05:30:00Z', 'America/Cancun', '2027-01-09'],
    ['23:30 in Mexico City in July', '2027-07-09T05:30:00Z', 'America/Mexico_City', '2027-07-08'],
  ])('returns the local date at %s', (_description, instant, timeZone, expected) => {
    expect(getLocalDate(instant, timeZone)).toBe(expected);
  });
});

describe('formatInstantWithOffset', () => {
  it('writes the UTC offset of the zone', () => {
    const instant = formatInstantWithOffset('2027-01-09T07:30:00Z', 'America/Tijuana');

    expect(instant).toBe('2027-01-08T23:30:00.000-08:00');
  });
});

describe('addDays', () => {
  it('crosses the end of a year', () => {
    expect(addDays('2026-12-20', 30)).toBe('2027-01-19');
  });
});

describe('addMonths', () => {
  it('uses the last day of a shorter month', () => {
    expect(addMonths('2027-01-31', 1)).toBe('2027-02-28');
  });
});

describe('getDaysBetween', () => {
  it.each([
    ['2027-01-08', '2027-02-07', 30],
    ['2027-01-08', '2027-01-07', -1],
  ])('counts from %s to %s as %i', (startDate, endDate, expected) => {
    expect(getDaysBetween(startDate, endDate)).toBe(expected);
  });
});
