import { ProgressCard } from '@/components/route/ProgressCard';
import { useToday } from '@/hooks/clock';
import { useTranslation } from '@/hooks/translation';
import type { TeamSummary } from '@/lib/api/generated';
import { formatMoney } from '@/lib/domain/money';
import type { VisitCounts } from '@/lib/domain/visit-status';

type SummedField = keyof VisitCounts | 'promisedCents' | 'agreementCount' | 'flaggedCount';

export function TeamTotalsCard({ summary: { collectors, date } }: { summary: TeamSummary }) {
  const { t } = useTranslation();
  const isToday = date === useToday();

  function sumField(field: SummedField): number {
    return collectors.reduce((sum, collector) => sum + collector[field], 0);
  }

  return (
    <ProgressCard
      counts={{
        assignedCount: sumField('assignedCount'),
        visitedCount: sumField('visitedCount'),
        notLocatedCount: sumField('notLocatedCount'),
      }}
      stats={[
        {
          label: t(isToday ? 'route.summary.promised' : 'supervisor.team.promised'),
          value: formatMoney(sumField('promisedCents')),
        },
        { label: t('route.summary.agreements'), value: String(sumField('agreementCount')) },
        { label: t('supervisor.team.flagged'), value: String(sumField('flaggedCount')) },
      ]}
    />
  );
}
