import NetInfo, { type NetInfoState } from '@react-native-community/netinfo';

import type { ConnectivityService } from './services';

/** An unknown state counts as online, so that the queue tries the server. */
function isConnected(state: NetInfoState): boolean {
  return state.isConnected !== false;
}

export function createConnectivity(): ConnectivityService {
  // The default reachability probe calls a Google host every minute.
  NetInfo.configure({ reachabilityShouldRun: () => false });

  return {
    // iOS reports no change to an app in the background, so the cached state can be stale.
    isOnline: async () => isConnected(await NetInfo.refresh()),

    watchConnectivity(onChange) {
      let wasOnline: boolean | null = null;

      // NetInfo also calls its listeners on subscription, on refresh and when the signal changes.
      return NetInfo.addEventListener((state) => {
        const isOnline = isConnected(state);
        const hasChanged = wasOnline !== null && wasOnline !== isOnline;
        wasOnline = isOnline;

        if (hasChanged) {
          onChange(isOnline);
        }
      });
    },
  };
}
