import { z } from 'zod';

import { passwordVerifierSchema, type PasswordVerifier } from './password-verifier';

const HOUR_MS = 3_600_000;
const SESSION_DURATION_MS = 12 * HOUR_MS;
const OFFLINE_WINDOW_MS = 72 * HOUR_MS;
const MAX_OFFLINE_ATTEMPT_COUNT = 5;

// Network time synchronization can move a correct clock back slightly.
const CLOCK_TOLERANCE_MS = 120_000;

/** One user's entry in the secure store. All times are read from the phone's clock. */
export const credentialsSchema = z.object({
  /** Null once the token has expired or the server has rejected it. */
  token: z.string().nullable(),
  verifier: passwordVerifierSchema.nullable(),
  onlineSignInAtMs: z.number(),
  /** Null once the session has expired. An offline sign-in starts a session without a token. */
  sessionExpiresAtMs: z.number().nullable(),
  /** The highest clock reading since the online sign-in. Expiry is measured against it. */
  latestClockMs: z.number(),
  failedAttemptCount: z.number(),
  isDisabled: z.boolean(),
  biometricChoice: z.enum(['unasked', 'enabled', 'declined']),
});

export type Credentials = z.infer<typeof credentialsSchema>;

export type OfflineRefusal = 'no_connection' | 'clock_set_back' | 'offline_attempts_exceeded';

/** The credentials after an online sign-in, which resets the attempts and the clock guard. */
export function createCredentials(
  token: string,
  verifier: PasswordVerifier,
  nowMs: number,
): Credentials {
  return {
    token,
    verifier,
    onlineSignInAtMs: nowMs,
    // The server's `expiresAt` would already be in the past on a phone whose clock is ahead.
    sessionExpiresAtMs: nowMs + SESSION_DURATION_MS,
    latestClockMs: nowMs,
    failedAttemptCount: 0,
    isDisabled: false,
    biometricChoice: 'unasked',
  };
}

function isClockSetBack(credentials: Credentials, nowMs: number): boolean {
  return nowMs < credentials.latestClockMs - CLOCK_TOLERANCE_MS;
}

/** Records `nowMs` and removes the token and the session if they have expired. */
export function applyClockReading(credentials: Credentials, nowMs: number): Credentials {
  const { token, onlineSignInAtMs, sessionExpiresAtMs } = credentials;
  const latestClockMs = Math.max(credentials.latestClockMs, nowMs);

  const isTokenValid = latestClockMs < onlineSignInAtMs + SESSION_DURATION_MS;
  const isSessionValid =
    sessionExpiresAtMs !== null &&
    latestClockMs < sessionExpiresAtMs &&
    !isClockSetBack(credentials, nowMs);

  return {
    ...credentials,
    latestClockMs,
    token: isTokenValid ? token : null,
    sessionExpiresAtMs: isSessionValid ? sessionExpiresAtMs : null,
  };
}

/** Returns why the password cannot be checked on the phone, or null if it can. */
export function getOfflineRefusal(credentials: Credentials, nowMs: number): OfflineRefusal | null {
  const ageMs = Math.max(credentials.latestClockMs, nowMs) - credentials.onlineSignInAtMs;

  if (credentials.verifier === null || ageMs >= OFFLINE_WINDOW_MS) {
    return 'no_connection';
  }

  if (isClockSetBack(credentials, nowMs)) {
    return 'clock_set_back';
  }

  if (credentials.failedAttemptCount >= MAX_OFFLINE_ATTEMPT_COUNT) {
    return 'offline_attempts_exceeded';
  }

  return null;
}

/** A session that starts offline never outlasts the offline window. */
export function getOfflineSessionExpiry(credentials: Credentials, nowMs: number): number {
  return Math.min(nowMs + SESSION_DURATION_MS, credentials.onlineSignInAtMs + OFFLINE_WINDOW_MS);
}

export const REJECTED_TOKEN_CHANGES: Partial<Credentials> = {
  token: null,
  sessionExpiresAtMs: null,
};

export const DISABLED_ACCOUNT_CHANGES: Partial<Credentials> = {
  ...REJECTED_TOKEN_CHANGES,
  verifier: null,
  isDisabled: true,
};
