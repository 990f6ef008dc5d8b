import { SafeAreaView } from 'react-native-safe-area-context';

import { Banner } from '@/components/ui/Banner';
import { Button } from '@/components/ui/Button';
import { ScreenFooter } from '@/components/ui/ScreenFooter';
import { useShowToast } from '@/components/ui/Toast';
import { useToday } from '@/hooks/clock';
import { useReviewerText } from '@/hooks/reviewer-text';
import { useReviewProcedureMutation } from '@/hooks/reviews';
import { useSyncStatus } from '@/hooks/sync';
import { useTeamSummaryQuery } from '@/hooks/team';
import { useTranslation } from '@/hooks/translation';
import type { StoredProcedure } from '@/lib/db/procedures';

export function ReviewFooter({ procedure }: { procedure: StoredProcedure }) {
  const { t } = useTranslation();
  const showToast = useShowToast();
  const isOnline = useSyncStatus((status) => status.isOnline);
  const { data: team } = useTeamSummaryQuery(useToday());
  const reviewerText = useReviewerText(procedure);
  const { mutate, isPending } = useReviewProcedureMutation();

  function reviewProcedure(): void {
    mutate(procedure.id, { onSuccess: () => showToast('success', t('supervisor.review.done')) });
  }

  if (procedure.reviewFlags.length === 0) {
    return <SafeAreaView edges={['bottom']} />;
  }

  if (reviewerText !== null) {
    return (
      <ScreenFooter>
        <Banner tone="success" icon="checkmark-circle" message={reviewerText} />
      </ScreenFooter>
    );
  }

  // A credit's history includes the procedures of other teams.
  if (team?.collectors.every(({ id }) => id !== procedure.collectorId)) {
    const message = t('supervisor.review.otherTeam', { name: procedure.collectorName });

    return (
      <ScreenFooter>
        <Banner tone="info" icon="people" message={message} />
      </ScreenFooter>
    );
  }

  // The button stays enabled while offline, because the system's report can be wrong.
  return (
    <ScreenFooter>
      {!isOnline && (
        <Banner
          tone="warning"
          icon="cloud-offline"
          message={t('supervisor.review.needsConnection')}
        />
      )}
      <Button
        icon="checkmark"
        label={t('supervisor.review.confirm')}
        isLoading={isPending}
        onPress={reviewProcedure}
      />
    </ScreenFooter>
  );
}
