import { Banner } from '@/components/ui/Banner';
import { useSession } from '@/context/session';
import { useTranslation } from '@/hooks/translation';
import type { StoredProcedure } from '@/lib/db/procedures';
import { formatDistance } from '@/lib/domain/distance';

/** Explains each review flag of a procedure. */
export function FlagBanners({ procedure }: { procedure: StoredProcedure }) {
  const { t } = useTranslation();
  const { company } = useSession();
  const values = { ...company.contactHours, distance: formatDistance(procedure.distanceM ?? 0) };

  return procedure.reviewFlags.map((flag) => (
    <Banner
      key={flag}
      tone="danger"
      icon="flag"
      message={t(`supervisor.procedure.flags.${flag}`, values)}
    />
  ));
}
