import { DetailRow } from '@/components/ui/DetailRow';
import { RowGroup } from '@/components/ui/RowGroup';
import { useSession } from '@/context/session';
import { useTranslation } from '@/hooks/translation';
import type { LocationFix } from '@/lib/device/services';

import { FixAgeRow } from './FixAgeRow';

function formatCoordinates({ lat, lng }: LocationFix): string {
  return `${lat.toFixed(5)}, ${lng.toFixed(5)}`.replaceAll('-', '−');
}

interface FixDetailsProps {
  fix: LocationFix | null;
  /** When the location that a save replaces was captured. */
  capturedAt: string | null;
}

export function FixDetails({ fix, capturedAt }: FixDetailsProps) {
  const { t, formatDateTime } = useTranslation();
  const { user } = useSession();

  return (
    <RowGroup>
      <DetailRow label={t('location.coordinates')} value={fix ? formatCoordinates(fix) : '—'} />
      {fix && <FixAgeRow timestampMs={fix.timestampMs} />}
      {capturedAt !== null && (
        <DetailRow
          label={t('location.lastCapture')}
          value={formatDateTime(capturedAt, user.timeZone)}
        />
      )}
    </RowGroup>
  );
}
