import { useCallback, useSyncExternalStore } from 'react';

import { useServices } from '@/context/services';
import { useSession } from '@/context/session';
import { getLocalDate } from '@/lib/domain/dates';
import { getRouteStatus, type RouteTimes } from '@/lib/domain/route-status';

const MINUTE_MS = 60_000;

/** Evaluates `getValue` when each minute starts, and renders only when its result changes. */
export function useClockValue<Value extends string | number | boolean>(
  getValue: (nowMs: number) => Value,
): Value {
  const { lifecycle } = useServices();

  const subscribe = useCallback(
    (onChange: () => void) => {
      const scheduleTick = () => setTimeout(handleTick, MINUTE_MS - (Date.now() % MINUTE_MS));
      let timer = scheduleTick();

      function handleTick(): void {
        timer = scheduleTick();
        onChange();
      }

      // Timers do not run while the app is in the background.
      const stopWatching = lifecycle.watchState(onChange);

      return () => {
        clearTimeout(timer);
        stopWatching();
      };
    },
    [lifecycle],
  );

  return useSyncExternalStore(subscribe, () => getValue(Date.now()));
}

/** The current date in the user's time zone. */
export function useToday(): string {
  const { user } = useSession();

  return useClockValue((nowMs) => getLocalDate(nowMs, user.timeZone));
}

export function useIsRouteClosed(route: RouteTimes): boolean {
  return useClockValue((nowMs) => getRouteStatus(route, nowMs) === 'closed');
}
