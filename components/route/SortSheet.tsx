import { LocationAccessBanner } from '@/components/location/LocationAccessBanner';
import type { IconName } from '@/components/ui/Icon';
import { RadioRow } from '@/components/ui/RadioRow';
import { RowGroup } from '@/components/ui/RowGroup';
import { Sheet } from '@/components/ui/Sheet';
import { IconTile } from '@/components/ui/Tile';
import type { LiveLocation } from '@/hooks/live-location';
import { useTranslation } from '@/hooks/translation';
import { useSaveVisitSortMutation } from '@/hooks/visit-sort';
import type { RouteView } from '@/lib/db/route-view';
import { createShortestPathSort, type VisitSort } from '@/lib/domain/visit-sort';

const SORT_OPTIONS: { kind: VisitSort['kind']; icon: IconName }[] = [
  { kind: 'assigned', icon: 'list' },
  { kind: 'shortest_path', icon: 'navigate' },
  { kind: 'most_overdue', icon: 'time' },
  { kind: 'largest_balance', icon: 'wallet' },
];

interface SortSheetProps {
  view: RouteView;
  location: LiveLocation;
  onClose: () => void;
}

export function SortSheet({ view: { route, visits }, location, onClose }: SortSheetProps) {
  const { t } = useTranslation();
  const { mutate: saveSort } = useSaveVisitSortMutation(route.id);
  const origin = location.fix;
  const missingOriginText = t(
    location.isUnavailable ? 'route.sort.needsLocation' : 'route.sort.locating',
  );

  function selectSort(kind: VisitSort['kind']): void {
    if (kind !== 'shortest_path') {
      saveSort({ kind }, { onSuccess: onClose });
    } else if (origin) {
      saveSort(createShortestPathSort(origin, visits), { onSuccess: onClose });
    }
  }

  return (
    <Sheet title={t('route.sort.title')} subtitle={t('route.sort.subtitle')} onClose={onClose}>
      <RowGroup role="radiogroup" aria-label={t('route.sort.title')}>
        {SORT_OPTIONS.map(({ kind, icon }) => {
          const isDisabled = kind === 'shortest_path' && !origin;

          return (
            <RadioRow
              key={kind}
              title={t(`route.sort.${kind}.title`)}
              subtitle={isDisabled ? missingOriginText : t(`route.sort.${kind}.description`)}
              leading={<IconTile icon={icon} />}
              isSelected={kind === route.visitSort.kind}
              isDisabled={isDisabled}
              onSelect={() => selectSort(kind)}
            />
          );
        })}
      </RowGroup>
      <LocationAccessBanner location={location} />
    </Sheet>
  );
}
