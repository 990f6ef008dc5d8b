import { StyleSheet } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { TextField } from '@/components/ui/TextField';
import { spacing } from '@/constants/spacing';
import { useTranslation } from '@/hooks/translation';
import { areNotesRequired, MAX_NOTES_LENGTH, MIN_NOTES_LENGTH } from '@/lib/domain/procedure-form';

import type { FieldGroupProps } from './field-props';

export function NotesField({ form, errors, onChange }: FieldGroupProps) {
  const { t } = useTranslation();
  const errorMessages = {
    too_short: t('procedure.errors.notesTooShort', { minimum: MIN_NOTES_LENGTH }),
    too_long: t('procedure.errors.tooLong', { maximum: MAX_NOTES_LENGTH }),
  };

  return (
    <TextField
      label={t(areNotesRequired(form.outcome) ? 'procedure.notesRequired' : 'procedure.notes')}
      value={form.notes}
      multiline
      maxLength={MAX_NOTES_LENGTH}
      error={errors.notes && errorMessages[errors.notes]}
      onChangeText={(notes) => onChange({ notes })}
      contentStyle={styles.input}
      trailing={
        <AppText variant="caption" style={styles.counter}>
          {form.notes.length}/{MAX_NOTES_LENGTH}
        </AppText>
      }
    />
  );
}

const styles = StyleSheet.create({
  // Margins replace the padding, so that long notes scroll between the label and the counter.
  input: {
    minHeight: 62,
    maxHeight: 124,
    marginTop: 28,
    marginBottom: spacing.xl,
    paddingTop: 0,
    paddingBottom: 0,
  },
  counter: { position: 'absolute', right: 14, bottom: 6, pointerEvents: 'none' },
});
