import { useRouter } from 'expo-router';

import { ScreenFooter } from '@/components/ui/ScreenFooter';
import { useReadOnlyReason } from '@/hooks/read-only-reason';
import type { CreditDetail } from '@/lib/db/credits';

import { AddressDistanceChip } from './AddressDistanceChip';
import { CreditTabs } from './CreditTabs';
import { ReadOnlyBanner } from './ReadOnlyBanner';
import { ProcedureButton, SecondaryVisitActions } from './VisitActions';

export function CollectorCreditDetail({ detail }: { detail: CreditDetail }) {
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
          <ReadOnlyBanner reason={readOnlyReason} />
        ) : (
          <SecondaryVisitActions visitId={visit.id} />
        )}
        {(!isReadOnly || hasDraft) && <ProcedureButton visitId={visit.id} hasDraft={hasDraft} />}
      </ScreenFooter>
    </>
  );
}
