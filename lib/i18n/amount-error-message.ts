import { formatMoney, MAX_AMOUNT_CENTS, type AmountError } from '@/lib/domain/money';

import type { Translator } from './translator';

export function getAmountErrorMessage(
  error: AmountError | 'not_positive',
  t: Translator['t'],
): string {
  return t(`procedure.amountErrors.${error}`, { maximum: formatMoney(MAX_AMOUNT_CENTS) });
}
