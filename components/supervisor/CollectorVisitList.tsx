import { useCallback, useState } from 'react';

import { ReadOnlyBanner } from '@/components/credit/ReadOnlyBanner';
import { VisitList } from '@/components/route/VisitList';
import { Banner } from '@/components/ui/Banner';
import { useIsRouteClosed } from '@/hooks/clock';
import type { Refresh } from '@/hooks/refresh';
import { useTranslation } from '@/hooks/translation';
import type { RouteView, VisitSummary } from '@/lib/db/route-view';

import { ReassignRow } from './ReassignRow';
import { ReassignSheet } from './ReassignSheet';

interface CollectorVisitListProps {
  view: RouteView;
  refresh: Refresh;
}

export function CollectorVisitList({ view, refresh }: CollectorVisitListProps) {
  const { t } = useTranslation();
  const isClosed = useIsRouteClosed(view.route);
  const [selectedVisit, setSelectedVisit] = useState<VisitSummary | null>(null);

  const renderReassignRow = useCallback(
    (visit: VisitSummary) =>
      visit.status === 'pending' && (
        <ReassignRow visit={visit} onPress={() => setSelectedVisit(visit)} />
      ),
    [],
  );

  const header = (
    <>
      {isClosed && <ReadOnlyBanner reason="closed" />}
      {!isClosed && view.route.downloadedAt === null && (
        <Banner tone="warning" icon="download" message={t('supervisor.route.notDownloaded')} />
      )}
    </>
  );

  return (
    <>
      <VisitList
        view={view}
        header={header}
        renderCardFooter={isClosed ? undefined : renderReassignRow}
        isRefreshing={refresh.isRefreshing}
        onRefresh={refresh.refreshNow}
      />
      {selectedVisit && (
        <ReassignSheet
          visitId={selectedVisit.id}
          borrower={selectedVisit.borrower}
          route={view.route}
          onClose={() => setSelectedVisit(null)}
        />
      )}
    </>
  );
}
