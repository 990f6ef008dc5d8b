import type { OfferRequest, OfferResponse, Signature } from '@/lib/api/generated';
import { addDays } from '@/lib/domain/dates';

import { PAYMENT_PLAN } from './company';
import type { CreditTemplate } from './templates';

const CAPACITY_STEP_CENTS = 100_000;
const MAX_TERM_MONTHS = 6;

/** Loops that shrink from left to right, and an underline. */
function drawSignature(): Signature {
  const loops = Array.from({ length: 160 }, (_, index) => {
    const angle = index / 4;
    const height = 35 + 130 * Math.exp(-index / 35) + 18 * Math.sin(angle / 2.3);

    return {
      x: Math.round(190 + index * 3.8 + 45 * Math.sin(angle) - 0.3 * height * Math.cos(angle)),
      y: Math.round(250 - index / 5 + height * Math.cos(angle)),
    };
  });
  const underline = Array.from({ length: 24 }, (_, index) => ({
    x: 220 + index * 27,
    y: Math.round(420 - 80 * Math.sin(index / 14)),
  }));

  return [loops, underline];
}

/** An offer of the payment plan, at a capacity in whole thousands of pesos. */
export function buildPlanOffer(
  credit: CreditTemplate,
  response: OfferResponse,
  date: string,
): Omit<OfferRequest, 'id'> {
  const { pastDueCents, balanceCents } = credit;
  const capacityStepCount = Math.ceil(pastDueCents / MAX_TERM_MONTHS / CAPACITY_STEP_CENTS);
  const monthlyCapacityCents = capacityStepCount * CAPACITY_STEP_CENTS;
  const termMonths = Math.ceil(pastDueCents / monthlyCapacityCents);

  return {
    response,
    monthlyCapacityCents,
    productId: PAYMENT_PLAN.id,
    productName: PAYMENT_PLAN.name,
    appliedKind: PAYMENT_PLAN.kind,
    termMonths,
    paymentCents: Math.ceil(pastDueCents / termMonths),
    totalCents: pastDueCents,
    balanceCents,
    balanceAsOfDate: addDays(date, -1),
    firstPaymentDate: addDays(date, 15),
    signature: response === 'accepted' ? drawSignature() : null,
  };
}
