import { Button } from '@/components/ui/Button';
import { ScreenFooter } from '@/components/ui/ScreenFooter';
import { useTranslation } from '@/hooks/translation';

interface AgreementStepFooterProps {
  isSigned: boolean;
  isDisabled: boolean;
  isSaving: boolean;
  onSign: () => void;
  onSave: () => void;
}

export function AgreementStepFooter({
  isSigned,
  isDisabled,
  isSaving,
  onSign,
  onSave,
}: AgreementStepFooterProps) {
  const { t } = useTranslation();
  const saveProps = { isDisabled, isLoading: isSaving, onPress: onSave };

  if (isSigned) {
    return (
      <ScreenFooter>
        <Button label={t('agreement.save')} {...saveProps} />
      </ScreenFooter>
    );
  }

  // Sign is where the previous step's button was, so a double tap there cannot save.
  return (
    <ScreenFooter>
      <Button
        variant="secondary"
        size="compact"
        label={t('agreement.saveUnsigned')}
        {...saveProps}
      />
      <Button
        icon="create-outline"
        label={t('agreement.signature.sign')}
        isDisabled={isDisabled || isSaving}
        onPress={onSign}
      />
    </ScreenFooter>
  );
}
