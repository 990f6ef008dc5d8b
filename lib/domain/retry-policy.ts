const RETRY_DELAYS_MS = [30_000, 2 * 60_000, 10 * 60_000];

export const MAX_RETRY_DELAY_MS = Math.max(...RETRY_DELAYS_MS);

/** Returns null when `attemptCount` failed attempts leave no automatic retry. */
export function getRetryDelayMs(attemptCount: number): number | null {
  return RETRY_DELAYS_MS[attemptCount - 1] ?? null;
}
