import { Banner } from '@/components/ui/Banner';
import type { LiveLocation } from '@/hooks/live-location';
import { useTranslation } from '@/hooks/translation';
import { isSignalWeak } from '@/lib/domain/fix-quality';

import { LocationAccessBanner } from './LocationAccessBanner';

/** Says why the fix is missing or imprecise. */
export function LocationWarnings({ location }: { location: LiveLocation }) {
  const { t } = useTranslation();
  const { access, fix } = location;

  if (access === 'granted' && fix && isSignalWeak(fix.accuracyM)) {
    return <Banner tone="warning" icon="warning" message={t('location.weakSignal')} />;
  }

  return <LocationAccessBanner location={location} />;
}
