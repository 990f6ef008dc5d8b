import type { Credit, ProductKind, SolutionProduct } from '@/lib/api/generated';

const BASIS_POINTS_PER_PERCENT = 100;
const BASIS_POINTS_PER_UNIT = 10_000;
const SETTLEMENT_CAPACITY_MONTHS = 12;

type Debt = Pick<Credit, 'balanceCents' | 'pastDueCents'>;

export interface OfferTerms {
  /** Differs from the product's kind when a payment plan applies as a restructure. */
  appliedKind: ProductKind;
  termMonths: number;
  /** Rounded up to the centavo, so the last payment can be smaller. */
  paymentCents: number;
  totalCents: number;
}

function divideTotal(appliedKind: ProductKind, totalCents: number, monthCount: number): OfferTerms {
  // A 100% discount leaves nothing to pay, and the API's shortest term is one month.
  if (totalCents === 0) {
    return { appliedKind, termMonths: 1, paymentCents: 0, totalCents };
  }

  const paymentCents = Math.ceil(totalCents / monthCount);
  // Equals `monthCount`, unless the rounded payments cover a very small total sooner.
  const termMonths = Math.ceil(totalCents / paymentCents);

  return { appliedKind, termMonths, paymentCents, totalCents };
}

function computeSettlementCents(
  { maxDiscountPct }: SolutionProduct,
  { balanceCents }: Debt,
): number {
  const discountBasisPoints = Math.round(maxDiscountPct * BASIS_POINTS_PER_PERCENT);

  // The multiplication is exact: its result stays below 10^15, which is a safe integer.
  return balanceCents - Math.floor((balanceCents * discountBasisPoints) / BASIS_POINTS_PER_UNIT);
}

function computeTerms(product: SolutionProduct, debt: Debt, capacityCents: number): OfferTerms {
  const { kind, minTermMonths, maxTermMonths } = product;

  if (kind === 'settlement_discount') {
    const settlementCents = computeSettlementCents(product, debt);
    const monthCount = Math.min(Math.ceil(settlementCents / capacityCents), maxTermMonths);

    return divideTotal(kind, settlementCents, monthCount);
  }

  const planMonths = Math.ceil(debt.pastDueCents / capacityCents);

  if (kind === 'payment_plan' && planMonths >= minTermMonths && planMonths <= maxTermMonths) {
    return divideTotal(kind, debt.pastDueCents, planMonths);
  }

  return divideTotal('restructure', debt.balanceCents, maxTermMonths);
}

/** Returns null when `product` does not qualify at a monthly capacity of `capacityCents`. */
export function computeEligibleTerms(
  product: SolutionProduct,
  debt: Debt,
  capacityCents: number,
): OfferTerms | null {
  if (capacityCents <= 0) {
    return null;
  }

  const terms = computeTerms(product, debt, capacityCents);
  const isEligible =
    product.kind === 'settlement_discount'
      ? terms.totalCents <= capacityCents * SETTLEMENT_CAPACITY_MONTHS
      : terms.paymentCents >= product.minPaymentCents && terms.paymentCents <= capacityCents;

  return isEligible ? terms : null;
}

function listCandidateCapacities(product: SolutionProduct, debt: Debt): number[] {
  const restructurePaymentCents = Math.ceil(debt.balanceCents / product.maxTermMonths);

  switch (product.kind) {
    case 'settlement_discount':
      return [Math.ceil(computeSettlementCents(product, debt) / SETTLEMENT_CAPACITY_MONTHS)];
    case 'restructure':
      return [restructurePaymentCents];
    case 'payment_plan':
      // Terms below the minimum count too: there, the plan can qualify as a restructure.
      return Array.from({ length: product.maxTermMonths }, (_, index) =>
        Math.ceil(debt.pastDueCents / (index + 1)),
      ).concat(restructurePaymentCents);
  }
}

/** Returns null when `product` qualifies at no capacity. A tie goes to the lower amount. */
export function findNearestCapacity(
  product: SolutionProduct,
  debt: Debt,
  capacityCents: number,
): number | null {
  const getDifference = (cents: number) => Math.abs(cents - capacityCents);

  const [nearestCents = null] = listCandidateCapacities(product, debt)
    .filter((cents) => computeEligibleTerms(product, debt, cents) !== null)
    .sort((first, second) => getDifference(first) - getDifference(second) || first - second);

  return nearestCents;
}
