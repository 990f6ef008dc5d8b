import { useLocalSearchParams } from 'expo-router';

import { ProcedureContent } from '@/components/supervisor/ProcedureContent';
import { Button } from '@/components/ui/Button';
import { EmptyState } from '@/components/ui/EmptyState';
import { QueryContent } from '@/components/ui/QueryContent';
import { Screen } from '@/components/ui/Screen';
import { StackHeader } from '@/components/ui/StackHeader';
import { useSession } from '@/context/session';
import { useGoBack } from '@/hooks/navigation';
import { useProcedureDetailQuery } from '@/hooks/reviews';
import { useTranslation } from '@/hooks/translation';

export default function ProcedureDetailScreen() {
  const { t, formatDateTime } = useTranslation();
  const { user } = useSession();
  const goBack = useGoBack();
  const { id } = useLocalSearchParams<{ id: string }>();
  const detailQuery = useProcedureDetailQuery(id);
  const procedure = detailQuery.data?.procedure;

  const notFoundState = (
    <EmptyState
      icon="folder-open-outline"
      title={t('supervisor.procedure.notFound.title')}
      message={t('supervisor.procedure.notFound.message')}
    >
      <Button label={t('common.back')} onPress={goBack} />
    </EmptyState>
  );

  return (
    <Screen>
      <StackHeader
        title={t(procedure ? `terms.outcome.${procedure.outcome}` : 'supervisor.procedure.title')}
        subtitle={
          procedure &&
          `${procedure.collectorName} · ${formatDateTime(procedure.createdAt, user.timeZone)}`
        }
      />
      <QueryContent query={detailQuery}>
        {(detail) => (detail ? <ProcedureContent key={id} detail={detail} /> : notFoundState)}
      </QueryContent>
    </Screen>
  );
}
