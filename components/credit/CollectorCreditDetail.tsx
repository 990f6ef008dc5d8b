import { useRouter } from 'expo-router';

import { Banner } from '@/components/ui/Banner';
import { ScreenFooter } from '@/components/ui/ScreenFooter';
import { useReadOnlyReason } from '@/hooks/read-only-reason';
import { useTranslation } from '@/hooks/translation';
import type { CreditDetail } from '@/lib/db/credits';

import { AddressDistanceChip } from './AddressDistanceChip';
import { CreditTabs } from './CreditTabs';
import { ProcedureButton, SecondaryVisitActions } from './VisitActions';

export function CollectorCreditDetail({ detail }: { detail: CreditDetail }) {
  const { t } = useTranslation();
  const router = useRouter();
  const { visit, borrower, hasDraft } = detail;
  const readOnlyReason = useReadOnlyReason(detail);
  const isReadOnly = readOnlyReason !== null;

  function locateGuarantee(guaranteeId: string): void {
    router.navigate(`/visit/${visit.id}/geolocate?guaranteeId=${guaranteeId}`);
  }

  return (
    <>
      <CreditTabs
        detail={detail}
        distanceChip={<AddressDistanceChip borrower={borrower} />}
        onLocateGuarantee={isReadOnly ? undefined : locateGuarantee}
      />
      <ScreenFooter>
        {isReadOnly ? (
          <Banner
            tone="warning"
            icon="lock-closed"
            message={t(readOnlyReason === 'closed' ? 'route.closed' : 'credit.reassigned')}
          />
        ) : (
          <SecondaryVisitActions visitId={visit.id} />
        )}
        {(!isReadOnly || hasDraft) && <ProcedureButton visitId={visit.id} hasDraft={hasDraft} />}
      </ScreenFooter>
    </>
  );
}
