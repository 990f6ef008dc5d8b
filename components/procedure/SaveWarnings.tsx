import { LocationWarnings } from '@/components/location/LocationWarnings';
import { Banner, ErrorBanner } from '@/components/ui/Banner';
import { useSession } from '@/context/session';
import { useClockValue } from '@/hooks/clock';
import type { LiveLocation } from '@/hooks/live-location';
import { useTranslation } from '@/hooks/translation';
import type { Borrower } from '@/lib/api/generated';
import { getLocalTime } from '@/lib/domain/dates';
import { computeDistanceM, formatDistance } from '@/lib/domain/distance';
import { getRegisteredPoint } from '@/lib/domain/pin-point';
import { isOffSite, isOutsideContactHours } from '@/lib/domain/review-flags';

interface SaveWarningsProps {
  location: LiveLocation;
  borrower: Borrower;
}

/** One banner for each condition that would affect a procedure saved now. None prevents the save. */
export function SaveWarnings({ location, borrower }: SaveWarningsProps) {
  const { t } = useTranslation();
  const { user, company } = useSession();
  const isOutsideHours = useClockValue((nowMs) =>
    isOutsideContactHours(getLocalTime(nowMs, user.timeZone), company.contactHours),
  );

  const { fix } = location;
  const registeredPoint = getRegisteredPoint(borrower);
  const distanceM = fix && registeredPoint && Math.round(computeDistanceM(fix, registeredPoint));

  return (
    <>
      <LocationWarnings location={location} />
      {distanceM !== null && isOffSite(distanceM) && (
        <Banner
          tone="danger"
          icon="flag"
          message={t('procedure.warnings.offSite', { distance: formatDistance(distanceM) })}
        />
      )}
      {fix?.isMocked && <ErrorBanner message={t('procedure.warnings.mockLocation')} />}
      {isOutsideHours && (
        <Banner
          tone="warning"
          icon="time"
          message={t('procedure.warnings.outsideContactHours', company.contactHours)}
        />
      )}
    </>
  );
}
