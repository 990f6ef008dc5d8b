import { useMutation } from '@tanstack/react-query';
import { useEffect, useState } from 'react';

import { useServices } from '@/context/services';
import { logError } from '@/lib/device/error-log';
import { waitForRecentFix, watchRecentFixes } from '@/lib/device/recent-fixes';
import type { DeviceServices, LocationAccess, LocationFix } from '@/lib/device/services';
import { getFixExpiryMs, isFixRecent } from '@/lib/domain/fix-quality';

import { useIsScreenVisible } from './screen-visibility';
import { useSystemAccessQuery } from './system-access';

export interface LiveLocation {
  /** Null until the first check ends. */
  access: LocationAccess | null;
  /** True when no fix can arrive until the user changes `access`. */
  isUnavailable: boolean;
  /** Null while there is no recent fix. */
  fix: LocationFix | null;
  /** Opens the system dialog or the settings screen that can improve `access`. */
  requestAccess: () => void;
  /** Resolves to a recent fix, or to null after at most 3 s. */
  waitForFix: () => Promise<LocationFix | null>;
}

function openAccessPrompt(
  access: LocationAccess | null,
  { location, system }: DeviceServices,
): Promise<unknown> {
  switch (access) {
    case 'services_disabled':
      return location.promptToEnableServices();
    case 'blocked':
    case 'approximate':
      return system.openAppSettings();
    default:
      return location.requestAccess();
  }
}

function canReceiveFixes(access: LocationAccess | null): boolean {
  return access === 'granted' || access === 'approximate';
}

function useRecentFix(access: LocationAccess | null): LocationFix | null {
  const { location } = useServices();
  const isVisible = useIsScreenVisible();
  const [fix, setFix] = useState<LocationFix | null>(null);

  useEffect(() => {
    if (isVisible && canReceiveFixes(access)) {
      return watchRecentFixes(location, setFix);
    }
  }, [location, isVisible, access]);

  useEffect(() => {
    if (fix) {
      const expiryTimer = setTimeout(() => setFix(null), getFixExpiryMs(fix) - Date.now());

      return () => clearTimeout(expiryTimer);
    }
  }, [fix]);

  return canReceiveFixes(access) ? fix : null;
}

/**
 * Follows the phone's position while the screen is visible, and renders on each fix. With
 * `shouldPrompt`, it shows the permission dialog to a user who has never seen it.
 */
export function useLiveLocation({ shouldPrompt = true } = {}): LiveLocation {
  const services = useServices();
  const { data: access = null, refetch } = useSystemAccessQuery(
    'location',
    services.location.getAccess,
  );
  const fix = useRecentFix(access);
  const isPromptDue = useIsScreenVisible() && shouldPrompt && access === 'undetermined';
  const isUnavailable = access !== null && !canReceiveFixes(access);

  const { mutate: showPrompt, isIdle: hasNeverPrompted } = useMutation({
    mutationFn: () => openAccessPrompt(access, services),
    onSuccess: () => refetch(),
    onError: logError,
  });

  useEffect(() => {
    if (isPromptDue && hasNeverPrompted) {
      showPrompt();
    }
  }, [isPromptDue, hasNeverPrompted, showPrompt]);

  async function waitForFix(): Promise<LocationFix | null> {
    if (fix && isFixRecent(fix, Date.now())) {
      return fix;
    }

    return isUnavailable ? null : waitForRecentFix(services.location);
  }

  return { access, isUnavailable, fix, requestAccess: () => showPrompt(), waitForFix };
}
