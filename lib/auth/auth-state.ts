import type { Mutex } from 'async-mutex';
import type { StoreApi } from 'zustand';

import type { DeviceServices } from '@/lib/device/services';

import type { Credentials } from './credentials';
import type { UserSession } from './user-session';

export interface AuthState {
  status: 'starting' | 'signed_out' | 'signed_in' | 'storage_unavailable' | 'key_lost';
  /** `session` and `credentials` are set only while `status` is `signed_in`. */
  session: UserSession | null;
  credentials: Credentials | null;
  isLocked: boolean;
  /** True after a user who works without a token asks to sign in again. */
  isSignInRequested: boolean;
  /** True when the session dates from an earlier launch and the phone has biometrics. */
  canOfferBiometrics: boolean;
}

/** What every function of this directory operates on. */
export interface AuthRuntime {
  services: DeviceServices;
  store: StoreApi<AuthState>;
  /** Held while a database is opened, purged or closed, so that each has at most one connection. */
  sessionMutex: Mutex;
}

export const INITIAL_AUTH_STATE: AuthState = {
  status: 'starting',
  session: null,
  credentials: null,
  isLocked: true,
  isSignInRequested: false,
  canOfferBiometrics: false,
};

export type LockReason = 'locked' | 'expired' | 'disabled' | 'sign_in_requested';

export type AuthOverlayKind = LockReason | 'biometric_offer' | 'storage_unavailable' | 'key_lost';

/** Returns the screen that must be shown over every route, or null if there is none. */
export function selectOverlayKind(state: AuthState): AuthOverlayKind | null {
  const { status, credentials } = state;

  if (status === 'storage_unavailable' || status === 'key_lost') {
    return status;
  }

  if (credentials === null) {
    return null;
  }

  if (credentials.isDisabled) {
    return 'disabled';
  }

  if (credentials.sessionExpiresAtMs === null) {
    return 'expired';
  }

  if (state.isLocked) {
    return 'locked';
  }

  if (state.isSignInRequested) {
    return 'sign_in_requested';
  }

  const isOfferDue = state.canOfferBiometrics && credentials.biometricChoice === 'unasked';

  return isOfferDue ? 'biometric_offer' : null;
}

export function getOpenSession({ session, status }: AuthState): UserSession {
  if (session === null) {
    throw new Error(`status must be signed_in, received ${status}`);
  }

  return session;
}
