import { Chip } from '@/components/ui/Chip';
import { useLiveLocation } from '@/hooks/live-location';
import { useTranslation } from '@/hooks/translation';
import type { Borrower } from '@/lib/api/generated';
import { computeDistanceM, formatDistance } from '@/lib/domain/distance';
import { getRegisteredPoint } from '@/lib/domain/pin-point';
import { isOffSite } from '@/lib/domain/review-flags';

/** The distance from the phone to the registered address, when both are known. */
export function AddressDistanceChip({ borrower }: { borrower: Borrower }) {
  const { t } = useTranslation();
  const { fix, access } = useLiveLocation({ shouldPrompt: false });
  const registeredPoint = getRegisteredPoint(borrower);

  if (access !== 'granted' || !fix || !registeredPoint) {
    return null;
  }

  const distanceM = Math.round(computeDistanceM(fix, registeredPoint));

  return (
    <Chip
      tone={isOffSite(distanceM) ? 'neutral' : 'success'}
      icon="navigate"
      label={t('credit.location.distance', { distance: formatDistance(distanceM) })}
    />
  );
}
