import { Chip } from '@/components/ui/Chip';
import { useSession } from '@/context/session';
import { useTranslation } from '@/hooks/translation';
import type { Borrower, Guarantee } from '@/lib/api/generated';
import { getLocalDate } from '@/lib/domain/dates';
import { getRegisteredPoint } from '@/lib/domain/pin-point';

/** Says where the pin of `target` comes from, or that it has none. */
export function CoordinatesChip({ target }: { target: Borrower | Guarantee }) {
  const { t, formatDate } = useTranslation();
  const { user } = useSession();

  if (target.capturedAt !== null) {
    const date = formatDate(getLocalDate(target.capturedAt, user.timeZone));

    return <Chip tone="info" icon="location" label={t('credit.location.captured', { date })} />;
  }

  if (getRegisteredPoint(target)) {
    return <Chip icon="location" label={t('credit.location.registered')} />;
  }

  return <Chip tone="warning" icon="help-circle" label={t('credit.location.missing')} />;
}
