import { openSettings } from 'expo-linking';
import * as Location from 'expo-location';
import { Platform } from 'react-native';

import { allowDismissal } from './dialog-dismissal';
import { logError } from './error-log';
import { getPermissionState } from './permissions';
import type { LocationAccess, LocationFix, LocationService } from './services';

const WATCH_OPTIONS: Location.LocationOptions = {
  accuracy: Location.Accuracy.Highest,
  timeInterval: 2000,
  // By default Android sends no new fix to a collector who stands still at a door.
  distanceInterval: 0,
  mayShowUserSettingsDialog: false,
};

async function resolveAccess(
  permission: Location.LocationPermissionResponse,
): Promise<LocationAccess> {
  // Checked first, because iOS reports the permission as denied while location is switched off.
  if (!(await Location.hasServicesEnabledAsync())) {
    return 'services_disabled';
  }

  const isApproximate =
    permission.android?.accuracy === 'coarse' || permission.ios?.accuracy === 'reduced';

  return permission.granted && isApproximate ? 'approximate' : getPermissionState(permission);
}

// iOS marks invalid coordinates with a negative accuracy.
function hasValidCoordinates({ coords }: Location.LocationObject): boolean {
  return (coords.accuracy ?? 0) >= 0;
}

function createFix({ coords, timestamp, mocked }: Location.LocationObject): LocationFix {
  return {
    lat: coords.latitude,
    lng: coords.longitude,
    accuracyM: coords.accuracy,
    timestampMs: timestamp,
    isMocked: mocked ?? false,
  };
}

export const location: LocationService = {
  getAccess: async () => resolveAccess(await Location.getForegroundPermissionsAsync()),
  requestAccess: async () => resolveAccess(await Location.requestForegroundPermissionsAsync()),

  promptToEnableServices() {
    // iOS has no dialog for this, and an app can link only to its own settings.
    return Platform.OS === 'ios'
      ? openSettings()
      : allowDismissal(Location.enableNetworkProviderAsync(), 'ERR_LOCATION_SETTINGS_UNSATISFIED');
  },

  watchFixes(onFix) {
    let isFirstFix = true;

    // Android can stamp a fix with GPS time, so a phone whose clock is ahead would find every fix
    // stale. Only the first fix of a watch comes from its cache, and the others are timed here.
    function handlePosition(position: Location.LocationObject): void {
      const isLive = Platform.OS === 'android' && !isFirstFix;
      isFirstFix = false;

      if (hasValidCoordinates(position)) {
        onFix(createFix(isLive ? { ...position, timestamp: Date.now() } : position));
      }
    }

    const subscription = Location.watchPositionAsync(WATCH_OPTIONS, handlePosition, logError).catch(
      logError,
    );

    return () => void subscription.then((activeWatch) => activeWatch?.remove());
  },
};
