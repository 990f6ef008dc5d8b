import { Banner } from '@/components/ui/Banner';
import { Section } from '@/components/ui/Section';
import { useTranslation } from '@/hooks/translation';
import { formatDistance } from '@/lib/domain/distance';
import type { VisitSort } from '@/lib/domain/visit-sort';

/** Names the order of the list unless it is the assigned one. */
export function SortNotice({ sort }: { sort: VisitSort }) {
  const { t } = useTranslation();

  if (sort.kind === 'assigned') {
    return null;
  }

  if (sort.kind !== 'shortest_path') {
    return <Section title={t(`route.sort.${sort.kind}.title`)} />;
  }

  const message =
    sort.savedM > 0
      ? t('route.sort.saved', { distance: formatDistance(sort.savedM) })
      : t('route.sort.nothingSaved');

  return <Banner tone="success" icon="navigate" message={message} />;
}
