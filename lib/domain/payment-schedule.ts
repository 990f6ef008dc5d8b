import { addDays, addMonths } from './dates';
import type { OfferTerms } from './offer-terms';

const DEFAULT_FIRST_PAYMENT_DAYS = 7;
const MAX_FIRST_PAYMENT_DAYS = 30;
const MAX_ITEMIZED_PAYMENT_COUNT = 60;
const MAX_TERM_MONTHS = 600;

type PaymentTerms = Pick<OfferTerms, 'termMonths' | 'paymentCents' | 'totalCents'>;

interface Payment {
  /** Starts at 1. */
  number: number;
  date: string;
  amountCents: number;
}

/** Consecutive payments of one amount. `first` and `last` are the same for a single payment. */
export interface PaymentGroup {
  first: Payment;
  last: Payment;
}

export function getFirstPaymentWindow(today: string) {
  return {
    startDate: today,
    defaultDate: addDays(today, DEFAULT_FIRST_PAYMENT_DAYS),
    endDate: addDays(today, MAX_FIRST_PAYMENT_DAYS),
  };
}

export function getLastPaymentCents({
  termMonths,
  paymentCents,
  totalCents,
}: PaymentTerms): number {
  return totalCents - paymentCents * (termMonths - 1);
}

/** False for terms that no product gives. The API stores an offer without checking its arithmetic. */
export function canSchedulePayments(terms: PaymentTerms): boolean {
  return (
    terms.termMonths <= MAX_TERM_MONTHS &&
    (terms.totalCents === 0 || getLastPaymentCents(terms) > 0)
  );
}

export function buildPaymentSchedule(terms: PaymentTerms, firstPaymentDate: string): Payment[] {
  const paymentCount = terms.totalCents === 0 ? 0 : terms.termMonths;

  return Array.from({ length: paymentCount }, (_, index) => ({
    number: index + 1,
    // Counted from the first date, so a payment on the 31st returns to the 31st after February.
    date: addMonths(firstPaymentDate, index),
    amountCents: index === paymentCount - 1 ? getLastPaymentCents(terms) : terms.paymentCents,
  }));
}

function haveSameYearAndAmount(first: Payment, second: Payment): boolean {
  return (
    first.date.slice(0, 4) === second.date.slice(0, 4) && first.amountCents === second.amountCents
  );
}

/** One group for each payment, or for each calendar year when the schedule is too long to print. */
export function groupPayments(payments: Payment[]): PaymentGroup[] {
  const isItemized = payments.length <= MAX_ITEMIZED_PAYMENT_COUNT;
  const groups: PaymentGroup[] = [];

  for (const payment of payments) {
    const group = groups.at(-1);

    if (!isItemized && group && haveSameYearAndAmount(group.first, payment)) {
      group.last = payment;
    } else {
      groups.push({ first: payment, last: payment });
    }
  }

  return groups;
}
