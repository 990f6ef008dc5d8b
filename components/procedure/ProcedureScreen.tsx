import { useDraftQuery } from '@/hooks/drafts';
import { useTranslation } from '@/hooks/translation';
import type { CreditDetail } from '@/lib/db/credits';

import { ProcedureEditor } from './ProcedureEditor';
import { TaskQuery } from './TaskQuery';

export function ProcedureScreen({ detail }: { detail: CreditDetail }) {
  const { t } = useTranslation();
  const draftQuery = useDraftQuery(detail.visit.id);

  return (
    <TaskQuery title={t('procedure.title')} query={draftQuery}>
      {(draft) => <ProcedureEditor detail={detail} draft={draft} />}
    </TaskQuery>
  );
}
