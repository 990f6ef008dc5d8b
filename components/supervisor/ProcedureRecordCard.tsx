import { DetailRow } from '@/components/ui/DetailRow';
import { RowGroup } from '@/components/ui/RowGroup';
import { useSession } from '@/context/session';
import { useTranslation } from '@/hooks/translation';
import type { StoredProcedure } from '@/lib/db/procedures';
import { formatDistance } from '@/lib/domain/distance';

/** Where and when a procedure was recorded. */
export function ProcedureRecordCard({ procedure }: { procedure: StoredProcedure }) {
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
