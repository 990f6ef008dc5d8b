import { StyleSheet, View } from 'react-native';
import Animated, { FadeIn } from 'react-native-reanimated';

import { DateField } from '@/components/ui/DateField';
import { FieldError } from '@/components/ui/FieldError';
import { TextField } from '@/components/ui/TextField';
import { spacing } from '@/constants/spacing';
import { useToday } from '@/hooks/clock';
import { useTranslation } from '@/hooks/translation';
import { useIsNarrowWindow } from '@/hooks/window';
import { addDays } from '@/lib/domain/dates';
import { formatMoney, parseAmount } from '@/lib/domain/money';
import { MAX_PROMISE_DAYS, MIN_PROMISE_DAYS } from '@/lib/domain/procedure-form';
import { getAmountErrorMessage } from '@/lib/i18n/amount-error-message';

import type { FieldGroupProps } from './field-props';

export function PromiseFields({
  form,
  errors,
  onChange,
  balanceCents,
}: FieldGroupProps & { balanceCents: number }) {
  const { t, formatDate } = useTranslation();
  const isNarrowWindow = useIsNarrowWindow();
  const today = useToday();

  const startDate = addDays(today, MIN_PROMISE_DAYS);
  const endDate = addDays(today, MAX_PROMISE_DAYS);
  const windowTexts = {
    firstDate: formatDate(startDate, 'dayMonth'),
    lastDate: formatDate(endDate, 'dayMonth'),
  };

  const amountError =
    errors.promiseAmount === 'exceeds_balance'
      ? t('procedure.errors.exceedsBalance', { balance: formatMoney(balanceCents) })
      : errors.promiseAmount && getAmountErrorMessage(errors.promiseAmount, t);
  const dateError =
    errors.promiseDate && t(`procedure.errors.promiseDate.${errors.promiseDate}`, windowTexts);

  /** Shows the user how the typed amount was read. */
  function formatAmount() {
    const { cents } = parseAmount(form.promiseAmount);

    if (cents !== null && formatMoney(cents) !== form.promiseAmount) {
      onChange({ promiseAmount: formatMoney(cents) });
    }
  }

  const amountField = (
    <TextField
      label={t('procedure.promiseAmount')}
      value={form.promiseAmount}
      placeholder={formatMoney(0)}
      inputMode="decimal"
      enterKeyHint="done"
      isInvalid={amountError !== undefined}
      onChangeText={(promiseAmount) => onChange({ promiseAmount })}
      onBlur={formatAmount}
    />
  );
  const dateField = (
    <DateField
      label={t('procedure.promiseDate')}
      hint={t('procedure.promiseWindow', windowTexts)}
      value={form.promiseDate}
      suggestedRange={{ startDate, endDate }}
      isInvalid={dateError !== undefined}
      onChange={(promiseDate) => onChange({ promiseDate })}
    />
  );

  return (
    <Animated.View entering={FadeIn} style={isNarrowWindow ? styles.column : styles.row}>
      <View style={!isNarrowWindow && styles.amountCell}>
        {amountField}
        <FieldError message={amountError} />
      </View>
      <View style={!isNarrowWindow && styles.dateCell}>
        {dateField}
        <FieldError message={dateError} />
      </View>
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  column: { gap: spacing.md },
  row: { flexDirection: 'row', gap: spacing.sm },
  // Fits the largest amount.
  amountCell: { flex: 1, minWidth: 166 },
  dateCell: { flex: 1 },
});
