import { AppText } from '@/components/ui/AppText';
import { Button } from '@/components/ui/Button';
import { Sheet } from '@/components/ui/Sheet';
import { colors } from '@/constants/colors';
import type { DraftEditor } from '@/hooks/draft-editor';
import { useTranslation } from '@/hooks/translation';

interface LeaveSheetProps {
  editor: DraftEditor;
  onLeave: () => void;
  onCancel: () => void;
}

export function LeaveSheet({ editor, onLeave, onCancel }: LeaveSheetProps) {
  const { t } = useTranslation();
  const { storeMutation, discardMutation } = editor;

  const buttons = (
    <>
      <Button
        variant="dangerSecondary"
        label={t('procedure.leave.discard')}
        isLoading={discardMutation.isPending}
        onPress={() => discardMutation.mutate(undefined, { onSuccess: onLeave })}
      />
      <Button
        variant="secondary"
        label={t('procedure.leave.keepDraft')}
        isLoading={storeMutation.isPending}
        onPress={() => storeMutation.mutate(undefined, { onSuccess: onLeave })}
      />
      <Button label={t('procedure.leave.keepEditing')} onPress={onCancel} />
    </>
  );

  return (
    <Sheet title={t('procedure.leave.title')} onClose={onCancel} footer={buttons}>
      <AppText color={colors.textSecondary}>{t('procedure.leave.message')}</AppText>
    </Sheet>
  );
}
