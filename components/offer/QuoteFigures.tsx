import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Divider } from '@/components/ui/Divider';
import { LargeAmount } from '@/components/ui/LargeAmount';
import { StatRow } from '@/components/ui/StatRow';
import { colors, tones } from '@/constants/colors';
import { useTranslation } from '@/hooks/translation';
import { formatMoney } from '@/lib/domain/money';
import { getDiscountCents, type Quote } from '@/lib/domain/offers';
import { getLastPaymentCents } from '@/lib/domain/payment-schedule';

const PALETTES = {
  plain: {
    text: colors.text,
    secondary: colors.textSecondary,
    discount: tones.success.foreground,
    divider: colors.divider,
  },
  summary: {
    text: colors.onPrimary,
    secondary: colors.onPrimarySecondary,
    discount: colors.onPrimarySuccess,
    divider: colors.onPrimaryControl,
  },
};

interface QuoteFiguresProps {
  quote: Quote;
  /** The variant of the card that contains the figures. */
  variant: keyof typeof PALETTES;
}

export function QuoteFigures({ quote, variant }: QuoteFiguresProps) {
  const { t } = useTranslation();
  const palette = PALETTES[variant];
  const discountCents = getDiscountCents(quote);
  const lastPaymentCents = getLastPaymentCents(quote);

  const total = { label: t('offer.total'), value: formatMoney(quote.totalCents) };
  const coverage = { label: t('offer.covers'), value: t(`offer.coverage.${quote.appliedKind}`) };
  const discount = {
    label: t('offer.discount'),
    value: formatMoney(discountCents),
    valueColor: palette.discount,
  };

  return (
    <>
      <View>
        <View style={styles.payment}>
          <LargeAmount cents={quote.paymentCents} variant="title" color={palette.text} />
          <AppText color={palette.secondary}>
            {quote.totalCents === 0
              ? t('offer.nothingToPay')
              : t('offer.term', { count: quote.termMonths })}
          </AppText>
        </View>
        {lastPaymentCents !== quote.paymentCents && (
          <AppText variant="caption" color={palette.secondary}>
            {t('offer.lastPayment', { amount: formatMoney(lastPaymentCents) })}
          </AppText>
        )}
      </View>
      <Divider color={palette.divider} />
      <StatRow
        variant={variant}
        stats={discountCents > 0 ? [total, discount, coverage] : [total, coverage]}
      />
    </>
  );
}

const styles = StyleSheet.create({
  payment: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'baseline', columnGap: 6 },
});
