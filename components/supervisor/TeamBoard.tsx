import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { CardList } from '@/components/ui/CardList';
import { EmptyState } from '@/components/ui/EmptyState';
import { Section } from '@/components/ui/Section';
import { spacing } from '@/constants/spacing';
import { useSession } from '@/context/session';
import type { Refresh } from '@/hooks/refresh';
import { useReviewListRefresh } from '@/hooks/reviews';
import { useTranslation } from '@/hooks/translation';
import type { TeamSummary } from '@/lib/api/generated';
import type { Cached } from '@/lib/db/cached-responses';

import { CollectorCard } from './CollectorCard';
import { TeamTotalsCard } from './TeamTotalsCard';

interface TeamBoardProps {
  summary: Cached<TeamSummary>;
  refresh: Refresh;
}

export function TeamBoard({ summary, refresh }: TeamBoardProps) {
  const { t, formatDateTime } = useTranslation();
  const { user } = useSession();
  // Keeps the Review tab's count in step with the board, and its list available offline.
  const reviewRefresh = useReviewListRefresh('pending');
  const { collectors, date, fetchedAt } = summary;

  function refreshBoard(): void {
    refresh.refreshNow();
    reviewRefresh.refreshNow();
  }

  const header = (
    <View style={styles.header}>
      <TeamTotalsCard summary={summary} />
      <Section title={t('supervisor.team.collectors')} />
    </View>
  );

  const footer = (
    <AppText variant="caption" style={styles.footer}>
      {t('supervisor.refresh.updatedAt', { dateTime: formatDateTime(fetchedAt, user.timeZone) })}
    </AppText>
  );

  return (
    <CardList
      testID="team-board"
      data={collectors}
      renderItem={({ item }) => <CollectorCard collector={item} date={date} />}
      ListHeaderComponent={collectors.length > 0 ? header : undefined}
      ListFooterComponent={refresh.error ? undefined : footer}
      ListEmptyComponent={
        <EmptyState
          icon="people-outline"
          title={t('supervisor.team.empty.title')}
          message={t('supervisor.team.empty.message')}
        />
      }
      refreshing={refresh.isRefreshing}
      onRefresh={refreshBoard}
    />
  );
}

const styles = StyleSheet.create({
  header: { gap: spacing.md },
  footer: { textAlign: 'center' },
});
