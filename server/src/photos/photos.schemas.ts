import { z } from 'zod';
import {
  coordinatePairCheck,
  instantSchema,
  latitudeSchema,
  longitudeSchema,
  makeOptional,
  uuidSchema,
} from '../common/field.schemas.js';
import { photoTag } from '../database/schema/index.js';

const photoTagSchema = z.enum(photoTag.enumValues).meta({ id: 'PhotoTag' });

export const photoSchema = z
  .object({
    id: uuidSchema,
    procedureId: uuidSchema,
    tag: photoTagSchema,
    remoteUrl: z.string().describe('A path on this API. Add ?size=thumbnail for the thumbnail.'),
    takenAt: instantSchema,
    lat: latitudeSchema.nullable(),
    lng: longitudeSchema.nullable(),
  })
  .meta({ id: 'Photo' });

export const photoReceiptSchema = photoSchema
  .pick({ id: true, remoteUrl: true })
  .meta({ id: 'PhotoReceipt' });

/** Multipart fields are strings. Plain coercion would turn a blank one into the coordinate 0. */
function parseNumberField(field: unknown): unknown {
  if (typeof field !== 'string') {
    return field;
  }

  return field.trim() === '' ? null : Number(field);
}

export const photoRequestSchema = z
  .object({
    id: uuidSchema,
    tag: photoTagSchema,
    takenAt: instantSchema,
    lat: makeOptional(z.preprocess(parseNumberField, latitudeSchema.nullable())),
    lng: makeOptional(z.preprocess(parseNumberField, longitudeSchema.nullable())),
    // Listed for OpenAPI. multer takes the file out of the body before this schema is applied.
    file: z.file().optional(),
  })
  .check(coordinatePairCheck)
  .meta({ id: 'PhotoRequest', required: ['id', 'tag', 'takenAt', 'file'] });

export const photoQuerySchema = z.object({
  size: z.enum(['original', 'thumbnail']).default('original'),
});

export type PhotoReceipt = z.output<typeof photoReceiptSchema>;
export type PhotoRequest = z.output<typeof photoRequestSchema>;
export type PhotoQuery = z.output<typeof photoQuerySchema>;
export type PhotoSize = PhotoQuery['size'];
