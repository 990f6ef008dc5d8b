import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { DownloadedContent } from '@/components/supervisor/DownloadedContent';
import { FlaggedProcedureList } from '@/components/supervisor/FlaggedProcedureList';
import { Screen } from '@/components/ui/Screen';
import { SegmentedControl } from '@/components/ui/SegmentedControl';
import { TabHeader } from '@/components/ui/TabHeader';
import { SCREEN_GUTTER, spacing } from '@/constants/spacing';
import { useReviewListQuery, useReviewListRefresh } from '@/hooks/reviews';
import { useTranslation } from '@/hooks/translation';
import type { ReviewStatus } from '@/lib/db/schema';

const STATUSES: ReviewStatus[] = ['pending', 'reviewed'];

function useReviewList(status: ReviewStatus) {
  return { query: useReviewListQuery(status), refresh: useReviewListRefresh(status) };
}

export default function ReviewScreen() {
  const { t } = useTranslation();
  const [status, setStatus] = useState<ReviewStatus>('pending');
  const lists = { pending: useReviewList('pending'), reviewed: useReviewList('reviewed') };
  const { query, refresh } = lists[status];

  return (
    <Screen>
      <TabHeader title={t('supervisor.review.title')} overline={t('supervisor.review.overline')} />
      <View style={styles.filters}>
        <SegmentedControl
          optionRole="tab"
          label={t('supervisor.review.filters.label')}
          options={STATUSES.map((value) => ({
            value,
            label: t(`supervisor.review.filters.${value}`),
            count: lists[value].query.data?.totalCount,
          }))}
          value={status}
          onChange={setStatus}
        />
      </View>
      <DownloadedContent query={query} refresh={refresh}>
        {(list) => (
          <FlaggedProcedureList key={status} status={status} list={list} refresh={refresh} />
        )}
      </DownloadedContent>
    </Screen>
  );
}

const styles = StyleSheet.create({
  filters: { paddingHorizontal: SCREEN_GUTTER, paddingBottom: spacing.md },
});
