import { Banner } from '@/components/ui/Banner';
import { DetailRow } from '@/components/ui/DetailRow';
import { RowGroup } from '@/components/ui/RowGroup';
import { ScreenContent } from '@/components/ui/Screen';
import { Section } from '@/components/ui/Section';
import { useTranslation } from '@/hooks/translation';
import { getAgreementReference } from '@/lib/agreement/document';
import type { Agreement } from '@/lib/db/agreements';
import { formatMoney } from '@/lib/domain/money';

import { ConditionsBanner } from './ConditionsBanner';
import { DocumentFooter } from './DocumentFooter';
import { PaymentSchedule } from './PaymentSchedule';
import { SignatureCard } from './SignatureCard';
import { TermsCard } from './TermsCard';

export function AgreementContent({ agreement }: { agreement: Agreement }) {
  const { t, formatDate } = useTranslation();
  const { offer, credit } = agreement;

  return (
    <>
      {/* Focusable, so that a hardware keyboard can scroll content that has no control. */}
      <ScreenContent focusable>
        <TermsCard quote={offer} />
        {offer.signature ? (
          <SignatureCard signature={offer.signature} />
        ) : (
          <Banner
            tone="warning"
            icon="create-outline"
            message={t('agreement.signature.unsigned')}
          />
        )}
        <PaymentSchedule terms={offer} firstPaymentDate={offer.firstPaymentDate} />
        <ConditionsBanner />
        <Section title={t('agreement.details.title')}>
          <RowGroup>
            <DetailRow
              label={t('agreement.details.reference')}
              value={getAgreementReference(agreement)}
            />
            <DetailRow label={t('agreement.details.date')} value={formatDate(agreement.date)} />
            <DetailRow label={t('agreement.details.creditor')} value={credit.clientName} />
            <DetailRow label={t('credit.info.creditNumber')} value={credit.id} />
            <DetailRow
              label={t('credit.account.balanceAsOf', { date: formatDate(offer.balanceAsOfDate) })}
              value={formatMoney(offer.balanceCents)}
            />
            <DetailRow label={t('agreement.details.collector')} value={agreement.collectorName} />
          </RowGroup>
        </Section>
      </ScreenContent>
      <DocumentFooter agreement={agreement} />
    </>
  );
}
