import type { LocationFix, LocationService } from '@/lib/device/services';

import { canShowPrompt, type FakeDevice } from './device';

const FIX_INTERVAL_MS = 2000;
const APPROXIMATE_ACCURACY_M = 2000;

export function createFakeLocation(device: FakeDevice): LocationService {
  const hasAccess = () => ['granted', 'approximate'].includes(device.getState().locationAccess);

  function emitFix(onFix: (fix: LocationFix) => void): void {
    const state = device.getState();
    const isApproximate = state.locationAccess === 'approximate';

    if (state.hasGpsSignal && hasAccess()) {
      onFix({
        ...state.position,
        accuracyM: isApproximate ? APPROXIMATE_ACCURACY_M : state.accuracyM,
        timestampMs: Date.now() - state.fixAgeMs,
        isMocked: state.isLocationMocked,
      });
    }
  }

  return {
    getAccess: async () => device.getState().locationAccess,

    async requestAccess() {
      if (canShowPrompt(device.getState().locationAccess)) {
        device.setState((state) => ({ locationAccess: state.locationPromptResult }));
      }

      return device.getState().locationAccess;
    },

    async promptToEnableServices() {
      device.setState((state) => ({ locationAccess: state.locationPromptResult }));
    },

    watchFixes(onFix) {
      // On a phone, a watch that starts without access stays dead after access is granted.
      if (!hasAccess()) {
        return () => undefined;
      }

      const intervalId = setInterval(() => emitFix(onFix), FIX_INTERVAL_MS);
      const unsubscribe = device.subscribe(() => emitFix(onFix));
      emitFix(onFix);

      return () => {
        clearInterval(intervalId);
        unsubscribe();
      };
    },
  };
}
