import { QuoteFigures } from '@/components/offer/QuoteFigures';
import { PRODUCT_ICONS } from '@/components/offer/product-icons';
import { Card } from '@/components/ui/Card';
import { SummaryHeading } from '@/components/ui/SummaryHeading';
import { useTranslation } from '@/hooks/translation';
import type { Quote } from '@/lib/domain/offers';

export function TermsCard({ quote }: { quote: Quote }) {
  const { t } = useTranslation();

  return (
    <Card variant="summary">
      <SummaryHeading
        icon={PRODUCT_ICONS[quote.appliedKind]}
        title={quote.productName}
        subtitle={t(`terms.productKind.${quote.appliedKind}`)}
      />
      <QuoteFigures quote={quote} variant="summary" />
    </Card>
  );
}
