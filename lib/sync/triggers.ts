import type { Unsubscribe } from '@/lib/device/services';

import type { SyncContext } from './sync-context';

export function watchTriggers(
  { connectivity, lifecycle, status }: SyncContext,
  onTrigger: (trigger: 'reconnect' | 'foreground') => void,
): Unsubscribe {
  const stopWatchingConnectivity = connectivity.watchConnectivity((isOnline) => {
    status.setState({ isOnline });

    if (isOnline) {
      onTrigger('reconnect');
    }
  });

  const stopWatchingLifecycle = lifecycle.watchState((state) => {
    if (state === 'active') {
      onTrigger('foreground');
    }
  });

  return () => {
    stopWatchingConnectivity();
    stopWatchingLifecycle();
  };
}
