import { buildProduct } from '@/test/factories';

import { MAX_AMOUNT_CENTS } from './money';
import { computeEligibleTerms, findNearestCapacity } from './offer-terms';

const DEBT = { balanceCents: 4_835_000, pastDueCents: 600_000 };

const PLAN = buildProduct({
  kind: 'payment_plan',
  minTermMonths: 3,
  maxTermMonths: 12,
  minPaymentCents: 50_000,
});
const RESTRUCTURE = buildProduct({
  kind: 'restructure',
  maxTermMonths: 36,
  minPaymentCents: 50_000,
});
const SETTLEMENT = buildProduct({
  kind: 'settlement_discount',
  maxDiscountPct: 40,
  maxTermMonths: 12,
});

describe('a payment plan', () => {
  it('pays $6,000.00 past due in 6 months at a capacity of $1,000.00', () => {
    expect(computeEligibleTerms(PLAN, DEBT, 100_000)).toEqual({
      appliedKind: 'payment_plan',
      termMonths: 6,
      paymentCents: 100_000,
      totalCents: 600_000,
    });
  });

  it('rounds the term and the payment up', () => {
    expect(computeEligibleTerms(PLAN, DEBT, 99_999)).toMatchObject({
      termMonths: 7,
      paymentCents: 85_715,
    });
  });

  it.each([
    { capacityCents: 200_000, termMonths: 3 },
    { capacityCents: 50_000, termMonths: 12 },
  ])('includes the $termMonths-month end of its term range', ({ capacityCents, termMonths }) => {
    expect(computeEligibleTerms(PLAN, DEBT, capacityCents)).toMatchObject({
      appliedKind: 'payment_plan',
      termMonths,
    });
  });

  it('applies as a restructure of the balance outside its term range', () => {
    expect(computeEligibleTerms(PLAN, DEBT, 500_000)).toEqual({
      appliedKind: 'restructure',
      termMonths: 12,
      paymentCents: 402_917,
      totalCents: 4_835_000,
    });
  });

  it('applies as a restructure when nothing is past due', () => {
    const terms = computeEligibleTerms(PLAN, { ...DEBT, pastDueCents: 0 }, 500_000);

    expect(terms?.appliedKind).toBe('restructure');
  });

  it('does not qualify when its restructure payment exceeds the capacity', () => {
    expect(computeEligibleTerms(PLAN, DEBT, 10_000)).toBeNull();
  });

  it('does not qualify when its payment is below the minimum', () => {
    expect(computeEligibleTerms(PLAN, { ...DEBT, pastDueCents: 120_000 }, 50_000)).toBeNull();
  });
});

describe('a restructure', () => {
  it('divides the balance over the maximum term', () => {
    expect(computeEligibleTerms(RESTRUCTURE, DEBT, 134_306)).toEqual({
      appliedKind: 'restructure',
      termMonths: 36,
      paymentCents: 134_306,
      totalCents: 4_835_000,
    });
  });

  it('does not qualify one centavo below its payment', () => {
    expect(computeEligibleTerms(RESTRUCTURE, DEBT, 134_305)).toBeNull();
  });

  it('ends early when the rounded payments cover a very small balance', () => {
    const product = { ...RESTRUCTURE, minPaymentCents: 0 };

    const terms = computeEligibleTerms(product, { balanceCents: 100, pastDueCents: 0 }, 100);

    expect(terms).toMatchObject({ termMonths: 34, paymentCents: 3 });
  });
});

describe('a settlement', () => {
  it('divides the discounted balance by the capacity', () => {
    expect(computeEligibleTerms(SETTLEMENT, DEBT, 500_000)).toEqual({
      appliedKind: 'settlement_discount',
      termMonths: 6,
      paymentCents: 483_500,
      totalCents: 2_901_000,
    });
  });

  it('does not qualify above 12 months of capacity', () => {
    expect(computeEligibleTerms(SETTLEMENT, DEBT, 241_749)).toBeNull();
  });

  it('qualifies when the maximum term lifts its payment above the capacity', () => {
    const terms = computeEligibleTerms({ ...SETTLEMENT, maxTermMonths: 3 }, DEBT, 250_000);

    expect(terms).toMatchObject({ termMonths: 3, paymentCents: 967_000 });
  });

  it.each([
    { balanceCents: 10_000, maxDiscountPct: 1.13, totalCents: 9887 },
    { balanceCents: 101, maxDiscountPct: 50, totalCents: 51 },
    { balanceCents: MAX_AMOUNT_CENTS, maxDiscountPct: 99.99, totalCents: 10_000_000 },
  ])(
    'leaves $totalCents of $balanceCents centavos at $maxDiscountPct percent',
    ({ balanceCents, maxDiscountPct, totalCents }) => {
      const product = { ...SETTLEMENT, maxDiscountPct };

      const terms = computeEligibleTerms(product, { balanceCents, pastDueCents: 0 }, balanceCents);

      expect(terms?.totalCents).toBe(totalCents);
    },
  );

  it('has a one-month term and nothing to pay at a full discount', () => {
    const terms = computeEligibleTerms({ ...SETTLEMENT, maxDiscountPct: 100 }, DEBT, 1);

    expect(terms).toMatchObject({ termMonths: 1, paymentCents: 0, totalCents: 0 });
  });

  it('needs a capacity above zero even at a full discount', () => {
    expect(computeEligibleTerms({ ...SETTLEMENT, maxDiscountPct: 100 }, DEBT, 0)).toBeNull();
  });
});

describe('findNearestCapacity', () => {
  it.each([
    { product: PLAN, expectedCents: 50_000 },
    { product: RESTRUCTURE, expectedCents: 134_306 },
    { product: SETTLEMENT, expectedCents: 241_750 },
  ])('suggests $expectedCents centavos for a $product.kind', ({ product, expectedCents }) => {
    expect(findNearestCapacity(product, DEBT, 10_000)).toBe(expectedCents);
  });

  it('suggests a lower amount when that is the nearest', () => {
    expect(findNearestCapacity(PLAN, DEBT, 300_000)).toBe(200_000);
  });

  it('suggests the amount at which a plan becomes a restructure', () => {
    const debt = { balanceCents: 660_000, pastDueCents: 120_000 };

    expect(findNearestCapacity(PLAN, debt, 10_000)).toBe(60_000);
  });

  it('suggests nothing when the payment is below the minimum at every capacity', () => {
    const debt = { balanceCents: 900_000, pastDueCents: 0 };

    expect(findNearestCapacity(RESTRUCTURE, debt, 10_000)).toBeNull();
  });
});
