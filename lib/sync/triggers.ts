import type { Unsubscribe } from '@/lib/device/services';

import type { SyncContext } from './sync-context';

export function watchTriggers(
  { connectivity, lifecycle, status }: SyncContext,
  onTrigger: (trigger: 'reconnect' | 'foreground') => void,
): Unsubscribe {
  // The system also reports changes of signal strength, which must not use up an item's retries.
  let wasOnline = false;

  const stopWatchingConnectivity = connectivity.watchConnectivity((isOnline) => {
    status.setState({ isOnline });

    if (isOnline && !wasOnline) {
      onTrigger('reconnect');
    }

    wasOnline = isOnline;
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
