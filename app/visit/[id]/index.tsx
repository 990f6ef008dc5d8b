import { useLocalSearchParams } from 'expo-router';

import { CollectorCreditDetail } from '@/components/credit/CollectorCreditDetail';
import { SupervisorCreditDetail } from '@/components/supervisor/SupervisorCreditDetail';
import { QueryContent } from '@/components/ui/QueryContent';
import { Screen } from '@/components/ui/Screen';
import { StackHeader } from '@/components/ui/StackHeader';
import { UnavailableState } from '@/components/ui/UnavailableState';
import { useSession } from '@/context/session';
import { useCreditDetailQuery } from '@/hooks/credits';
import { useTranslation } from '@/hooks/translation';
import type { CreditDetail } from '@/lib/db/credits';

function CreditDetailContent({ detail }: { detail: CreditDetail | null }) {
  const { t } = useTranslation();
  const { user } = useSession();

  if (!detail) {
    return (
      <UnavailableState
        icon="folder-open-outline"
        title={t('credit.notFound.title')}
        message={t('credit.notFound.message')}
      />
    );
  }

  if (user.role === 'collector') {
    return <CollectorCreditDetail detail={detail} />;
  }

  return <SupervisorCreditDetail detail={detail} />;
}

export default function CreditDetailScreen() {
  const { t } = useTranslation();
  const { id } = useLocalSearchParams<{ id: string }>();
  const detailQuery = useCreditDetailQuery(id);
  const { borrower, credit } = detailQuery.data ?? {};

  return (
    <Screen>
      <StackHeader
        title={borrower?.fullName ?? t('credit.title')}
        subtitle={
          credit && t('credit.subtitle', { creditId: credit.id, clientName: credit.clientName })
        }
      />
      <QueryContent query={detailQuery}>
        {(detail) => <CreditDetailContent detail={detail} />}
      </QueryContent>
    </Screen>
  );
}
