import { skipToken, useMutation, useQuery } from '@tanstack/react-query';

import { useSession } from '@/context/session';
import type { DownloadContext } from '@/lib/sync/team-download';

import { useIsScreenVisible } from './screen-visibility';
import { useSyncStatus } from './sync';

export const REFRESH_QUERY_KEY = ['refresh'];

export interface Refresh {
  /** The failure of the latest download, which stays until a download succeeds. */
  error: Error | null;
  /** True only during a download that the user asked for. */
  isRefreshing: boolean;
  refreshNow: () => void;
}

interface RefreshOptions {
  key: unknown[];
  /** Null when there is nothing to download. */
  download: ((context: DownloadContext) => Promise<void>) | null;
  /** A download that is younger than this is not repeated when the screen becomes visible. */
  maxAgeMs?: number;
}

/** Downloads a screen's data into SQLite when the screen becomes visible and on a reconnect. */
export function useRefresh({ key, download, maxAgeMs = 0 }: RefreshOptions): Refresh {
  const session = useSession();
  const isVisible = useIsScreenVisible();
  const isOnline = useSyncStatus((status) => status.isOnline);

  const { error, refetch } = useQuery({
    // The request is also sent while offline, because the system's report can be wrong.
    queryKey: [...REFRESH_QUERY_KEY, ...key, isOnline],
    queryFn: download
      ? ({ signal }) => download({ ...session, signal }).then(() => null)
      : skipToken,
    enabled: isVisible,
    staleTime: maxAgeMs,
    // A query without data clears its error on every attempt, which would make a notice flicker.
    initialData: null,
    initialDataUpdatedAt: 0,
  });
  const { mutate, isPending } = useMutation({ mutationFn: () => refetch() });

  return { error, isRefreshing: isPending, refreshNow: () => mutate() };
}
