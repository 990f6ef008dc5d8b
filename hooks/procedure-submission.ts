import { useState } from 'react';
import { Keyboard } from 'react-native';

import { useShowToast } from '@/components/ui/Toast';
import { useServices } from '@/context/services';
import { useSession } from '@/context/session';
import type { CreditDetail } from '@/lib/db/credits';
import { getLocalDate } from '@/lib/domain/dates';
import { validateProcedure, type ProcedureErrors } from '@/lib/domain/procedure-form';

import { useToday } from './clock';
import type { DraftEditor } from './draft-editor';
import type { LiveLocation } from './live-location';
import { useSaveProcedureMutation } from './procedures';
import { useTranslation } from './translation';

interface SubmissionOptions {
  detail: CreditDetail;
  editor: DraftEditor;
  location: LiveLocation;
  onInvalid: (errors: ProcedureErrors) => void;
  onSaved: () => void;
}

/** Validates and saves the form. `errors` is empty until the first attempt, then follows each edit. */
export function useProcedureSubmission({
  detail: { visit, credit },
  editor: { id, form },
  location,
  onInvalid,
  onSaved,
}: SubmissionOptions) {
  const { user } = useSession();
  const { haptics } = useServices();
  const { t } = useTranslation();
  const showToast = useShowToast();
  const today = useToday();
  const saveMutation = useSaveProcedureMutation(location);
  const [rejectedForm, setRejectedForm] = useState<typeof form | null>(null);

  const validateForm = (date: string) =>
    validateProcedure(form, { balanceCents: credit.balanceCents, today: date });

  function submitForm(): void {
    const createdAtMs = Date.now();
    const { fields, errors } = validateForm(getLocalDate(createdAtMs, user.timeZone));

    if (fields === null) {
      setRejectedForm(form);
      haptics.playFeedback('error');
      onInvalid(errors);
      return;
    }

    Keyboard.dismiss();
    saveMutation.mutate(
      { id, visitId: visit.id, createdAtMs, fields },
      {
        onSuccess({ hasFix }) {
          showToast('success', t(hasFix ? 'procedure.saved' : 'procedure.savedWithoutGps'));
          onSaved();
        },
      },
    );
  }

  // The fields of a newly selected outcome start without errors.
  const areErrorsShown = rejectedForm?.outcome === form.outcome;

  return {
    errors: areErrorsShown ? validateForm(today).errors : {},
    isSaving: saveMutation.isPending || saveMutation.isSuccess,
    submitForm,
  };
}
