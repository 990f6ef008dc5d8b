import { RefreshControl, useWindowDimensions } from 'react-native';

import { ProcedurePhotos } from '@/components/credit/ProcedurePhotos';
import { DetailRow } from '@/components/ui/DetailRow';
import { RowGroup } from '@/components/ui/RowGroup';
import { ScreenContent } from '@/components/ui/Screen';
import { SCREEN_GUTTER, spacing } from '@/constants/spacing';
import { useSession } from '@/context/session';
import { useCollectorRouteRefresh } from '@/hooks/team';
import { useTranslation } from '@/hooks/translation';
import type { ProcedureDetail } from '@/lib/db/procedure-detail';
import type { StoredProcedure } from '@/lib/db/procedures';
import { formatDistance } from '@/lib/domain/distance';

import { FlagBanners } from './FlagBanners';
import { ProcedureMap } from './ProcedureMap';
import { ProcedureResultCard } from './ProcedureResultCard';
import { ReviewFooter } from './ReviewFooter';

const PHOTO_COLUMN_COUNT = 3;

function computePhotoSize(windowWidth: number): number {
  const gapsWidth = 2 * SCREEN_GUTTER + (PHOTO_COLUMN_COUNT - 1) * spacing.sm;

  return Math.floor((windowWidth - gapsWidth) / PHOTO_COLUMN_COUNT);
}

function RecordCard({ procedure }: { procedure: StoredProcedure }) {
  const { t, formatDateTime } = useTranslation();
  const { timeZone } = useSession().user;
  const { accuracyM, distanceM, createdAt, serverAt } = procedure;

  return (
    <RowGroup>
      {distanceM !== null && (
        <DetailRow label={t('supervisor.procedure.distance')} value={formatDistance(distanceM)} />
      )}
      {accuracyM !== null && (
        <DetailRow
          label={t('supervisor.procedure.accuracy')}
          value={`±\u00A0${formatDistance(accuracyM)}`}
        />
      )}
      <DetailRow
        label={t('supervisor.procedure.recordedAt')}
        value={formatDateTime(createdAt, timeZone)}
      />
      {serverAt !== null && (
        <DetailRow
          label={t('supervisor.procedure.receivedAt')}
          value={formatDateTime(serverAt, timeZone)}
        />
      )}
    </RowGroup>
  );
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
        <RecordCard procedure={procedure} />
      </ScreenContent>
      <ReviewFooter procedure={procedure} />
    </>
  );
}
