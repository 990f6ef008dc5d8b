import { useMemo, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { RowGroup } from '@/components/ui/RowGroup';
import { Section } from '@/components/ui/Section';
import { TextLink } from '@/components/ui/TextLink';
import { colors } from '@/constants/colors';
import { spacing } from '@/constants/spacing';
import { fonts } from '@/constants/typography';
import { useTranslation } from '@/hooks/translation';
import { listScheduleRows, type ScheduleRow } from '@/lib/agreement/schedule-rows';
import type { OfferTerms } from '@/lib/domain/offer-terms';

const COLLAPSED_ROW_COUNT = 6;

interface PaymentScheduleProps {
  terms: OfferTerms;
  firstPaymentDate: string | null;
}

function PaymentRow({ numbers, dates, amount, isGrouped }: ScheduleRow & { isGrouped: boolean }) {
  return (
    <View accessible style={styles.row}>
      <AppText color={colors.textSecondary} style={isGrouped ? styles.numberRange : styles.number}>
        {numbers}
      </AppText>
      <View style={styles.payment}>
        <AppText>{dates}</AppText>
        <AppText style={styles.amount}>{amount}</AppText>
      </View>
    </View>
  );
}

export function PaymentSchedule({ terms, firstPaymentDate }: PaymentScheduleProps) {
  const translator = useTranslation();
  const { t } = translator;
  const [isExpanded, setIsExpanded] = useState(false);
  const rows = useMemo(
    () => listScheduleRows(terms, firstPaymentDate, translator),
    [terms, firstPaymentDate, translator],
  );
  const visibleRows = isExpanded ? rows : rows.slice(0, COLLAPSED_ROW_COUNT);

  if (rows.length === 0) {
    return null;
  }

  return (
    <Section title={t('agreement.schedule.title')}>
      <RowGroup>
        {visibleRows.map((row) => (
          <PaymentRow key={row.numbers} {...row} isGrouped={rows.length < terms.termMonths} />
        ))}
        {visibleRows.length < rows.length && (
          <TextLink
            label={t('agreement.schedule.showAll', { count: terms.termMonths })}
            onPress={() => setIsExpanded(true)}
          />
        )}
      </RowGroup>
    </Section>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: spacing.md, paddingVertical: spacing.md },
  number: { minWidth: 22 },
  numberRange: { minWidth: 62 },
  payment: {
    flex: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    columnGap: spacing.sm,
  },
  amount: { fontFamily: fonts.semiBold },
});
