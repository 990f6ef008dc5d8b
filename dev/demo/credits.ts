import { addDays, addMonths, getDaysBetween } from '@/lib/domain/dates';

import type { CreditTemplate } from './templates';
import type { PortfolioCredit, PortfolioStatementLine } from '../backend/portfolio';

type Movement = Omit<PortfolioStatementLine, 'runningBalanceCents'>;

const INSTALLMENT_MONTH_OFFSETS = [-2, -1, 0];
const ORDINARY_INTEREST_RATE = 0.015;
const LATE_INTEREST_RATE = 0.055;
const COLLECTION_FEE_CENTS = 35_000;
const ORIGINAL_AMOUNT_STEP_CENTS = 500_000;

function buildPayment(date: string, paymentCents: number): Movement {
  return { date, concept: 'Pago en sucursal', chargeCents: 0, paymentCents };
}

function buildCharge(date: string, concept: string, chargeCents: number): Movement {
  return { date, concept, chargeCents: Math.round(chargeCents), paymentCents: 0 };
}

/** The last installments paid, then the charges of the months in arrears, oldest first. */
function buildMovements(credit: CreditTemplate, startDate: string): Movement[] {
  const { balanceCents, installmentCents, daysPastDue, recentPayment } = credit;
  const lastInstallmentDate = addDays(startDate, -daysPastDue - 31);
  const getMonthlyDate = (monthOffset: number) => addMonths(lastInstallmentDate, monthOffset);

  const installments = INSTALLMENT_MONTH_OFFSETS.map((monthOffset) =>
    buildPayment(getMonthlyDate(monthOffset), installmentCents),
  );
  const lateCharges = Array.from({ length: Math.floor(daysPastDue / 31) }, (_, index) =>
    buildCharge(
      getMonthlyDate(index + 2),
      'Intereses moratorios',
      installmentCents * (index + 1) * LATE_INTEREST_RATE,
    ),
  );
  const movements = [
    ...installments,
    buildCharge(getMonthlyDate(1), 'Intereses ordinarios', balanceCents * ORDINARY_INTEREST_RATE),
    buildCharge(addDays(getMonthlyDate(1), 15), 'Gastos de cobranza', COLLECTION_FEE_CENTS),
    ...lateCharges,
  ];

  if (recentPayment) {
    movements.push(buildPayment(addDays(startDate, -recentPayment.daysAgo), recentPayment.cents));
  }

  return movements
    .filter((movement) => movement.date < startDate)
    .sort((first, second) => first.date.localeCompare(second.date));
}

/** Adds the running balances that end at `balanceCents`. */
function buildStatementLines(
  movements: Movement[],
  balanceCents: number,
): PortfolioStatementLine[] {
  return movements.map((movement, index) => {
    const laterChangeCents = movements
      .slice(index + 1)
      .reduce((sum, { chargeCents, paymentCents }) => sum + chargeCents - paymentCents, 0);

    return { ...movement, runningBalanceCents: balanceCents - laterChangeCents };
  });
}

/** Returns the credit as of `today`, in a demo whose first day was `startDate`. */
export function buildDemoCredit(
  template: CreditTemplate,
  startDate: string,
  today: string,
): PortfolioCredit {
  const { installmentCents, recentPayment, history, dailyProcedure, ...undatedFields } = template;
  const { id, balanceCents, daysPastDue } = undatedFields;
  const movements = buildMovements(template, startDate);
  const lastPayment = movements.findLast((movement) => movement.paymentCents > 0);
  const amountStepCount = Math.ceil(
    (balanceCents + 4 * installmentCents) / ORIGINAL_AMOUNT_STEP_CENTS,
  );

  return {
    ...undatedFields,
    // No Mexican subscriber number starts with a zero.
    phone: `550000${id.slice(-4)}`,
    originatedOn: addDays(startDate, -daysPastDue - 420),
    originalAmountCents: amountStepCount * ORIGINAL_AMOUNT_STEP_CENTS,
    daysPastDue: daysPastDue + getDaysBetween(startDate, today),
    lastPaymentOn: lastPayment?.date ?? null,
    lastPaymentCents: lastPayment?.paymentCents ?? null,
    balanceAsOfDate: addDays(today, -1),
    statementLines: buildStatementLines(movements, balanceCents),
  };
}
