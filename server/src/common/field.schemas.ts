import { z } from 'zod';

export const MAX_TERM_MONTHS = 600;

const MAX_AMOUNT_CENTS = 99_999_999_999;
const MAX_KEY_LENGTH = 200;
const REPLACEMENT_CHARACTER = '\uFFFD';

export const uuidSchema = z.uuid().toLowerCase();

// PostgreSQL has no year 0.
export const dateSchema = z.iso.date().refine((date) => date >= '0001', 'Invalid year');

// The range admits any phone clock, including one that was reset to the Unix epoch.
export const instantSchema = z.iso
  .datetime({ offset: true })
  .refine((instant) => instant >= '1969' && instant < '9999', 'Year must be from 1969 to 9998');

export const centsSchema = z.int().min(0).max(MAX_AMOUNT_CENTS);
export const countSchema = z.int32().min(0);

export const latitudeSchema = z.number().min(-90).max(90);
export const longitudeSchema = z.number().min(-180).max(180);
export const metresSchema = z.number().min(0);

/** Free text. PostgreSQL cannot store NUL or a lone surrogate, so each becomes U+FFFD. */
export function createTextSchema(maxLength: number) {
  return z
    .string()
    .trim()
    .max(maxLength)
    .overwrite((text) => text.toWellFormed().replaceAll('\0', REPLACEMENT_CHARACTER));
}

/** A credit number or a product key. */
export const keySchema = createTextSchema(MAX_KEY_LENGTH).min(1);

/** A request field that may be omitted or null. Both are parsed as null. */
export function makeOptional<Schema extends z.ZodType>(schema: Schema) {
  return schema.nullish().transform((value) => value ?? null);
}

export const coordinatePairCheck = z.refine<{ lat: number | null; lng: number | null }>(
  ({ lat, lng }) => (lat === null) === (lng === null),
  'lat and lng must be given together',
);

export const dateQuerySchema = z.object({ date: dateSchema });

export type DateQuery = z.output<typeof dateQuerySchema>;
