// The zone rules are bundled because older Android phones still apply the daylight saving time that
// Mexico abolished in 2022.
import moment from 'moment-timezone/builds/moment-timezone-with-data-10-year-range';

export const CALENDAR_DATE_FORMAT = 'YYYY-MM-DD';

/** An ISO 8601 date-time, or milliseconds since the epoch. */
type Instant = string | number;

export function getLocalDate(instant: Instant, timeZone: string): string {
  return moment.tz(instant, timeZone).format(CALENDAR_DATE_FORMAT);
}

/** Returns the 24-hour `HH:mm` time of `instant` in `timeZone`. */
export function getLocalTime(instant: Instant, timeZone: string): string {
  return moment.tz(instant, timeZone).format('HH:mm');
}

/** Returns `instant` as an ISO 8601 date-time with the UTC offset of `timeZone`. */
export function formatInstantWithOffset(instant: Instant, timeZone: string): string {
  return moment.tz(instant, timeZone).toISOString(true);
}

export function addDays(date: string, dayCount: number): string {
  return moment(date, CALENDAR_DATE_FORMAT).add(dayCount, 'days').format(CALENDAR_DATE_FORMAT);
}

/** A day that the target month lacks becomes that month's last day. */
export function addMonths(date: string, monthCount: number): string {
  return moment(date, CALENDAR_DATE_FORMAT).add(monthCount, 'months').format(CALENDAR_DATE_FORMAT);
}

/** The result is negative when `endDate` is earlier than `startDate`. */
export function getDaysBetween(startDate: string, endDate: string): number {
  return moment.utc(endDate).diff(moment.utc(startDate), 'days');
}

/** Returns the UTC instant at which `date` starts in `timeZone`. */
export function getStartOfDate(date: string, timeZone: string): string {
  return moment.tz(date, CALENDAR_DATE_FORMAT, timeZone).toISOString();
}
