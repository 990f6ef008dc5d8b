import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { ConditionsBanner } from '@/components/agreement/ConditionsBanner';
import { PaymentSchedule } from '@/components/agreement/PaymentSchedule';
import { SignatureCard } from '@/components/agreement/SignatureCard';
import { SignatureSheet } from '@/components/agreement/SignatureSheet';
import { TermsCard } from '@/components/agreement/TermsCard';
import { ConfirmSheet } from '@/components/ui/ConfirmSheet';
import { DateField } from '@/components/ui/DateField';
import { FieldError } from '@/components/ui/FieldError';
import { Screen, ScreenContent } from '@/components/ui/Screen';
import { StackHeader } from '@/components/ui/StackHeader';
import { useToday } from '@/hooks/clock';
import { useHardwareBack } from '@/hooks/navigation';
import { useTranslation } from '@/hooks/translation';
import type { Signature } from '@/lib/api/generated';
import { createAcceptedOffer, type Quote } from '@/lib/domain/offers';
import { getFirstPaymentWindow } from '@/lib/domain/payment-schedule';

import { AgreementStepFooter } from './AgreementStepFooter';
import type { StepProps } from './step-props';

interface AgreementStepProps extends StepProps {
  quote: Quote;
  onBack: () => void;
}

export function AgreementStep({
  detail: { borrower },
  quote,
  warnings,
  isSaving,
  onSave,
  onBack,
}: AgreementStepProps) {
  const { t, formatDate } = useTranslation();
  const { startDate, defaultDate, endDate } = getFirstPaymentWindow(useToday());
  const [firstPaymentDate, setFirstPaymentDate] = useState(defaultDate);
  const [signature, setSignature] = useState<Signature>([]);
  const [isSigning, setIsSigning] = useState(false);
  const [pendingChange, setPendingChange] = useState<{ apply: () => void } | null>(null);

  const isSigned = signature.length > 0;
  const isDateValid = firstPaymentDate >= startDate && firstPaymentDate <= endDate;
  const lastDate = formatDate(endDate, 'dayMonth');

  /** A signature is valid only for the terms that were signed, so a change must remove it. */
  function requestChange(apply: () => void) {
    if (isSigned) {
      setPendingChange({ apply });
    } else {
      apply();
    }
  }

  function confirmChange() {
    setSignature([]);
    setPendingChange(null);
    pendingChange?.apply();
  }

  function changeDate(date: string) {
    if (date !== firstPaymentDate) {
      requestChange(() => setFirstPaymentDate(date));
    }
  }

  function handleBack() {
    if (!isSaving) {
      requestChange(onBack);
    }
  }

  function finishSigning(strokes: Signature) {
    setSignature(strokes);
    setIsSigning(false);
  }

  useHardwareBack(handleBack);

  return (
    <Screen>
      <StackHeader title={t('agreement.title')} subtitle={borrower.fullName} onLeave={handleBack} />
      <ScreenContent contentContainerStyle={isSaving && styles.saving}>
        {warnings}
        <TermsCard quote={quote} />
        {quote.totalCents > 0 && (
          <View>
            <DateField
              label={t('agreement.firstPayment.label')}
              hint={t('agreement.firstPayment.window', { lastDate })}
              value={firstPaymentDate}
              suggestedRange={{ startDate, endDate }}
              isInvalid={!isDateValid}
              onChange={changeDate}
            />
            {!isDateValid && (
              <FieldError message={t('agreement.firstPayment.outOfRange', { lastDate })} />
            )}
          </View>
        )}
        {isSigned && <SignatureCard signature={signature} onEdit={() => setIsSigning(true)} />}
        <PaymentSchedule terms={quote} firstPaymentDate={isDateValid ? firstPaymentDate : null} />
        <ConditionsBanner />
      </ScreenContent>
      <AgreementStepFooter
        isSigned={isSigned}
        isDisabled={!isDateValid}
        isSaving={isSaving}
        onSign={() => setIsSigning(true)}
        onSave={() => onSave(createAcceptedOffer(quote, firstPaymentDate, signature))}
      />
      {isSigning && (
        <SignatureSheet
          borrowerName={borrower.fullName}
          terms={quote}
          initialSignature={signature}
          onClose={finishSigning}
        />
      )}
      {pendingChange && (
        <ConfirmSheet
          title={t('agreement.discardSignature.title')}
          message={t('agreement.discardSignature.message')}
          confirmLabel={t('agreement.discardSignature.confirm')}
          onConfirm={confirmChange}
          onCancel={() => setPendingChange(null)}
        />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  saving: { pointerEvents: 'none' },
});
