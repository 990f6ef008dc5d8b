import { useRouter } from 'expo-router';
import { useState } from 'react';
import { StyleSheet } from 'react-native';
import Animated, { FadeInRight } from 'react-native-reanimated';

import { SaveWarnings } from '@/components/procedure/SaveWarnings';
import { VisitUnavailableScreen } from '@/components/procedure/VisitUnavailableScreen';
import { Banner } from '@/components/ui/Banner';
import { ConfirmSheet } from '@/components/ui/ConfirmSheet';
import { useLeaveGuard } from '@/hooks/leave-guard';
import { useLiveLocation } from '@/hooks/live-location';
import { useGoBack } from '@/hooks/navigation';
import { useOfferForm } from '@/hooks/offer-form';
import { useOfferSubmission } from '@/hooks/offer-submission';
import { useReadOnlyReason } from '@/hooks/read-only-reason';
import { useTranslation } from '@/hooks/translation';
import type { SolutionProduct } from '@/lib/api/generated';
import type { CreditDetail } from '@/lib/db/credits';
import type { OfferFields, Quote } from '@/lib/domain/offers';

import { AgreementStep } from './AgreementStep';
import { ProductStep } from './ProductStep';
import type { StepProps } from './step-props';

interface OfferEditorProps {
  detail: CreditDetail;
  products: SolutionProduct[];
}

export function OfferEditor({ detail, products }: OfferEditorProps) {
  const { visit, borrower, credit } = detail;
  const { t } = useTranslation();
  const router = useRouter();
  const goBack = useGoBack();
  const location = useLiveLocation();
  const readOnlyReason = useReadOnlyReason(detail);
  const form = useOfferForm(products, credit);
  // A copy, so that a sync cannot change the terms while the borrower reads and signs them.
  const [acceptedQuote, setAcceptedQuote] = useState<Quote | null>(null);
  const [isLeaveSheetOpen, setIsLeaveSheetOpen] = useState(false);
  const leaveScreen = useLeaveGuard(form.capacityText !== '', handleBlockedLeave);
  const { isSaving, submitOffer } = useOfferSubmission({
    visitId: visit.id,
    location,
    onSaved: handleSaved,
  });

  function handleBlockedLeave() {
    setIsLeaveSheetOpen(!isSaving);
  }

  function handleSaved(procedureId: string, { response }: OfferFields) {
    if (response === 'accepted') {
      leaveScreen(() => router.replace(`/agreement/${procedureId}`));
    } else {
      leaveScreen(() => router.dismissTo(`/visit/${visit.id}`));
    }
  }

  function discardOffer() {
    setIsLeaveSheetOpen(false);
    leaveScreen(goBack);
  }

  if (readOnlyReason !== null && !form.isStarted) {
    return <VisitUnavailableScreen title={t('offer.title')} reason={readOnlyReason} />;
  }

  const stepProps: StepProps = {
    detail,
    warnings: (
      <>
        {readOnlyReason !== null && (
          <Banner
            tone="info"
            icon="information-circle"
            message={t(`procedure.lateDraft.${readOnlyReason}`)}
          />
        )}
        <SaveWarnings location={location} borrower={borrower} />
      </>
    ),
    isSaving,
    onSave: submitOffer,
  };

  return (
    <>
      {acceptedQuote ? (
        <Animated.View entering={FadeInRight} style={styles.step}>
          <AgreementStep
            {...stepProps}
            quote={acceptedQuote}
            onBack={() => setAcceptedQuote(null)}
          />
        </Animated.View>
      ) : (
        <ProductStep {...stepProps} products={products} form={form} onAccept={setAcceptedQuote} />
      )}
      {isLeaveSheetOpen && (
        <ConfirmSheet
          title={t('offer.leave.title')}
          message={t('offer.leave.message')}
          confirmLabel={t('offer.leave.discard')}
          onConfirm={discardOffer}
          onCancel={() => setIsLeaveSheetOpen(false)}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  step: { flex: 1 },
});
