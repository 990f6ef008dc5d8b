import { memo, useCallback, useState } from 'react';

import { ReadOnlyBanner } from '@/components/credit/ReadOnlyBanner';
import { FailedItemsBanner } from '@/components/sync/FailedItemsBanner';
import { IconButton } from '@/components/ui/IconButton';
import { useIsRouteClosed } from '@/hooks/clock';
import { useLastPosition } from '@/hooks/last-position';
import { useLiveLocation } from '@/hooks/live-location';
import { useRouteRefresh } from '@/hooks/route-refresh';
import { useTranslation } from '@/hooks/translation';
import type { RouteView } from '@/lib/db/route-view';
import type { GeoPoint } from '@/lib/domain/distance';

import { AssignmentNotice } from './AssignmentNotice';
import { EarlierDraftBanners } from './EarlierDraftBanners';
import { RouteSummaryCard } from './RouteSummaryCard';
import { SortNotice } from './SortNotice';
import { SortSheet } from './SortSheet';
import { SyncFirstSheet } from './SyncFirstSheet';
import { VisitList } from './VisitList';

interface RouteContentProps {
  view: RouteView;
  position: GeoPoint | null;
  onOpenSortSheet: () => void;
}

/** Memoized, because its parent renders on each fix and on each change of focus. */
const RouteContent = memo(function RouteContent({
  view,
  position,
  onOpenSortSheet,
}: RouteContentProps) {
  const { t } = useTranslation();
  const { date, visitSort } = view.route;
  const isClosed = useIsRouteClosed(view.route);
  const { refreshRoute, isRefreshing, isBlocked, cancelRefresh } = useRouteRefresh(date);

  const header = (
    <>
      <RouteSummaryCard view={view} isDownloading={isRefreshing} onDownload={refreshRoute} />
      {isClosed && <ReadOnlyBanner reason="closed" />}
      <FailedItemsBanner />
      <AssignmentNotice view={view} />
      <EarlierDraftBanners />
    </>
  );

  const sortButton = (
    <IconButton
      icon="swap-vertical"
      variant={visitSort.kind === 'assigned' ? 'outlined' : 'filled'}
      label={t('route.sort.title')}
      onPress={onOpenSortSheet}
    />
  );

  return (
    <>
      <VisitList
        view={view}
        position={position}
        header={header}
        sortButton={sortButton}
        sortNotice={<SortNotice sort={visitSort} />}
        // The download button shows the progress of a pull too.
        isRefreshing={false}
        onRefresh={refreshRoute}
      />
      {isBlocked && (
        <SyncFirstSheet
          isDownloading={isRefreshing}
          onDownload={refreshRoute}
          onClose={cancelRefresh}
        />
      )}
    </>
  );
});

export function DownloadedRoute({ view }: { view: RouteView }) {
  const location = useLiveLocation({ shouldPrompt: false });
  const position = useLastPosition(location);
  const [isSortSheetOpen, setIsSortSheetOpen] = useState(false);
  const openSortSheet = useCallback(() => setIsSortSheetOpen(true), []);

  return (
    <>
      <RouteContent view={view} position={position} onOpenSortSheet={openSortSheet} />
      {isSortSheetOpen && (
        <SortSheet view={view} location={location} onClose={() => setIsSortSheetOpen(false)} />
      )}
    </>
  );
}
