import type { UseQueryResult } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Button } from '@/components/ui/Button';
import { EmptyState } from '@/components/ui/EmptyState';
import { QueryContent } from '@/components/ui/QueryContent';
import { ScreenContent } from '@/components/ui/Screen';
import { Skeleton } from '@/components/ui/Skeleton';
import { SCREEN_GUTTER, spacing } from '@/constants/spacing';
import type { Refresh } from '@/hooks/refresh';
import { useSyncStatus } from '@/hooks/sync';
import { useTranslation } from '@/hooks/translation';
import { getErrorMessage } from '@/lib/i18n/error-message';

import { StaleDataBanner } from './StaleDataBanner';

interface DownloadedContentProps<Data> {
  /** Its data is null until the first download is stored. */
  query: UseQueryResult<Data | null>;
  refresh: Refresh;
  children: (data: Data) => ReactNode;
}

function NeverLoadedState({ refresh: { error, isRefreshing, refreshNow } }: { refresh: Refresh }) {
  const { t } = useTranslation();
  const isOnline = useSyncStatus((status) => status.isOnline);

  if (!error) {
    return <Skeleton />;
  }

  return (
    <ScreenContent>
      <EmptyState
        icon={isOnline ? 'alert-circle-outline' : 'cloud-offline-outline'}
        title={t(
          isOnline ? 'supervisor.refresh.errorTitle' : 'supervisor.refresh.neverLoaded.title',
        )}
        message={isOnline ? getErrorMessage(error, t) : t('supervisor.refresh.neverLoaded.message')}
      >
        <Button
          icon="refresh"
          label={t('common.retry')}
          isLoading={isRefreshing}
          onPress={refreshNow}
        />
      </EmptyState>
    </ScreenContent>
  );
}

/** Renders the stored data of `query`, or the state of its first download while there is none. */
export function DownloadedContent<Data extends { fetchedAt: string }>({
  query,
  refresh,
  children,
}: DownloadedContentProps<Data>) {
  const renderData = (data: Data) => (
    <>
      {refresh.error && (
        <View style={styles.banner}>
          <StaleDataBanner refresh={refresh} fetchedAt={data.fetchedAt} />
        </View>
      )}
      {children(data)}
    </>
  );

  return (
    <QueryContent query={query}>
      {(data) => (data === null ? <NeverLoadedState refresh={refresh} /> : renderData(data))}
    </QueryContent>
  );
}

const styles = StyleSheet.create({
  banner: { paddingHorizontal: SCREEN_GUTTER, paddingBottom: spacing.md },
});
