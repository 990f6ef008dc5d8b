import { useMemo } from 'react';

import { useOpenVisit } from '@/hooks/open-visit';
import { useTranslation } from '@/hooks/translation';
import { useSortedVisits } from '@/hooks/visit-sort';
import type { RouteView } from '@/lib/db/route-view';
import type { MapMarker } from '@/lib/device/services';

import { RaisedGuaranteePin, VisitPin } from './Pin';

// Where pins overlap, the pending visit that comes first is on top.
const Z_INDEXES = { guarantee: 1, finishedVisit: 2, lastPendingVisit: 3 };

export function useRouteMarkers(view: RouteView): MapMarker[] {
  const { t } = useTranslation();
  const openVisit = useOpenVisit();
  const { sortedVisits, nextVisit } = useSortedVisits(view);
  const { guaranteePins } = view;

  return useMemo(() => {
    const visitMarkers = sortedVisits.flatMap(({ visit, number }) => {
      const { id, point, status, borrower } = visit;
      const isNext = id === nextVisit?.visit.id;
      const pendingZIndex = Z_INDEXES.lastPendingVisit + sortedVisits.length - number;

      if (!point) {
        return [];
      }

      return {
        id,
        point,
        accessibilityLabel: t('map.visitPin', {
          number,
          name: borrower.fullName,
          status: t(`terms.visitStatus.${status}`),
        }),
        content: <VisitPin status={status} number={number} isLarge={isNext} />,
        appearanceKey: `${status}:${number}:${isNext}`,
        zIndex: status === 'pending' ? pendingZIndex : Z_INDEXES.finishedVisit,
        onPress: () => openVisit(id),
      };
    });

    const guaranteeMarkers = guaranteePins.map(({ visitId, guarantee, point }) => ({
      id: guarantee.id,
      point,
      accessibilityLabel: t('map.guaranteePin', { description: guarantee.description }),
      content: <RaisedGuaranteePin kind={guarantee.kind} />,
      appearanceKey: guarantee.kind,
      zIndex: Z_INDEXES.guarantee,
      onPress: () => openVisit(visitId),
    }));

    return [...visitMarkers, ...guaranteeMarkers];
  }, [sortedVisits, nextVisit, guaranteePins, openVisit, t]);
}
