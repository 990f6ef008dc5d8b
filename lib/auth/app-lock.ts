import { logError } from '@/lib/device/error-log';
import type { Unsubscribe } from '@/lib/device/services';

import type { AuthRuntime } from './auth-state';
import { updateCredentials } from './credential-storage';
import { applyClockReading } from './credentials';

const BACKGROUND_LOCK_MS = 300_000;
const EXPIRY_CHECK_INTERVAL_MS = 60_000;

interface ClockReading {
  wallMs: number;
  monotonicMs: number;
}

function readClocks(): ClockReading {
  return { wallMs: Date.now(), monotonicMs: performance.now() };
}

// The wall clock can be set back and the monotonic clock can stop while the phone sleeps, so either
// one locks.
function isLockDue(start: ClockReading, end: ClockReading): boolean {
  const wallElapsedMs = end.wallMs - start.wallMs;
  const monotonicElapsedMs = end.monotonicMs - start.monotonicMs;

  return wallElapsedMs < 0 || Math.max(wallElapsedMs, monotonicElapsedMs) >= BACKGROUND_LOCK_MS;
}

function checkExpiry(runtime: AuthRuntime): void {
  const { credentials } = runtime.store.getState();

  if (credentials) {
    updateCredentials(runtime, applyClockReading(credentials, Date.now())).catch(logError);
  }
}

/** Expires the session on time, and locks the app after a long stay in the background. */
export function watchAppLock(runtime: AuthRuntime): Unsubscribe {
  let backgroundStart: ClockReading | null = null;

  // A Face ID prompt makes the app `inactive`, which starts no timing.
  const unsubscribe = runtime.services.lifecycle.watchState((lifecycleState) => {
    if (lifecycleState === 'background') {
      backgroundStart ??= readClocks();
    } else {
      if (backgroundStart && isLockDue(backgroundStart, readClocks())) {
        runtime.store.setState({ isLocked: true });
      }

      backgroundStart = null;
    }

    checkExpiry(runtime);
  });

  // The background task can have opened the session long before the screens mount.
  checkExpiry(runtime);
  const intervalId = setInterval(() => checkExpiry(runtime), EXPIRY_CHECK_INTERVAL_MS);

  return () => {
    unsubscribe();
    clearInterval(intervalId);
  };
}
