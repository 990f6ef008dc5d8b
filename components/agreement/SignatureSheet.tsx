import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Button } from '@/components/ui/Button';
import { Sheet } from '@/components/ui/Sheet';
import { spacing } from '@/constants/spacing';
import { useTranslation } from '@/hooks/translation';
import type { Signature } from '@/lib/api/generated';
import { formatMoney } from '@/lib/domain/money';
import type { OfferTerms } from '@/lib/domain/offer-terms';

import { ConditionsBanner } from './ConditionsBanner';
import { SignaturePad } from './SignaturePad';

interface SignatureSheetProps {
  borrowerName: string;
  terms: OfferTerms;
  initialSignature: Signature;
  /** Receives the strokes however the sheet closes, so a stray touch outside it loses nothing. */
  onClose: (signature: Signature) => void;
}

/**
 * The pad is in the sheet's footer, which is outside every scroll view and outside the native stack.
 * Neither scrolling nor the iOS back swipe can take over a stroke there.
 */
export function SignatureSheet({
  borrowerName,
  terms,
  initialSignature,
  onClose,
}: SignatureSheetProps) {
  const { t } = useTranslation();
  const [signature, setSignature] = useState(initialSignature);

  const footer = (
    <>
      <SignaturePad signature={signature} onChange={setSignature} />
      <View style={styles.buttons}>
        <Button
          variant="secondary"
          icon="trash-outline"
          label={t('agreement.signature.clear')}
          isDisabled={signature.length === 0}
          onPress={() => setSignature([])}
          style={styles.button}
        />
        <Button
          label={t('agreement.signature.done')}
          onPress={() => onClose(signature)}
          style={styles.button}
        />
      </View>
    </>
  );

  return (
    <Sheet
      title={t('agreement.signature.title')}
      subtitle={borrowerName}
      onClose={() => onClose(signature)}
      footer={footer}
    >
      {terms.totalCents > 0 && (
        <AppText variant="item">
          {t('agreement.signature.statement', {
            total: formatMoney(terms.totalCents),
            count: terms.termMonths,
          })}
        </AppText>
      )}
      <ConditionsBanner />
    </Sheet>
  );
}

const styles = StyleSheet.create({
  buttons: { flexDirection: 'row', gap: spacing.sm, marginTop: spacing.sm },
  button: { flex: 1 },
});
