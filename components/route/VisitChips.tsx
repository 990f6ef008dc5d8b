import { OUTCOME_STYLES } from '@/components/outcome-styles';
import { Chip } from '@/components/ui/Chip';
import { VISIT_STATUS_STYLES } from '@/components/visit-styles';
import { useTranslation } from '@/hooks/translation';
import type { ProcedureOutcome, VisitStatus } from '@/lib/api/generated';

const SEVERE_DAYS_PAST_DUE = 90;

interface VisitStatusChipProps {
  status: VisitStatus;
  isCompact: boolean;
}

export function VisitStatusChip({ status, isCompact }: VisitStatusChipProps) {
  const { t } = useTranslation();

  return (
    <Chip
      label={t(`terms.visitStatus.${status}`)}
      tone={VISIT_STATUS_STYLES[status].tone}
      isCompact={isCompact}
    />
  );
}

export function OutcomeChip({ outcome }: { outcome: ProcedureOutcome }) {
  const { t } = useTranslation();

  return <Chip icon={OUTCOME_STYLES[outcome].icon} label={t(`terms.outcome.${outcome}`)} />;
}

export function DaysPastDueChip({ dayCount }: { dayCount: number }) {
  const { t } = useTranslation();

  if (dayCount === 0) {
    return <Chip label={t('route.card.notPastDue')} />;
  }

  return (
    <Chip
      tone={dayCount >= SEVERE_DAYS_PAST_DUE ? 'danger' : 'warning'}
      label={t('route.card.daysPastDue', { count: dayCount })}
    />
  );
}
