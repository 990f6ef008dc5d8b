import { Banner } from '@/components/ui/Banner';
import type { LiveLocation } from '@/hooks/live-location';
import { useTranslation } from '@/hooks/translation';

const ACTION_LABELS = {
  undetermined: 'location.allow',
  denied: 'location.allow',
  blocked: 'common.openSettings',
  approximate: 'common.openSettings',
  services_disabled: 'location.enable',
} as const;

/** Renders nothing while the app has precise access. */
export function LocationAccessBanner({ location }: { location: LiveLocation }) {
  const { t } = useTranslation();
  const { access, requestAccess } = location;

  if (access === null || access === 'granted') {
    return null;
  }

  return (
    <Banner
      tone="warning"
      icon="location"
      message={t(`location.access.${access}`)}
      action={{ label: t(ACTION_LABELS[access]), onPress: requestAccess }}
    />
  );
}
