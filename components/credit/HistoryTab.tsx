import { CardList } from '@/components/ui/CardList';
import { EmptyState } from '@/components/ui/EmptyState';
import { usePromiseFollowUp } from '@/hooks/promise-follow-up';
import { useTranslation } from '@/hooks/translation';
import type { CreditDetail } from '@/lib/db/credits';

import { ProcedureCard } from './ProcedureCard';

interface HistoryTabProps {
  detail: CreditDetail;
  onOpenProcedure?: (procedureId: string) => void;
}

export function HistoryTab({ detail, onOpenProcedure }: HistoryTabProps) {
  const { t } = useTranslation();
  const followUp = usePromiseFollowUp(detail);

  return (
    <CardList
      focusable
      data={detail.procedures}
      renderItem={({ item }) => (
        <ProcedureCard
          procedure={item}
          isOfCurrentVisit={item.visitId === detail.visit.id}
          followUp={followUp?.procedureId === item.id ? followUp : null}
          onOpen={onOpenProcedure}
        />
      )}
      ListEmptyComponent={
        <EmptyState
          icon="time-outline"
          title={t('credit.history.empty.title')}
          message={t('credit.history.empty.message')}
        />
      }
    />
  );
}
