import { z } from 'zod';
import { countSchema, dateSchema, instantSchema, uuidSchema } from '../common/field.schemas.js';
import { convertToUtc } from '../common/time.js';
import { borrowerSchema } from '../portfolio/portfolio.schemas.js';
import { procedureSchema } from '../procedures/procedures.schemas.js';
import { visitSchema } from '../visits/visits.schemas.js';

const CURSOR_SEPARATOR = '_';

/** The sort key of the last procedure of the previous page. */
const cursorSchema = z
  .string()
  .transform((cursor) => cursor.split(CURSOR_SEPARATOR))
  .pipe(z.tuple([instantSchema, uuidSchema]))
  .transform(([createdAt, id]) => ({ createdAt: convertToUtc(createdAt), id }));

export function encodeCursor({ createdAt, id }: z.output<typeof cursorSchema>): string {
  return [createdAt, id].join(CURSOR_SEPARATOR);
}

export const flaggedQuerySchema = z.object({
  status: z.enum(['pending', 'reviewed']).default('pending'),
  cursor: cursorSchema.optional().describe('The nextCursor of the previous page.'),
  limit: z.coerce.number().int().min(1).max(100).default(20),
});

const flaggedProcedureSchema = z
  .object({
    procedure: procedureSchema,
    borrower: borrowerSchema,
    visit: visitSchema,
    routeDate: dateSchema,
  })
  .meta({ id: 'FlaggedProcedure' });

export const flaggedProcedurePageSchema = z
  .object({
    items: z.array(flaggedProcedureSchema),
    nextCursor: z.string().nullable(),
    totalCount: countSchema,
  })
  .meta({ id: 'FlaggedProcedurePage' });

export type FlaggedQuery = z.output<typeof flaggedQuerySchema>;
export type FlaggedProcedurePage = z.output<typeof flaggedProcedurePageSchema>;
