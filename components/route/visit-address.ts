import type { VisitSummary } from '@/lib/db/route-view';
import { splitAddress } from '@/lib/domain/address';
import { computeDistanceM, formatDistance, type GeoPoint } from '@/lib/domain/distance';
import type { Translator } from '@/lib/i18n/translator';

/** "Zempoala 214, Narvarte · a 40 m". The distance needs both `position` and the visit's point. */
export function formatVisitAddress(
  { borrower, point }: VisitSummary,
  position: GeoPoint | null,
  t: Translator['t'],
): string {
  const { street } = splitAddress(borrower.addressText);

  if (!position || !point) {
    return street;
  }

  const distance = formatDistance(computeDistanceM(position, point));

  return `${street} · ${t('route.card.distance', { distance })}`;
}
