import { StyleSheet, View } from 'react-native';

import { QuoteFigures } from '@/components/offer/QuoteFigures';
import { PRODUCT_ICONS } from '@/components/offer/product-icons';
import { AppText } from '@/components/ui/AppText';
import { Card } from '@/components/ui/Card';
import { IconTile } from '@/components/ui/Tile';
import { colors } from '@/constants/colors';
import { spacing } from '@/constants/spacing';
import { useTranslation } from '@/hooks/translation';
import type { Quote } from '@/lib/domain/offers';

export function TermsCard({ quote }: { quote: Quote }) {
  const { t } = useTranslation();

  return (
    <Card variant="summary">
      <View style={styles.heading}>
        <IconTile icon={PRODUCT_ICONS[quote.appliedKind]} tone="onPrimary" />
        <View style={styles.names}>
          <AppText variant="item" color={colors.onPrimary}>
            {quote.productName}
          </AppText>
          <AppText variant="caption" color={colors.onPrimarySecondary}>
            {t(`terms.productKind.${quote.appliedKind}`)}
          </AppText>
        </View>
      </View>
      <QuoteFigures quote={quote} variant="summary" />
    </Card>
  );
}

const styles = StyleSheet.create({
  heading: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  names: { flex: 1 },
});
