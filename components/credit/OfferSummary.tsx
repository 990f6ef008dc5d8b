import { useRouter } from 'expo-router';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Button } from '@/components/ui/Button';
import { Chip } from '@/components/ui/Chip';
import { colors, type Tone } from '@/constants/colors';
import { radius, spacing } from '@/constants/spacing';
import { useTranslation } from '@/hooks/translation';
import type { Offer, OfferResponse } from '@/lib/api/generated';
import { formatMoney } from '@/lib/domain/money';

const RESPONSE_TONES: Record<OfferResponse, Tone> = {
  accepted: 'success',
  considering: 'info',
  rejected: 'danger',
  no_solution: 'warning',
};

export function OfferSummary({ offer }: { offer: Offer }) {
  const { t } = useTranslation();
  const router = useRouter();
  const { response, appliedKind, termMonths, paymentCents, totalCents } = offer;

  return (
    <View style={styles.summary}>
      <View style={styles.heading}>
        <AppText variant="item" style={styles.title}>
          {offer.productName ?? t('credit.offer.title')}
        </AppText>
        <Chip tone={RESPONSE_TONES[response]} label={t(`terms.offerResponse.${response}`)} />
      </View>
      <View style={styles.terms}>
        {termMonths !== null && paymentCents !== null && paymentCents > 0 && (
          <AppText>
            {t('credit.offer.payments', { count: termMonths, amount: formatMoney(paymentCents) })}
          </AppText>
        )}
        {appliedKind !== null && totalCents !== null && (
          <AppText variant="caption">
            {t('credit.offer.total', {
              kind: t(`terms.productKind.${appliedKind}`),
              amount: formatMoney(totalCents),
            })}
          </AppText>
        )}
        <AppText variant="caption">
          {t('credit.offer.capacity', { amount: formatMoney(offer.monthlyCapacityCents) })}
        </AppText>
      </View>
      {response === 'accepted' && (
        <Button
          variant="secondary"
          size="compact"
          icon="document-text-outline"
          label={t('credit.offer.openAgreement')}
          onPress={() => router.navigate(`/agreement/${offer.procedureId}`)}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  summary: {
    gap: spacing.sm,
    padding: spacing.md,
    backgroundColor: colors.surface,
    borderRadius: radius.control,
  },
  heading: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: spacing.xs,
  },
  title: { flexShrink: 1 },
  terms: { gap: 2 },
});
