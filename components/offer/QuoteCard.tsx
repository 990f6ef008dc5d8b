import { StyleSheet } from 'react-native';

import { Banner } from '@/components/ui/Banner';
import { Card } from '@/components/ui/Card';
import { ListRow } from '@/components/ui/ListRow';
import { SelectionMark } from '@/components/ui/SelectionMark';
import { IconTile } from '@/components/ui/Tile';
import { colors } from '@/constants/colors';
import { spacing } from '@/constants/spacing';
import { useTranslation } from '@/hooks/translation';
import type { ProductKind } from '@/lib/api/generated';
import { formatMoney } from '@/lib/domain/money';
import type { Quote } from '@/lib/domain/offers';

import { QuoteFigures } from './QuoteFigures';
import { PRODUCT_ICONS } from './product-icons';

const BORDER_WIDTH = 2;

interface QuoteCardProps {
  quote: Quote;
  /** The kind in the catalogue, which can differ from the quote's `appliedKind`. */
  productKind: ProductKind | undefined;
  isSelected: boolean;
  onSelect: () => void;
}

export function QuoteCard({ quote, productKind, isSelected, onSelect }: QuoteCardProps) {
  const { t } = useTranslation();
  const excessCents = quote.paymentCents - quote.monthlyCapacityCents;

  return (
    <Card
      role="radio"
      aria-checked={isSelected}
      onPress={onSelect}
      style={[styles.card, isSelected && styles.selected]}
    >
      <ListRow
        isPadded={false}
        title={quote.productName}
        subtitle={t(`terms.productKind.${quote.appliedKind}`)}
        leading={<IconTile icon={PRODUCT_ICONS[quote.appliedKind]} tone="success" />}
        trailing={<SelectionMark isSelected={isSelected} />}
      />
      <QuoteFigures quote={quote} variant="plain" />
      {productKind !== quote.appliedKind && (
        <Banner tone="info" icon="information-circle" message={t('offer.appliedAsRestructure')} />
      )}
      {excessCents > 0 && (
        <Banner
          tone="warning"
          icon="warning"
          message={t('offer.exceedsCapacity', { excess: formatMoney(excessCents) })}
        />
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: {
    gap: 10,
    padding: spacing.lg - BORDER_WIDTH,
    borderColor: colors.card,
    borderWidth: BORDER_WIDTH,
  },
  selected: { borderColor: colors.primary },
});
