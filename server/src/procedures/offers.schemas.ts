import { z } from 'zod';
import {
  centsSchema,
  createTextSchema,
  dateSchema,
  keySchema,
  makeOptional,
  MAX_TERM_MONTHS,
  uuidSchema,
} from '../common/field.schemas.js';
import { offerResponse } from '../database/schema/index.js';
import { productKindSchema } from '../portfolio/portfolio.schemas.js';

const MAX_SIGNATURE_POINT_COUNT = 5000;
const MAX_PRODUCT_NAME_LENGTH = 1000;

const offerResponseSchema = z.enum(offerResponse.enumValues).meta({ id: 'OfferResponse' });
const termMonthsSchema = z.int().min(1).max(MAX_TERM_MONTHS);

const signatureSchema = z
  .array(z.array(z.object({ x: z.int().min(0).max(1000), y: z.int().min(0).max(500) })))
  .max(MAX_SIGNATURE_POINT_COUNT)
  .refine(
    (strokes) => strokes.flat().length <= MAX_SIGNATURE_POINT_COUNT,
    `Must have at most ${MAX_SIGNATURE_POINT_COUNT} points`,
  )
  .meta({
    id: 'Signature',
    description: `Strokes of points, at most ${MAX_SIGNATURE_POINT_COUNT} points in all.`,
  });

export const offerSchema = z
  .object({
    id: uuidSchema,
    procedureId: uuidSchema,
    response: offerResponseSchema,
    monthlyCapacityCents: centsSchema,
    productId: z.string().nullable(),
    productName: z.string().nullable(),
    appliedKind: productKindSchema.nullable(),
    termMonths: termMonthsSchema.nullable(),
    paymentCents: centsSchema.nullable(),
    settlementCents: centsSchema.nullable(),
    totalCents: centsSchema.nullable(),
    balanceCents: centsSchema.nullable(),
    balanceAsOfDate: dateSchema.nullable(),
    firstPaymentDate: dateSchema.nullable(),
    signature: signatureSchema.nullable(),
  })
  .meta({ id: 'Offer' });

export const offerRequestSchema = z
  .object({
    id: uuidSchema,
    response: offerResponseSchema,
    monthlyCapacityCents: centsSchema.min(1),
    productId: makeOptional(keySchema),
    productName: makeOptional(createTextSchema(MAX_PRODUCT_NAME_LENGTH)),
    appliedKind: makeOptional(productKindSchema),
    termMonths: makeOptional(termMonthsSchema),
    paymentCents: makeOptional(centsSchema),
    settlementCents: makeOptional(centsSchema),
    totalCents: makeOptional(centsSchema),
    balanceCents: makeOptional(centsSchema),
    balanceAsOfDate: makeOptional(dateSchema),
    firstPaymentDate: makeOptional(dateSchema),
    signature: makeOptional(signatureSchema),
  })
  .refine(({ response, productId, termMonths, paymentCents }) => {
    const terms = [productId, termMonths, paymentCents];
    return response === 'no_solution'
      ? terms.every((term) => term === null)
      : !terms.includes(null);
  }, 'productId, termMonths and paymentCents must be absent when response is no_solution, and present otherwise')
  .meta({ id: 'OfferRequest' });

export type Offer = z.output<typeof offerSchema>;
export type OfferRequest = z.output<typeof offerRequestSchema>;
