import { Banner, ErrorBanner } from '@/components/ui/Banner';
import type { DraftEditor } from '@/hooks/draft-editor';
import type { ReadOnlyReason } from '@/hooks/read-only-reason';
import { useTranslation } from '@/hooks/translation';
import { getErrorMessage } from '@/lib/i18n/error-message';

interface DraftNoticeProps {
  editor: DraftEditor;
  readOnlyReason: ReadOnlyReason | null;
}

/** Shows the most important notice about the draft, if there is one. */
export function DraftNotice({ editor, readOnlyReason }: DraftNoticeProps) {
  const { t } = useTranslation();

  if (editor.autosaveError !== null) {
    return <ErrorBanner message={getErrorMessage(editor.autosaveError, t)} />;
  }

  if (readOnlyReason !== null) {
    return (
      <Banner
        tone="info"
        icon="information-circle"
        message={t(`procedure.lateDraft.${readOnlyReason}`)}
      />
    );
  }

  if (editor.isRestored) {
    return <Banner tone="info" icon="document-text" message={t('procedure.draftRestored')} />;
  }

  return null;
}
