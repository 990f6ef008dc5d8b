import { isFixRecent } from '@/lib/domain/fix-quality';

import type { LocationFix, LocationService, Unsubscribe } from './services';

const FIX_TIMEOUT_MS = 3000;

export function watchRecentFixes(
  location: LocationService,
  onFix: (fix: LocationFix) => void,
): Unsubscribe {
  return location.watchFixes((fix) => {
    if (isFixRecent(fix, Date.now())) {
      onFix(fix);
    }
  });
}

/** Resolves to null when no recent fix arrives within `FIX_TIMEOUT_MS`. */
export function waitForRecentFix(location: LocationService): Promise<LocationFix | null> {
  let timer: ReturnType<typeof setTimeout>;
  let stopWatching: Unsubscribe;

  return new Promise<LocationFix | null>((resolve) => {
    timer = setTimeout(() => resolve(null), FIX_TIMEOUT_MS);
    stopWatching = watchRecentFixes(location, resolve);
  }).finally(() => {
    clearTimeout(timer);
    stopWatching();
  });
}
