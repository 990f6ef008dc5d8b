import { formatMoney } from '@/lib/domain/money';
import type { OfferTerms } from '@/lib/domain/offer-terms';
import {
  buildPaymentSchedule,
  groupPayments,
  type PaymentGroup,
} from '@/lib/domain/payment-schedule';
import type { Translator } from '@/lib/i18n/translator';

export interface ScheduleRow {
  numbers: string;
  dates: string;
  amount: string;
}

function formatGroup({ first, last }: PaymentGroup, { t, formatDate }: Translator): ScheduleRow {
  const amount = formatMoney(first.amountCents);

  if (first === last) {
    return { numbers: String(first.number), dates: formatDate(first.date), amount };
  }

  return {
    numbers: `${first.number}–${last.number}`,
    dates: t('agreement.schedule.period', {
      firstDate: formatDate(first.date, 'dayMonth'),
      lastDate: formatDate(last.date),
    }),
    amount: t('agreement.schedule.monthlyAmount', { amount }),
  };
}

/** The rows that both the screen and the PDF show. There are none without `firstPaymentDate`. */
export function listScheduleRows(
  terms: OfferTerms,
  firstPaymentDate: string | null,
  translator: Translator,
): ScheduleRow[] {
  const payments = firstPaymentDate === null ? [] : buildPaymentSchedule(terms, firstPaymentDate);

  return groupPayments(payments).map((group) => formatGroup(group, translator));
}
