import { useState } from 'react';

import { useShowToast } from '@/components/ui/Toast';
import { getErrorMessage } from '@/lib/i18n/error-message';

import { useDownloadRouteMutation } from './routes';
import { useTranslation } from './translation';

/** Downloads a route that is already on the screen, and reports the result in a toast. */
export function useRouteRefresh(date: string) {
  const { t } = useTranslation();
  const showToast = useShowToast();
  const download = useDownloadRouteMutation();
  const [isBlocked, setIsBlocked] = useState(false);

  function refreshRoute(): void {
    download.mutate(date, {
      onSuccess: (result) => result === 'downloaded' && showToast('success', t('route.updated')),
      onError: (error) => showToast('error', getErrorMessage(error, t)),
      onSettled: (result) => setIsBlocked(result === 'blocked'),
    });
  }

  return {
    refreshRoute,
    isRefreshing: download.isPending,
    /** True after an unsynced procedure stopped the download. */
    isBlocked,
    cancelRefresh: () => setIsBlocked(false),
  };
}
