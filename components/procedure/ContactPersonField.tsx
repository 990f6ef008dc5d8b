import { KeyboardController } from 'react-native-keyboard-controller';

import { TextField } from '@/components/ui/TextField';
import { useTranslation } from '@/hooks/translation';
import { MAX_CONTACT_PERSON_LENGTH } from '@/lib/domain/procedure-form';

import type { FieldGroupProps } from './field-props';

export function ContactPersonField({ form, errors, onChange }: FieldGroupProps) {
  const { t } = useTranslation();

  return (
    <TextField
      label={t('procedure.contactPerson')}
      value={form.contactPerson}
      autoCapitalize="words"
      autoCorrect={false}
      enterKeyHint="next"
      submitBehavior="submit"
      maxLength={MAX_CONTACT_PERSON_LENGTH}
      error={
        errors.contactPerson &&
        t('procedure.errors.tooLong', { maximum: MAX_CONTACT_PERSON_LENGTH })
      }
      onChangeText={(contactPerson) => onChange({ contactPerson })}
      onSubmitEditing={() => KeyboardController.setFocusTo('next')}
    />
  );
}
