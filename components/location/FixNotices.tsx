import { Banner, ErrorBanner } from '@/components/ui/Banner';
import type { LiveLocation } from '@/hooks/live-location';
import { useTranslation } from '@/hooks/translation';

import { LocationWarnings } from './LocationWarnings';

/** Says why a location cannot be saved yet, or would be imprecise. */
export function FixNotices({ location }: { location: LiveLocation }) {
  const { t } = useTranslation();
  const { fix, isUnavailable } = location;

  return (
    <>
      <LocationWarnings location={location} />
      {fix === null && !isUnavailable && (
        <Banner tone="info" icon="navigate" message={t('location.searching')} />
      )}
      {fix?.isMocked && <ErrorBanner message={t('location.mocked')} />}
    </>
  );
}
