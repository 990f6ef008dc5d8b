import { Button } from '@/components/ui/Button';
import { EmptyState } from '@/components/ui/EmptyState';
import type { IconName } from '@/components/ui/Icon';
import { useTranslation } from '@/hooks/translation';

import type { VisitFilter } from './visit-filters';

const FILTER_ICONS: Record<VisitFilter, IconName> = {
  pending: 'checkmark-done-outline',
  visited: 'footsteps-outline',
  all: 'list-outline',
};

export function EmptyFilterState({ filter }: { filter: VisitFilter }) {
  const { t } = useTranslation();

  return (
    <EmptyState
      icon={FILTER_ICONS[filter]}
      title={t(`route.empty.${filter}.title`)}
      message={t(`route.empty.${filter}.message`)}
    />
  );
}

interface NoResultsStateProps {
  /** The number of matches that the selected filter hides. */
  hiddenCount: number;
  onShowAll: () => void;
}

export function NoResultsState({ hiddenCount, onShowAll }: NoResultsStateProps) {
  const { t } = useTranslation();
  const message =
    hiddenCount > 0
      ? t('route.noResults.otherFilter', { count: hiddenCount })
      : t('route.noResults.message');

  return (
    <EmptyState icon="search-outline" title={t('route.noResults.title')} message={message}>
      {hiddenCount > 0 && (
        <Button variant="secondary" label={t('route.noResults.showAll')} onPress={onShowAll} />
      )}
    </EmptyState>
  );
}
