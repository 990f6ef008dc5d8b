import { z } from 'zod';
import {
  instantSchema,
  latitudeSchema,
  longitudeSchema,
  makeOptional,
  metresSchema,
  uuidSchema,
} from '../common/field.schemas.js';

export const locationRequestSchema = z
  .object({
    id: uuidSchema,
    visitId: uuidSchema,
    guaranteeId: makeOptional(uuidSchema).describe("Absent when the location is the borrower's."),
    lat: latitudeSchema,
    lng: longitudeSchema,
    accuracyM: makeOptional(metresSchema),
    capturedAt: instantSchema,
  })
  .meta({ id: 'LocationRequest' });

export const locationReceiptSchema = z.object({ id: uuidSchema }).meta({ id: 'LocationReceipt' });

export type LocationRequest = z.output<typeof locationRequestSchema>;
export type LocationReceipt = z.output<typeof locationReceiptSchema>;
