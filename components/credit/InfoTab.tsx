import type { ReactNode } from 'react';

import { DetailRow } from '@/components/ui/DetailRow';
import { RowGroup } from '@/components/ui/RowGroup';
import { ScreenContent } from '@/components/ui/Screen';
import { usePromiseFollowUp } from '@/hooks/promise-follow-up';
import { useTranslation } from '@/hooks/translation';
import type { CreditDetail } from '@/lib/db/credits';
import { formatMoney } from '@/lib/domain/money';

import { AddressCard } from './AddressCard';
import { AgreementBanner } from './AgreementBanner';
import { PromiseBanner } from './PromiseFollowUp';

interface InfoTabProps {
  detail: CreditDetail;
  distanceChip?: ReactNode;
}

export function InfoTab({ detail, distanceChip }: InfoTabProps) {
  const { t, formatDate } = useTranslation();
  const followUp = usePromiseFollowUp(detail);
  const { borrower, credit } = detail;

  return (
    <ScreenContent focusable>
      <AddressCard detail={detail} distanceChip={distanceChip} />
      {followUp && <PromiseBanner followUp={followUp} />}
      <AgreementBanner procedures={detail.procedures} />
      <RowGroup>
        <DetailRow label={t('credit.info.creditNumber')} value={credit.id} />
        <DetailRow label={t('credit.info.product')} value={credit.productName} />
        <DetailRow label={t('credit.info.originatedOn')} value={formatDate(credit.originatedOn)} />
        <DetailRow
          label={t('credit.info.originalAmount')}
          value={formatMoney(credit.originalAmountCents)}
        />
        <DetailRow label={t('credit.info.client')} value={credit.clientName} />
        <DetailRow label={t('credit.info.borrower')} value={borrower.fullName} />
        <DetailRow
          label={t('credit.info.phone')}
          value={borrower.phoneMasked ?? t('credit.info.noPhone')}
        />
      </RowGroup>
    </ScreenContent>
  );
}
