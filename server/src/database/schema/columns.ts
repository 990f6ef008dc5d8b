import { type SQL, sql } from 'drizzle-orm';
import { type AnyPgColumn, bigint, customType, doublePrecision } from 'drizzle-orm/pg-core';

export const NOW = sql`now()`;

/** A timestamptz column that is read and written as an ISO 8601 string, like the API's instants. */
export const instant = customType<{ data: string; driverData: string }>({
  dataType: () => 'timestamp (3) with time zone',
  fromDriver: (value) => new Date(value).toISOString(),
});

export const cents = () => bigint({ mode: 'number' });

export const capturedLocationColumns = {
  capturedLat: doublePrecision(),
  capturedLng: doublePrecision(),
  capturedAccuracyM: doublePrecision(),
  capturedAt: instant(),
};

/** The condition that a latitude and a longitude are both absent or both in range. */
export function areValidCoordinates(lat: AnyPgColumn, lng: AnyPgColumn): SQL {
  return sql`(${lat} is null) = (${lng} is null) and abs(${lat}) <= 90 and abs(${lng}) <= 180`;
}
