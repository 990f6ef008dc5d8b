import { useRouter } from 'expo-router';
import { useState } from 'react';
import { SafeAreaView } from 'react-native-safe-area-context';

import { CreditTabs } from '@/components/credit/CreditTabs';
import { ReadOnlyBanner } from '@/components/credit/ReadOnlyBanner';
import { Button } from '@/components/ui/Button';
import { ScreenFooter } from '@/components/ui/ScreenFooter';
import { useReadOnlyReason } from '@/hooks/read-only-reason';
import { useCollectorRouteQuery, useCollectorRouteRefresh } from '@/hooks/team';
import { useTranslation } from '@/hooks/translation';
import type { CreditDetail } from '@/lib/db/credits';

import { ReassignSheet } from './ReassignSheet';
import { StaleDataBanner } from './StaleDataBanner';

export function SupervisorCreditDetail({ detail }: { detail: CreditDetail }) {
  const { t } = useTranslation();
  const router = useRouter();
  const { route, visit, borrower } = detail;
  const refresh = useCollectorRouteRefresh(route);
  const fetchedAt = useCollectorRouteQuery(route).data?.fetchedAt;
  const readOnlyReason = useReadOnlyReason(detail);
  const [isSheetOpen, setIsSheetOpen] = useState(false);

  const canReassign = readOnlyReason === null && visit.status === 'pending';
  const hasFooter = canReassign || readOnlyReason !== null || refresh.error !== null;

  const footer = (
    <ScreenFooter>
      {refresh.error && fetchedAt !== undefined && (
        <StaleDataBanner refresh={refresh} fetchedAt={fetchedAt} />
      )}
      {readOnlyReason !== null && <ReadOnlyBanner reason={readOnlyReason} />}
      {canReassign && (
        <Button
          icon="swap-horizontal"
          label={t('supervisor.reassign.title')}
          onPress={() => setIsSheetOpen(true)}
        />
      )}
    </ScreenFooter>
  );

  return (
    <>
      <CreditTabs
        detail={detail}
        onOpenProcedure={(procedureId) => router.navigate(`/procedure/${procedureId}`)}
      />
      {hasFooter ? footer : <SafeAreaView edges={['bottom']} />}
      {isSheetOpen && (
        <ReassignSheet
          visitId={visit.id}
          borrower={borrower}
          route={route}
          onClose={() => setIsSheetOpen(false)}
        />
      )}
    </>
  );
}
