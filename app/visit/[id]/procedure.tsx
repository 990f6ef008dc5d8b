import { ProcedureScreen } from '@/components/procedure/ProcedureScreen';
import { VisitTask } from '@/components/procedure/VisitTask';
import { useTranslation } from '@/hooks/translation';

export default function ProcedureRoute() {
  const { t } = useTranslation();

  return (
    <VisitTask title={t('procedure.title')}>
      {(detail) => <ProcedureScreen detail={detail} />}
    </VisitTask>
  );
}
