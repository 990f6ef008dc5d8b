import type { Credit, Offer, OfferResponse, Signature, SolutionProduct } from '@/lib/api/generated';

import { parseAmount, type ParsedAmount } from './money';
import { computeEligibleTerms, findNearestCapacity, type OfferTerms } from './offer-terms';

/** An eligible product as the borrower sees it. An offer stores it, so no later import changes it. */
export interface Quote extends OfferTerms {
  monthlyCapacityCents: number;
  productId: string;
  productName: string;
  balanceCents: number;
  balanceAsOfDate: string;
}

export interface IneligibleProduct {
  product: SolutionProduct;
  /** Null when the product qualifies at no capacity. */
  nearestCapacityCents: number | null;
}

export interface ProductEvaluation {
  quotes: Quote[];
  ineligibleProducts: IneligibleProduct[];
}

export type ProductResponse = Exclude<OfferResponse, 'no_solution'>;

export type OfferFields = Omit<Offer, 'id' | 'procedureId'>;

export function parseCapacity(text: string): ParsedAmount | { cents: null; error: 'not_positive' } {
  const amount = parseAmount(text);

  return amount.cents === 0 ? { cents: null, error: 'not_positive' } : amount;
}

export function listApplicableProducts(
  products: SolutionProduct[],
  credit: Credit,
): SolutionProduct[] {
  if (credit.balanceCents === 0) {
    return [];
  }

  return products.filter(
    ({ active, clientName }) => active && (clientName === null || clientName === credit.clientName),
  );
}

function getCapacityDifference({ paymentCents, monthlyCapacityCents }: Quote): number {
  return Math.abs(paymentCents - monthlyCapacityCents);
}

function getSortAmount({ nearestCapacityCents }: IneligibleProduct): number {
  return nearestCapacityCents ?? Number.MAX_SAFE_INTEGER;
}

/** Quotes start at the payment nearest to the capacity, and other products at the lowest amount. */
export function evaluateProducts(
  products: SolutionProduct[],
  credit: Credit,
  monthlyCapacityCents: number,
): ProductEvaluation {
  const quotes: Quote[] = [];
  const ineligibleProducts: IneligibleProduct[] = [];

  for (const product of listApplicableProducts(products, credit)) {
    const terms = computeEligibleTerms(product, credit, monthlyCapacityCents);

    if (terms) {
      quotes.push({
        ...terms,
        monthlyCapacityCents,
        productId: product.id,
        productName: product.name,
        balanceCents: credit.balanceCents,
        balanceAsOfDate: credit.balanceAsOfDate,
      });
    } else {
      const nearestCapacityCents = findNearestCapacity(product, credit, monthlyCapacityCents);
      ineligibleProducts.push({ product, nearestCapacityCents });
    }
  }

  quotes.sort((first, second) => getCapacityDifference(first) - getCapacityDifference(second));
  ineligibleProducts.sort((first, second) => getSortAmount(first) - getSortAmount(second));

  return { quotes, ineligibleProducts };
}

export function getDiscountCents({ appliedKind, balanceCents, totalCents }: Quote): number {
  return appliedKind === 'settlement_discount' ? balanceCents - totalCents : 0;
}

export function createProductOffer(quote: Quote, response: ProductResponse): OfferFields {
  return {
    ...quote,
    response,
    settlementCents: quote.appliedKind === 'settlement_discount' ? quote.totalCents : null,
    firstPaymentDate: null,
    signature: null,
  };
}

export function createAcceptedOffer(
  quote: Quote,
  firstPaymentDate: string,
  signature: Signature,
): OfferFields {
  return {
    ...createProductOffer(quote, 'accepted'),
    firstPaymentDate: quote.totalCents > 0 ? firstPaymentDate : null,
    signature: signature.length > 0 ? signature : null,
  };
}

export function createNoSolutionOffer(monthlyCapacityCents: number, credit: Credit): OfferFields {
  return {
    response: 'no_solution',
    monthlyCapacityCents,
    balanceCents: credit.balanceCents,
    balanceAsOfDate: credit.balanceAsOfDate,
    productId: null,
    productName: null,
    appliedKind: null,
    termMonths: null,
    paymentCents: null,
    settlementCents: null,
    totalCents: null,
    firstPaymentDate: null,
    signature: null,
  };
}
