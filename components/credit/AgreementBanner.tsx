import { useRouter } from 'expo-router';

import { Banner } from '@/components/ui/Banner';
import { useSession } from '@/context/session';
import { useTranslation } from '@/hooks/translation';
import type { StoredProcedure } from '@/lib/db/procedures';
import { getLocalDate } from '@/lib/domain/dates';

/** Links to the newest agreement of `procedures`, which are ordered newest first. */
export function AgreementBanner({ procedures }: { procedures: StoredProcedure[] }) {
  const { t, formatDate } = useTranslation();
  const { user } = useSession();
  const router = useRouter();
  const procedure = procedures.find(({ offer }) => offer?.response === 'accepted');

  if (!procedure) {
    return null;
  }

  const date = formatDate(getLocalDate(procedure.createdAt, user.timeZone));

  return (
    <Banner
      tone="success"
      icon="document-text"
      message={t('credit.agreement.message', { date })}
      action={{
        label: t('credit.agreement.open'),
        onPress: () => router.navigate(`/agreement/${procedure.id}`),
      }}
    />
  );
}
