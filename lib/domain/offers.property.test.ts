import fc from 'fast-check';

import { zOfferRequest, zProductKind } from '@/lib/api/generated/zod.gen';
import { buildCredit, buildProduct } from '@/test/factories';

import { MAX_AMOUNT_CENTS } from './money';
import { computeEligibleTerms, findNearestCapacity } from './offer-terms';
import {
  createAcceptedOffer,
  createNoSolutionOffer,
  evaluateProducts,
  getDiscountCents,
} from './offers';
import { buildPaymentSchedule, getLastPaymentCents } from './payment-schedule';

fc.configureGlobal({ seed: 20_270_108, numRuns: 500 });

// Centavos, typical amounts and the whole range, since each has its own rounding faults.
const amounts = fc.oneof(
  ...[2000, 10_000_000, MAX_AMOUNT_CENTS].map((max) => fc.integer({ min: 1, max })),
);
const terms = fc.oneof(
  { arbitrary: fc.integer({ min: 1, max: 48 }), weight: 19 },
  fc.integer({ min: 1, max: 600 }),
);

const credits = fc
  .tuple(amounts, fc.oneof(amounts, fc.constant(0)))
  .map((cents) =>
    buildCredit({ balanceCents: Math.max(...cents), pastDueCents: Math.min(...cents) }),
  );

const products = fc
  .record({
    kind: fc.constantFrom(...zProductKind.options),
    maxDiscountPct: fc.nat(10_000).map((basisPoints) => basisPoints / 100),
    minPaymentCents: fc.oneof(amounts, fc.constant(0)),
    termRange: fc.tuple(terms, terms),
  })
  .map(({ termRange, ...fields }) =>
    buildProduct({
      ...fields,
      minTermMonths: Math.min(...termRange),
      maxTermMonths: Math.max(...termRange),
    }),
  );

const inputs = fc.record({ product: products, credit: credits, capacityCents: amounts });

const eligibleCases = inputs
  .map(({ product, credit, capacityCents }) =>
    evaluateProducts([product], credit, capacityCents)
      .quotes.map((quote) => ({ product, quote }))
      .at(0),
  )
  .filter((eligibleCase) => eligibleCase !== undefined);

const offerFieldsSchema = zOfferRequest.omit({ id: true });

it('schedules payments that sum exactly to the amount owed', () => {
  fc.assert(
    fc.property(eligibleCases, ({ quote }) => {
      const payments = buildPaymentSchedule(quote, '2027-01-31');

      expect(payments.reduce((sum, payment) => sum + payment.amountCents, 0)).toBe(
        quote.totalCents,
      );
    }),
  );
});

it('keeps the last payment above zero and at most equal to the others', () => {
  fc.assert(
    fc.property(eligibleCases, ({ quote }) => {
      fc.pre(quote.totalCents > 0);

      expect(getLastPaymentCents(quote)).toBeGreaterThan(0);
      expect(getLastPaymentCents(quote)).toBeLessThanOrEqual(quote.paymentCents);
    }),
  );
});

it('keeps a plan or restructure payment between the minimum and the capacity', () => {
  fc.assert(
    fc.property(eligibleCases, ({ product, quote }) => {
      fc.pre(product.kind !== 'settlement_discount');

      expect(quote.paymentCents).toBeGreaterThanOrEqual(product.minPaymentCents);
      expect(quote.paymentCents).toBeLessThanOrEqual(quote.monthlyCapacityCents);
    }),
  );
});

it('never exceeds the maximum term', () => {
  fc.assert(
    fc.property(eligibleCases, ({ product, quote }) => {
      expect(quote.termMonths).toBeLessThanOrEqual(product.maxTermMonths);
    }),
  );
});

it('never exceeds the maximum discount, and loses no centavo of it', () => {
  fc.assert(
    fc.property(eligibleCases, ({ product, quote }) => {
      fc.pre(product.kind === 'settlement_discount');
      const basisPoints = BigInt(product.maxDiscountPct.toFixed(2).replace('.', ''));
      const maxDiscountCents = (BigInt(quote.balanceCents) * basisPoints) / 10_000n;

      expect(getDiscountCents(quote)).toBe(Number(maxDiscountCents));
    }),
  );
});

it('suggests only amounts that qualify', () => {
  fc.assert(
    fc.property(inputs, ({ product, credit, capacityCents }) => {
      const suggestedCents = findNearestCapacity(product, credit, capacityCents);
      fc.pre(suggestedCents !== null);

      expect(computeEligibleTerms(product, credit, suggestedCents)).not.toBeNull();
    }),
  );
});

it('suggests an amount for every product that qualifies at some capacity', () => {
  fc.assert(
    fc.property(inputs, ({ product, credit, capacityCents }) => {
      fc.pre(computeEligibleTerms(product, credit, capacityCents) !== null);
      fc.pre(computeEligibleTerms(product, credit, 1) === null);

      expect(findNearestCapacity(product, credit, 1)).not.toBeNull();
    }),
  );
});

it('builds accepted offers that pass the API schema', () => {
  fc.assert(
    fc.property(eligibleCases, ({ quote }) => {
      const offer = createAcceptedOffer(quote, '2027-01-31', []);

      expect(offerFieldsSchema.parse(offer)).toEqual(offer);
    }),
  );
});

it('builds no-solution offers that pass the API schema', () => {
  fc.assert(
    fc.property(amounts, credits, (capacityCents, credit) => {
      const offer = createNoSolutionOffer(capacityCents, credit);

      expect(offerFieldsSchema.parse(offer)).toEqual(offer);
    }),
  );
});
