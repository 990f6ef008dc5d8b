import { useRouter } from 'expo-router';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { GpsChip } from '@/components/location/GpsChip';
import { PhotoStrip } from '@/components/photos/PhotoStrip';
import { Button } from '@/components/ui/Button';
import { Screen, ScreenContent } from '@/components/ui/Screen';
import { ScreenFooter } from '@/components/ui/ScreenFooter';
import { StackHeader } from '@/components/ui/StackHeader';
import { useDraftEditor } from '@/hooks/draft-editor';
import { useFieldScroll } from '@/hooks/field-scroll';
import { useLeaveGuard } from '@/hooks/leave-guard';
import { useLiveLocation } from '@/hooks/live-location';
import { useGoBack } from '@/hooks/navigation';
import { useProcedureSubmission } from '@/hooks/procedure-submission';
import { useReadOnlyReason } from '@/hooks/read-only-reason';
import { useTranslation } from '@/hooks/translation';
import { useIsNarrowWindow } from '@/hooks/window';
import type { CreditDetail } from '@/lib/db/credits';
import type { Draft } from '@/lib/db/drafts';
import type { ProcedureErrors } from '@/lib/domain/procedure-form';

import { ContactPersonField } from './ContactPersonField';
import { DraftNotice } from './DraftNotice';
import { LeaveSheet } from './LeaveSheet';
import { NotesField } from './NotesField';
import { OutcomePicker } from './OutcomePicker';
import { PromiseFields } from './PromiseFields';
import { SaveWarnings } from './SaveWarnings';
import { VisitUnavailableScreen } from './VisitUnavailableScreen';

type FieldGroup = 'outcome' | 'promise' | 'notes';

function getFirstInvalidGroup(errors: ProcedureErrors): FieldGroup {
  if (errors.outcome) {
    return 'outcome';
  }

  return errors.promiseAmount || errors.promiseDate ? 'promise' : 'notes';
}

export function ProcedureEditor({ detail, draft }: { detail: CreditDetail; draft: Draft | null }) {
  const { visit, borrower, credit } = detail;
  const { t } = useTranslation();
  const router = useRouter();
  const goBack = useGoBack();
  const isNarrowWindow = useIsNarrowWindow();
  const location = useLiveLocation();
  const readOnlyReason = useReadOnlyReason(detail);
  const editor = useDraftEditor(visit.id, draft);
  const { scrollRef, recordFieldLayout, scrollToField } = useFieldScroll<FieldGroup>();
  const [isLeaveSheetOpen, setIsLeaveSheetOpen] = useState(false);
  const leaveScreen = useLeaveGuard(editor.isStarted, handleBlockedLeave);

  const { errors, isSaving, submitForm } = useProcedureSubmission({
    detail,
    editor,
    location,
    onInvalid: (formErrors) => scrollToField(getFirstInvalidGroup(formErrors)),
    onSaved: () => leaveScreen(() => router.dismissTo(`/visit/${visit.id}`)),
  });

  function closeForm() {
    setIsLeaveSheetOpen(false);
    leaveScreen(goBack);
  }

  function handleBlockedLeave() {
    if (!editor.hasContent) {
      editor.discardMutation.mutate(undefined, { onSuccess: closeForm });
    } else if (!isSaving) {
      setIsLeaveSheetOpen(true);
    }
  }

  function openPhotos() {
    editor.storeMutation.mutate(undefined, {
      onSuccess: () => router.navigate(`/visit/${visit.id}/photos`),
    });
  }

  if (readOnlyReason !== null && !editor.isStarted) {
    return <VisitUnavailableScreen title={t('procedure.title')} reason={readOnlyReason} />;
  }

  const gpsChip = <GpsChip location={location} />;
  const fieldProps = { form: editor.form, errors, onChange: editor.updateForm };

  return (
    <Screen>
      <StackHeader
        title={t('procedure.title')}
        subtitle={borrower.fullName}
        leaveAction="close"
        trailing={!isNarrowWindow && gpsChip}
      />
      <ScreenContent ref={scrollRef} contentContainerStyle={isSaving && styles.saving}>
        <DraftNotice editor={editor} readOnlyReason={readOnlyReason} />
        <OutcomePicker
          value={editor.form.outcome}
          isInvalid={errors.outcome !== undefined}
          onChange={(outcome) => editor.updateForm({ outcome })}
          trailing={isNarrowWindow && gpsChip}
        />
        {editor.form.outcome === 'promise' && (
          <View onLayout={(event) => recordFieldLayout('promise', event)}>
            <PromiseFields {...fieldProps} balanceCents={credit.balanceCents} />
          </View>
        )}
        {/* Below the outcomes, which must not move under a thumb when the first fix arrives. */}
        <SaveWarnings location={location} borrower={borrower} />
        <ContactPersonField {...fieldProps} />
        <View onLayout={(event) => recordFieldLayout('notes', event)}>
          <NotesField {...fieldProps} />
        </View>
        <PhotoStrip photos={editor.photos} onOpenPhotos={openPhotos} />
      </ScreenContent>
      <ScreenFooter>
        <Button label={t('procedure.save')} isLoading={isSaving} onPress={submitForm} />
      </ScreenFooter>
      {isLeaveSheetOpen && (
        <LeaveSheet
          editor={editor}
          onLeave={closeForm}
          onCancel={() => setIsLeaveSheetOpen(false)}
        />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  // An edit made while Save waits for a fix would not be saved.
  saving: { pointerEvents: 'none' },
});
