import { z } from 'zod';

import {
  zFlaggedProcedure,
  zFlaggedProcedurePage,
  zProcedure,
  zReviewFlag,
  zRouteBundle,
} from './generated/zod.gen';

// A newer server can add a review flag, which must not fail every upload and download.
const knownFlagsSchema = z
  .array(z.string())
  .transform((flags) => zReviewFlag.options.filter((flag) => flags.includes(flag)));

export const procedureSchema = zProcedure.extend({ reviewFlags: knownFlagsSchema });

export const routeBundleSchema = zRouteBundle.extend({ procedures: z.array(procedureSchema) });

export const flaggedProcedurePageSchema = zFlaggedProcedurePage.extend({
  items: z.array(zFlaggedProcedure.extend({ procedure: procedureSchema })),
});
