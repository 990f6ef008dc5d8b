import type { Credit, Procedure, StatementLine } from '@/lib/api/generated';

/** `unconfirmed`: the date has passed, but the balance is too old to show whether it was paid. */
export type PromiseState =
  'upcoming' | 'due_today' | 'kept' | 'partly_kept' | 'broken' | 'unconfirmed';

interface PaymentPromise {
  /** The date on which the promise was recorded. */
  localDate: string;
  promiseCents: number;
  promiseDate: string;
}

interface PaymentRecords {
  credit: Pick<Credit, 'lastPaymentOn' | 'lastPaymentCents' | 'balanceAsOfDate'>;
  /** The statement's lines. */
  payments: Payment[];
}

type Payment = Pick<StatementLine, 'date' | 'paymentCents'>;

export interface PromiseFollowUp extends PaymentPromise {
  state: PromiseState;
  paidCents: number;
}

function sumPayments(payments: Payment[]): number {
  return payments.reduce((sum, { paymentCents }) => sum + paymentCents, 0);
}

/** Adds the credit's last payment unless the statement has it, in one line or split over several. */
function listPayments({ credit, payments }: PaymentRecords): Payment[] {
  const { lastPaymentOn, lastPaymentCents } = credit;

  if (lastPaymentOn === null || lastPaymentCents === null) {
    return payments;
  }

  const sameDayPayments = payments.filter(({ date }) => date === lastPaymentOn);
  const isInStatement =
    sameDayPayments.some(({ paymentCents }) => paymentCents === lastPaymentCents) ||
    sumPayments(sameDayPayments) === lastPaymentCents;

  return isInStatement
    ? payments
    : [...payments, { date: lastPaymentOn, paymentCents: lastPaymentCents }];
}

export function getPromiseFollowUp(
  promise: PaymentPromise,
  records: PaymentRecords,
  today: string,
): PromiseFollowUp {
  const { localDate, promiseCents, promiseDate } = promise;
  const paidCents = sumPayments(
    listPayments(records).filter(({ date }) => date >= localDate && date <= promiseDate),
  );

  function getState(): PromiseState {
    if (paidCents >= promiseCents) {
      return 'kept';
    }

    if (today <= promiseDate) {
      return today === promiseDate ? 'due_today' : 'upcoming';
    }

    if (paidCents > 0) {
      return 'partly_kept';
    }

    return records.credit.balanceAsOfDate < promiseDate ? 'unconfirmed' : 'broken';
  }

  return { localDate, promiseCents, promiseDate, paidCents, state: getState() };
}

/** `procedures` is ordered newest first. */
export function findLatestPromise(
  procedures: Pick<Procedure, 'id' | keyof PaymentPromise>[],
): (PaymentPromise & { id: string }) | null {
  for (const { id, localDate, promiseCents, promiseDate } of procedures) {
    if (promiseCents !== null && promiseDate !== null) {
      return { id, localDate, promiseCents, promiseDate };
    }
  }

  return null;
}
