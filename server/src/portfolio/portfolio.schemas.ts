import { z } from 'zod';
import {
  centsSchema,
  countSchema,
  dateSchema,
  instantSchema,
  latitudeSchema,
  longitudeSchema,
  metresSchema,
  uuidSchema,
} from '../common/field.schemas.js';
import { guaranteeKind, productKind } from '../database/schema/index.js';

const guaranteeKindSchema = z.enum(guaranteeKind.enumValues).meta({ id: 'GuaranteeKind' });
export const productKindSchema = z.enum(productKind.enumValues).meta({ id: 'ProductKind' });

const capturedLocationShape = {
  capturedLat: latitudeSchema.nullable(),
  capturedLng: longitudeSchema.nullable(),
  capturedAccuracyM: metresSchema.nullable(),
  capturedAt: instantSchema.nullable(),
};

export const borrowerSchema = z
  .object({
    id: uuidSchema,
    fullName: z.string(),
    phoneMasked: z.string().nullable(),
    addressText: z.string(),
    registeredLat: latitudeSchema.nullable(),
    registeredLng: longitudeSchema.nullable(),
    ...capturedLocationShape,
  })
  .meta({ id: 'Borrower' });

const creditSchema = z
  .object({
    id: z.string().describe('The credit number.'),
    clientName: z.string(),
    productName: z.string(),
    borrowerId: uuidSchema,
    originatedOn: dateSchema,
    originalAmountCents: centsSchema,
    balanceCents: centsSchema,
    pastDueCents: centsSchema,
    daysPastDue: countSchema,
    lastPaymentOn: dateSchema.nullable(),
    lastPaymentCents: centsSchema.nullable(),
    balanceAsOfDate: dateSchema,
  })
  .meta({ id: 'Credit' });

// A running balance in the borrower's favour is negative.
const statementLineSchema = z
  .object({
    id: uuidSchema,
    creditId: z.string(),
    date: dateSchema,
    concept: z.string(),
    chargeCents: z.int(),
    paymentCents: z.int(),
    runningBalanceCents: z.int(),
  })
  .meta({ id: 'StatementLine' });

const guaranteeSchema = z
  .object({
    id: uuidSchema,
    creditId: z.string(),
    kind: guaranteeKindSchema,
    description: z.string(),
    addressText: z.string().nullable(),
    lat: latitudeSchema.nullable(),
    lng: longitudeSchema.nullable(),
    ...capturedLocationShape,
  })
  .meta({ id: 'Guarantee' });

const solutionProductSchema = z
  .object({
    id: z.string(),
    name: z.string(),
    kind: productKindSchema,
    maxDiscountPct: z.number().min(0).max(100),
    minTermMonths: countSchema,
    maxTermMonths: countSchema,
    minPaymentCents: centsSchema,
    active: z.boolean(),
    clientName: z.string().nullable().describe('Null when the product applies to every client.'),
  })
  .meta({ id: 'SolutionProduct' });

export const portfolioSchema = z.object({
  credits: z.array(creditSchema),
  borrowers: z.array(borrowerSchema),
  statementLines: z.array(statementLineSchema).describe('Oldest first within each credit.'),
  guarantees: z.array(guaranteeSchema),
  products: z.array(solutionProductSchema),
});

export type SolutionProduct = z.output<typeof solutionProductSchema>;
export type Portfolio = z.output<typeof portfolioSchema>;
