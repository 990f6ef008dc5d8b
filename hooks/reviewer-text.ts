import { useSession } from '@/context/session';
import type { Procedure } from '@/lib/api/generated';

import { useTranslation } from './translation';

/** Says who reviewed a procedure and when. Returns null until it is reviewed. */
export function useReviewerText({
  reviewedAt,
  reviewedByName,
}: Pick<Procedure, 'reviewedAt' | 'reviewedByName'>): string | null {
  const { t, formatDateTime } = useTranslation();
  const { user } = useSession();

  if (reviewedAt === null || reviewedByName === null) {
    return null;
  }

  return t('supervisor.review.reviewedBy', {
    name: reviewedByName,
    dateTime: formatDateTime(reviewedAt, user.timeZone),
  });
}
