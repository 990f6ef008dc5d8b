const MAX_FIX_AGE_MS = 30_000;
const WEAK_SIGNAL_THRESHOLD_M = 50;

interface TimedFix {
  timestampMs: number;
}

export function getFixExpiryMs(fix: TimedFix): number {
  return fix.timestampMs + MAX_FIX_AGE_MS;
}

/** The system starts a watch with its last known fix, which can be from the previous address. */
export function isFixRecent(fix: TimedFix, nowMs: number): boolean {
  return nowMs < getFixExpiryMs(fix);
}

/** Compares whole metres, as the screens show them. */
export function isSignalWeak(accuracyM: number | null): boolean {
  return accuracyM !== null && Math.round(accuracyM) > WEAK_SIGNAL_THRESHOLD_M;
}
