import { Chip } from '@/components/ui/Chip';
import type { LiveLocation } from '@/hooks/live-location';
import { useTranslation } from '@/hooks/translation';
import { formatDistance } from '@/lib/domain/distance';
import { isSignalWeak } from '@/lib/domain/fix-quality';

export function GpsChip({ location: { fix, isUnavailable } }: { location: LiveLocation }) {
  const { t } = useTranslation();

  if (isUnavailable) {
    return <Chip tone="warning" icon="warning" label={t('terms.reviewFlag.no_gps')} />;
  }

  if (fix === null) {
    return <Chip tone="info" icon="navigate-outline" label={t('location.chip.searching')} />;
  }

  const label =
    fix.accuracyM === null
      ? t('location.chip.located')
      : t('location.chip.accuracy', { accuracy: formatDistance(fix.accuracyM) });

  return fix.isMocked || isSignalWeak(fix.accuracyM) ? (
    <Chip tone="warning" icon="warning" label={label} />
  ) : (
    <Chip tone="success" icon="navigate" label={label} />
  );
}
