import { z } from 'zod';
import {
  centsSchema,
  coordinatePairCheck,
  createTextSchema,
  dateSchema,
  instantSchema,
  keySchema,
  latitudeSchema,
  longitudeSchema,
  makeOptional,
  metresSchema,
  uuidSchema,
} from '../common/field.schemas.js';
import { procedureOutcome, reviewFlag } from '../database/schema/index.js';
import { photoSchema } from '../photos/photos.schemas.js';
import { offerRequestSchema, offerSchema } from './offers.schemas.js';

const MAX_CONTACT_PERSON_LENGTH = 120;
const MAX_NOTES_LENGTH = 1000;

const procedureOutcomeSchema = z.enum(procedureOutcome.enumValues).meta({ id: 'ProcedureOutcome' });
const reviewFlagSchema = z.enum(reviewFlag.enumValues).meta({ id: 'ReviewFlag' });

export const procedureSchema = z
  .object({
    id: uuidSchema,
    visitId: uuidSchema,
    creditId: z.string(),
    collectorId: uuidSchema,
    collectorName: z.string(),
    createdAt: instantSchema,
    localDate: dateSchema.describe('The date of createdAt at the offset that it was sent with.'),
    outcome: procedureOutcomeSchema,
    contactPerson: z.string().nullable(),
    notes: z.string(),
    promiseCents: centsSchema.nullable(),
    promiseDate: dateSchema.nullable(),
    lat: latitudeSchema.nullable(),
    lng: longitudeSchema.nullable(),
    accuracyM: metresSchema.nullable(),
    serverAt: instantSchema,
    distanceM: metresSchema.nullable(),
    reviewFlags: z.array(reviewFlagSchema),
    reviewedAt: instantSchema.nullable(),
    reviewedByName: z.string().nullable(),
    offer: offerSchema.nullable(),
    photos: z.array(photoSchema),
  })
  .meta({ id: 'Procedure' });

export const procedureRequestSchema = z
  .object({
    id: uuidSchema,
    visitId: uuidSchema,
    creditId: keySchema,
    createdAt: instantSchema.describe("With the collector's UTC offset."),
    outcome: procedureOutcomeSchema,
    contactPerson: makeOptional(createTextSchema(MAX_CONTACT_PERSON_LENGTH)),
    notes: createTextSchema(MAX_NOTES_LENGTH)
      .nullish()
      .transform((notes) => notes ?? ''),
    promiseCents: makeOptional(centsSchema.min(1)),
    promiseDate: makeOptional(dateSchema),
    lat: makeOptional(latitudeSchema),
    lng: makeOptional(longitudeSchema),
    accuracyM: makeOptional(metresSchema),
    isMockLocation: makeOptional(z.boolean()),
    offer: makeOptional(offerRequestSchema),
  })
  .check(coordinatePairCheck)
  .refine(({ outcome, promiseCents, promiseDate }) => {
    const promise = [promiseCents, promiseDate];
    return outcome === 'promise' ? !promise.includes(null) : promise.every((part) => part === null);
  }, 'promiseCents and promiseDate must be present when outcome is promise, and absent otherwise')
  .meta({ id: 'ProcedureRequest' });

export type ProcedureOutcome = z.output<typeof procedureOutcomeSchema>;
export type ReviewFlag = z.output<typeof reviewFlagSchema>;
export type Procedure = z.output<typeof procedureSchema>;
export type ProcedureRequest = z.output<typeof procedureRequestSchema>;
