import { type SQL, sql, type SQLWrapper } from 'drizzle-orm';

/** The instant at which `date` ends in the IANA zone `timeZone`: a route's default closesAt. */
export function buildClosingTime(date: string | SQLWrapper, timeZone: string | SQLWrapper): SQL {
  return sql`timezone(${timeZone}::text, (${date}::date + 1)::timestamp)`;
}
