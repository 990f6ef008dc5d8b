import { Icon } from '@/components/ui/Icon';
import { ListRow } from '@/components/ui/ListRow';
import { RowGroup } from '@/components/ui/RowGroup';
import { Section } from '@/components/ui/Section';
import { IconTile } from '@/components/ui/Tile';
import { colors } from '@/constants/colors';
import { useTranslation } from '@/hooks/translation';
import { formatMoney } from '@/lib/domain/money';
import type { IneligibleProduct } from '@/lib/domain/offers';

import { PRODUCT_ICONS } from './product-icons';

interface OtherAmountListProps {
  ineligibleProducts: IneligibleProduct[];
  onTry: (productId: string, capacityCents: number) => void;
}

function OtherAmountRow({
  product,
  nearestCapacityCents,
  onTry,
}: IneligibleProduct & Pick<OtherAmountListProps, 'onTry'>) {
  const { t } = useTranslation();
  const tile = <IconTile icon={PRODUCT_ICONS[product.kind]} />;

  if (nearestCapacityCents === null) {
    return (
      <ListRow
        title={product.name}
        titleColor={colors.textSecondary}
        subtitle={t('offer.otherAmount.neverQualifies', {
          minimum: formatMoney(product.minPaymentCents),
        })}
        leading={tile}
      />
    );
  }

  return (
    <ListRow
      title={product.name}
      subtitle={t('offer.otherAmount.qualifiesAt', { amount: formatMoney(nearestCapacityCents) })}
      leading={tile}
      trailing={<Icon name="chevron-forward" size={18} />}
      onPress={() => onTry(product.id, nearestCapacityCents)}
    />
  );
}

export function OtherAmountList({ ineligibleProducts, onTry }: OtherAmountListProps) {
  const { t } = useTranslation();

  return (
    <Section title={t('offer.otherAmount.title')}>
      <RowGroup>
        {ineligibleProducts.map((entry) => (
          <OtherAmountRow key={entry.product.id} {...entry} onTry={onTry} />
        ))}
      </RowGroup>
    </Section>
  );
}
