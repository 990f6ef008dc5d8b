import { OfferEditor } from '@/components/offer/OfferEditor';
import { TaskQuery } from '@/components/procedure/TaskQuery';
import { VisitTask } from '@/components/procedure/VisitTask';
import { useProductsQuery } from '@/hooks/credits';
import { useTranslation } from '@/hooks/translation';

export default function OfferRoute() {
  const { t } = useTranslation();
  const productsQuery = useProductsQuery();

  return (
    <VisitTask title={t('offer.title')}>
      {(detail) => (
        <TaskQuery title={t('offer.title')} query={productsQuery}>
          {(products) => <OfferEditor detail={detail} products={products} />}
        </TaskQuery>
      )}
    </VisitTask>
  );
}
