import { StyleSheet, View } from 'react-native';

import { Banner } from '@/components/ui/Banner';
import { Button } from '@/components/ui/Button';
import { CardList } from '@/components/ui/CardList';
import { EmptyState } from '@/components/ui/EmptyState';
import { spacing } from '@/constants/spacing';
import type { Refresh } from '@/hooks/refresh';
import { useDownloadReviewPageMutation } from '@/hooks/reviews';
import { useTranslation } from '@/hooks/translation';
import type { ReviewList } from '@/lib/db/reviews';
import type { ReviewStatus } from '@/lib/db/schema';
import { getErrorMessage } from '@/lib/i18n/error-message';

import { ReviewCard } from './ReviewCard';

interface FlaggedProcedureListProps {
  status: ReviewStatus;
  list: ReviewList;
  refresh: Refresh;
}

export function FlaggedProcedureList({ status, list, refresh }: FlaggedProcedureListProps) {
  const { t } = useTranslation();
  const nextPage = useDownloadReviewPageMutation(status);
  const { items, nextCursor, totalCount } = list;

  function loadNextPage(): void {
    if (nextCursor !== null && !nextPage.isPending) {
      nextPage.mutate(nextCursor);
    }
  }

  const footer = (
    <View style={styles.footer}>
      {nextPage.error && (
        <Banner tone="warning" icon="cloud-offline" message={getErrorMessage(nextPage.error, t)} />
      )}
      <Button
        variant="secondary"
        label={t('supervisor.review.showMore')}
        isLoading={nextPage.isPending}
        onPress={loadNextPage}
      />
    </View>
  );

  // Retention can delete every stored item of a list that is not empty on the server.
  const emptyReason = totalCount > 0 ? 'expired' : status;
  const emptyState = (
    <EmptyState
      icon={totalCount > 0 ? 'time-outline' : 'checkmark-done-outline'}
      title={t(`supervisor.review.empty.${emptyReason}.title`)}
      message={t(`supervisor.review.empty.${emptyReason}.message`)}
    />
  );

  return (
    <CardList
      testID="review-list"
      data={items}
      keyExtractor={({ procedure }) => procedure.id}
      renderItem={({ item }) => <ReviewCard item={item} />}
      ListFooterComponent={nextCursor === null ? undefined : footer}
      ListEmptyComponent={emptyState}
      // After a failure only the button retries, because the error banner moves the list's end.
      onEndReached={nextPage.isError ? undefined : loadNextPage}
      refreshing={refresh.isRefreshing}
      onRefresh={refresh.refreshNow}
    />
  );
}

const styles = StyleSheet.create({
  footer: { gap: spacing.sm },
});
