import { Chip } from '@/components/ui/Chip';
import { useTranslation } from '@/hooks/translation';
import type { Procedure } from '@/lib/api/generated';
import { formatDistance } from '@/lib/domain/distance';

export function ReviewFlagChips({
  procedure: { reviewFlags, distanceM },
}: {
  procedure: Pick<Procedure, 'reviewFlags' | 'distanceM'>;
}) {
  const { t } = useTranslation();

  return reviewFlags.map((flag) => {
    const name = t(`terms.reviewFlag.${flag}`);
    const hasDistance = flag === 'off_site' && distanceM !== null;

    return (
      <Chip
        key={flag}
        tone="danger"
        icon="flag"
        label={hasDistance ? `${name} · ${formatDistance(distanceM)}` : name}
      />
    );
  });
}
