import debounce from 'lodash.debounce';
import { useEffect, useState } from 'react';

import { useServices } from '@/context/services';
import { useSession } from '@/context/session';
import { discardDraft, saveDraft, type Draft } from '@/lib/db/drafts';
import { EMPTY_PROCEDURE_FORM, type ProcedureForm } from '@/lib/domain/procedure-form';

import { useSaveMutation } from './save-mutation';
import { useIsScreenVisible } from './screen-visibility';

const AUTOSAVE_DELAY_MS = 500;
// The first edit is stored at once, and continuous typing every 2 s.
const AUTOSAVE_OPTIONS = { leading: true, maxWait: 2000 };

export type DraftEditor = ReturnType<typeof useDraftEditor>;

/** Holds the procedure form and keeps the visit's stored draft equal to it. */
export function useDraftEditor(visitId: string, draft: Draft | null) {
  const session = useSession();
  const { random } = useServices();
  const isVisible = useIsScreenVisible();

  const [id] = useState(() => draft?.id ?? random.createUuid());
  const [form, setForm] = useState(draft?.form ?? EMPTY_PROCEDURE_FORM);
  const [isStarted, setIsStarted] = useState(draft !== null);
  const [autosaveError, setAutosaveError] = useState<unknown>(null);

  const photos = draft?.photos ?? [];
  const hasContent = photos.length > 0 || Object.values(form).some(Boolean);
  const [isRestored] = useState(hasContent);

  const storeForm = (values: ProcedureForm) =>
    saveDraft(session.database, { id, visitId, form: values });

  const [scheduleAutosave] = useState(() =>
    debounce(
      (values: ProcedureForm) => {
        storeForm(values).then(() => setAutosaveError(null), setAutosaveError);
      },
      AUTOSAVE_DELAY_MS,
      AUTOSAVE_OPTIONS,
    ),
  );

  // The system can end an app in the background without running its timers.
  useEffect(() => () => scheduleAutosave.flush(), [scheduleAutosave, isVisible]);

  function updateForm(changes: Partial<ProcedureForm>): void {
    const updatedForm = { ...form, ...changes };

    setForm(updatedForm);
    setIsStarted(true);
    scheduleAutosave(updatedForm);
  }

  const storeMutation = useSaveMutation(async () => {
    await storeForm(form);
    setIsStarted(true);
  });

  const discardMutation = useSaveMutation(() => {
    scheduleAutosave.cancel();

    return discardDraft(session, id);
  });

  return {
    id,
    form,
    photos,
    isStarted,
    isRestored,
    hasContent,
    autosaveError,
    updateForm,
    storeMutation,
    discardMutation,
  };
}
