import { Keyboard } from 'react-native';
import { useKeyboardState } from 'react-native-keyboard-controller';

import { AppText } from '@/components/ui/AppText';
import { Button } from '@/components/ui/Button';
import { SegmentedControl } from '@/components/ui/SegmentedControl';
import type { OfferForm } from '@/hooks/offer-form';
import { useTranslation } from '@/hooks/translation';
import type { Credit } from '@/lib/api/generated';
import {
  createNoSolutionOffer,
  createProductOffer,
  type OfferFields,
  type Quote,
} from '@/lib/domain/offers';

const RESPONSES = ['accepted', 'considering', 'rejected'] as const;

interface ResponseActionsProps {
  credit: Credit;
  form: OfferForm;
  isSaving: boolean;
  onSave: (offer: OfferFields) => void;
  onAccept: (quote: Quote) => void;
}

export function ResponseActions({
  credit,
  form,
  isSaving,
  onSave,
  onAccept,
}: ResponseActionsProps) {
  const { t } = useTranslation();
  const isKeyboardVisible = useKeyboardState((state) => state.isVisible);
  const { capacityCents, evaluation, selectedQuote, response, isStale } = form;

  function submitResponse() {
    if (selectedQuote && response === 'accepted') {
      onAccept(selectedQuote);
    } else if (selectedQuote && response !== null) {
      onSave(createProductOffer(selectedQuote, response));
    }
  }

  // The keyboard hides the products, and an amount that is half typed must not be saved.
  if (isKeyboardVisible || capacityCents === null) {
    return (
      <Button
        label={t('offer.showOptions')}
        isDisabled={capacityCents === null}
        onPress={() => Keyboard.dismiss()}
      />
    );
  }

  if (evaluation?.quotes.length === 0) {
    return (
      <Button
        label={t('offer.recordNoSolution')}
        isDisabled={isStale}
        isLoading={isSaving}
        onPress={() => onSave(createNoSolutionOffer(capacityCents, credit))}
      />
    );
  }

  if (!selectedQuote) {
    return <Button label={t('offer.selectProduct')} isDisabled onPress={submitResponse} />;
  }

  return (
    <>
      <AppText variant="label">{t('offer.response')}</AppText>
      <SegmentedControl
        label={t('offer.response')}
        options={RESPONSES.map((value) => ({ value, label: t(`terms.offerResponse.${value}`) }))}
        value={response}
        onChange={(value) => !isSaving && form.selectResponse(value)}
      />
      <Button
        label={t(response === 'accepted' ? 'offer.continueToAgreement' : 'offer.save')}
        isDisabled={isStale || response === null}
        isLoading={isSaving}
        onPress={submitResponse}
      />
    </>
  );
}
