import { InvalidArgumentError } from 'commander';
import { z } from 'zod';
import { emailSchema } from '../auth/credentials.schemas.js';
import { dateSchema } from '../common/field.schemas.js';

const MAX_NAME_LENGTH = 120;

function createOptionParser<Value>(schema: z.ZodType<Value>, expectation: string) {
  return (text: string): Value => {
    const result = schema.safeParse(text);
    if (!result.success) {
      throw new InvalidArgumentError(`Expected ${expectation}.`);
    }

    return result.data;
  };
}

export const parseEmail = createOptionParser(emailSchema, 'an email address');

export const parseDate = createOptionParser(dateSchema, 'a date as YYYY-MM-DD');

export const parseName = createOptionParser(
  z.string().trim().min(1).max(MAX_NAME_LENGTH),
  `1 to ${MAX_NAME_LENGTH} characters`,
);

// Only canonical names: PostgreSQL and the phone disagree on abbreviations and offsets.
export const parseTimeZone = createOptionParser(
  z.enum([...Intl.supportedValuesOf('timeZone'), 'UTC']),
  'an IANA time zone such as America/Tijuana',
);
