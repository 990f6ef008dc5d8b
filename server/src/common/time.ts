export const MINUTE_MS = 60_000;
const DAY_MS = 86_400_000;

/** The clock that the sender of an ISO 8601 instant saw. */
interface LocalTime {
  /** YYYY-MM-DD */
  date: string;
  /** HH:mm */
  timeOfDay: string;
  utcOffsetMinutes: number;
}

export function getLocalTime(instant: string): LocalTime {
  const sameClockInUtc = instant.replace(/[+-]\d\d:\d\d$/, 'Z');

  return {
    date: instant.slice(0, 10),
    timeOfDay: instant.slice(11, 16),
    utcOffsetMinutes: (Date.parse(sameClockInUtc) - Date.parse(instant)) / MINUTE_MS,
  };
}

/** PostgreSQL rejects offsets beyond 15:59, which ISO 8601 allows, so instants reach it in UTC. */
export function convertToUtc(instant: string): string {
  return new Date(instant).toISOString();
}

export function countDaysBetween(startDate: string, endDate: string): number {
  return (Date.parse(endDate) - Date.parse(startDate)) / DAY_MS;
}
