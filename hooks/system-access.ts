import { useQuery } from '@tanstack/react-query';

import { useIsScreenVisible } from './screen-visibility';

// Android's quick settings switch location on and off while the app stays active.
const REFETCH_INTERVAL_MS = 3000;

/** Reads a permission each time the screen becomes visible, such as on return from the settings. */
export function useSystemAccessQuery<Access>(
  resource: 'camera' | 'location',
  getAccess: () => Promise<Access>,
) {
  return useQuery({
    queryKey: ['system-access', resource],
    queryFn: () => getAccess(),
    enabled: useIsScreenVisible(),
    staleTime: 0,
    refetchInterval: REFETCH_INTERVAL_MS,
  });
}
