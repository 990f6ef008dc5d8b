import { RefreshControl, useWindowDimensions } from 'react-native';

import { ProcedurePhotos } from '@/components/credit/ProcedurePhotos';
import { ScreenContent } from '@/components/ui/Screen';
import { SCREEN_GUTTER, spacing } from '@/constants/spacing';
import { useCollectorRouteRefresh } from '@/hooks/team';
import type { ProcedureDetail } from '@/lib/db/procedure-detail';

import { FlagBanners } from './FlagBanners';
import { ProcedureMap } from './ProcedureMap';
import { ProcedureRecordCard } from './ProcedureRecordCard';
import { ProcedureResultCard } from './ProcedureResultCard';
import { ReviewFooter } from './ReviewFooter';

const PHOTO_COLUMN_COUNT = 3;

function computePhotoSize(windowWidth: number): number {
  const gapsWidth = 2 * SCREEN_GUTTER + (PHOTO_COLUMN_COUNT - 1) * spacing.sm;

  return Math.floor((windowWidth - gapsWidth) / PHOTO_COLUMN_COUNT);
}

export function ProcedureContent({ detail }: { detail: ProcedureDetail }) {
  const { procedure, routeKey } = detail;
  const photoSize = computePhotoSize(useWindowDimensions().width);
  // The route brings the credit, the agreement and any photo that was uploaded since.
  const { isRefreshing, refreshNow } = useCollectorRouteRefresh(routeKey);
  const refreshControl = <RefreshControl refreshing={isRefreshing} onRefresh={refreshNow} />;

  return (
    <>
      <ScreenContent refreshControl={routeKey ? refreshControl : undefined}>
        <FlagBanners procedure={procedure} />
        <ProcedureMap detail={detail} />
        <ProcedureResultCard detail={detail} />
        {procedure.photos.length > 0 && (
          <ProcedurePhotos photos={procedure.photos} photoSize={photoSize} />
        )}
        <ProcedureRecordCard procedure={procedure} />
      </ScreenContent>
      <ReviewFooter procedure={procedure} />
    </>
  );
}
