import { EmptyState } from '@/components/ui/EmptyState';
import { useTranslation } from '@/hooks/translation';
import type { Credit, SolutionProduct } from '@/lib/api/generated';
import { listApplicableProducts } from '@/lib/domain/offers';

const REASON_ICONS = {
  noBalance: 'checkmark-done-outline',
  noCatalogue: 'file-tray-outline',
  noCapacity: 'wallet-outline',
  noEligibleProduct: 'pricetags-outline',
} as const;

interface NoQuoteStateProps {
  credit: Credit;
  products: SolutionProduct[];
  hasCapacity: boolean;
}

function getReason({
  credit,
  products,
  hasCapacity,
}: NoQuoteStateProps): keyof typeof REASON_ICONS {
  if (listApplicableProducts(products, credit).length === 0) {
    return credit.balanceCents === 0 ? 'noBalance' : 'noCatalogue';
  }

  return hasCapacity ? 'noEligibleProduct' : 'noCapacity';
}

export function NoQuoteState(props: NoQuoteStateProps) {
  const { t } = useTranslation();
  const reason = getReason(props);

  return (
    <EmptyState
      icon={REASON_ICONS[reason]}
      title={t(`offer.empty.${reason}.title`)}
      message={t(`offer.empty.${reason}.message`)}
    />
  );
}
