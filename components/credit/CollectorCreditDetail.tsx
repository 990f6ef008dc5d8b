import { useRouter } from 'expo-router';

import { Banner } from '@/components/ui/Banner';
import { ScreenFooter } from '@/components/ui/ScreenFooter';
import { useIsRouteClosed } from '@/hooks/clock';
import { useTranslation } from '@/hooks/translation';
import type { CreditDetail } from '@/lib/db/credits';

import { AddressDistanceChip } from './AddressDistanceChip';
import { CreditTabs } from './CreditTabs';
import { ProcedureButton, SecondaryVisitActions } from './VisitActions';

export function CollectorCreditDetail({ detail }: { detail: CreditDetail }) {
  const { t } = useTranslation();
  const router = useRouter();
  const { route, visit, borrower, hasDraft } = detail;
  const isClosed = useIsRouteClosed(route);
  const isReassigned = visit.status === 'reassigned';
  const isReadOnly = isClosed || isReassigned;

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
            message={t(isReassigned ? 'credit.reassigned' : 'route.closed')}
          />
        ) : (
          <SecondaryVisitActions visitId={visit.id} />
        )}
        {(!isReadOnly || hasDraft) && <ProcedureButton visitId={visit.id} hasDraft={hasDraft} />}
      </ScreenFooter>
    </>
  );
}
