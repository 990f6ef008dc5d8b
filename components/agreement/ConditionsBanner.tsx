import { Banner } from '@/components/ui/Banner';
import { useTranslation } from '@/hooks/translation';

export function ConditionsBanner() {
  const { t } = useTranslation();

  return <Banner tone="info" icon="shield-checkmark" message={t('agreement.conditions')} />;
}
