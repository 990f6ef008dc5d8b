import { Button } from '@/components/ui/Button';
import { EmptyState } from '@/components/ui/EmptyState';
import { useGoBack } from '@/hooks/navigation';
import { useTranslation } from '@/hooks/translation';

export function VisitNotFoundState() {
  const { t } = useTranslation();
  const goBack = useGoBack();

  return (
    <EmptyState
      icon="folder-open-outline"
      title={t('credit.notFound.title')}
      message={t('credit.notFound.message')}
    >
      <Button label={t('common.back')} onPress={goBack} />
    </EmptyState>
  );
}
