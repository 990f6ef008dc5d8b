import { useTranslation } from '@/hooks/translation';

import { Button } from './Button';
import { EmptyState } from './EmptyState';

export function ErrorState({ onRetry }: { onRetry: () => void }) {
  const { t } = useTranslation();

  return (
    <EmptyState
      icon="alert-circle-outline"
      title={t('common.error.title')}
      message={t('common.error.message')}
    >
      <Button label={t('common.retry')} icon="refresh" onPress={onRetry} />
    </EmptyState>
  );
}
