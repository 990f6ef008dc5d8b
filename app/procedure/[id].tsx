import { useLocalSearchParams } from 'expo-router';

import { ProcedureContent } from '@/components/supervisor/ProcedureContent';
import { QueryContent } from '@/components/ui/QueryContent';
import { Screen } from '@/components/ui/Screen';
import { StackHeader } from '@/components/ui/StackHeader';
import { UnavailableState } from '@/components/ui/UnavailableState';
import { useSession } from '@/context/session';
import { useProcedureDetailQuery } from '@/hooks/reviews';
import { useTranslation } from '@/hooks/translation';

export default function ProcedureDetailScreen() {
  const { t, formatDateTime } = useTranslation();
  const { user } = useSession();
  const { id } = useLocalSearchParams<{ id: string }>();
  const detailQuery = useProcedureDetailQuery(id);
  const procedure = detailQuery.data?.procedure;

  const notFoundState = (
    <UnavailableState
      icon="folder-open-outline"
      title={t('supervisor.procedure.notFound.title')}
      message={t('supervisor.procedure.notFound.message')}
    />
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
