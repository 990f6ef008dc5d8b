import { Mutex } from 'async-mutex';
import { createStore } from 'zustand';

import type { LoginRequest, PasswordChangeRequest } from '@/lib/api/generated';
import { logError } from '@/lib/device/error-log';
import type { DeviceServices, Unsubscribe } from '@/lib/device/services';

import { watchAppLock } from './app-lock';
import { INITIAL_AUTH_STATE, type AuthRuntime, type AuthState } from './auth-state';
import { enableBiometrics, unlockWithBiometrics, type BiometricLabels } from './biometric-unlock';
import { updateCredentials } from './credential-storage';
import { changePassword } from './password-change';
import { unlockWithPassword } from './password-unlock';
import { closeSession, resetUserData, restoreSession } from './session-lifecycle';
import { signIn } from './sign-in';
import { signOut, switchUser } from './sign-out';

/** The sync engine runs exactly while its session has a token. */
function handleStateChange({ session, credentials }: AuthState, previousState: AuthState): void {
  if (credentials?.token === previousState.credentials?.token) {
    return;
  }

  if (credentials?.token) {
    session?.syncEngine.resume();
  } else {
    session?.syncEngine.pause();
  }
}

// The system can launch the app in the background while the secure store is still unreadable.
function retryRestoreOnForeground(runtime: AuthRuntime): Unsubscribe {
  return runtime.services.lifecycle.watchState((lifecycleState) => {
    if (lifecycleState === 'active' && runtime.store.getState().status === 'storage_unavailable') {
      restoreSession(runtime).catch(logError);
    }
  });
}

/** Called when the screens mount. The returned function closes the session. */
function startApp(runtime: AuthRuntime): Unsubscribe {
  const stopWatchingLock = watchAppLock(runtime);
  const stopRetryingRestore = retryRestoreOnForeground(runtime);
  restoreSession(runtime).catch(logError);

  return () => {
    stopWatchingLock();
    stopRetryingRestore();
    runtime.sessionMutex.runExclusive(() => closeSession(runtime, 'starting')).catch(logError);
  };
}

/** Sends the signed-in user's queue, with or without mounted screens, through the one session. */
async function drainQueue(runtime: AuthRuntime): Promise<void> {
  await restoreSession(runtime);
  await runtime.store.getState().session?.syncEngine.sync();
}

/** A process creates one store, which the screens and the background task share. */
export function createAuthStore(services: DeviceServices) {
  const store = createStore<AuthState>(() => INITIAL_AUTH_STATE);
  const runtime: AuthRuntime = { services, store, sessionMutex: new Mutex() };

  store.subscribe(handleStateChange);

  return {
    getState: store.getState,
    getInitialState: store.getInitialState,
    subscribe: store.subscribe,

    startApp: () => startApp(runtime),
    drainQueue: () => drainQueue(runtime),
    restoreSession: () => restoreSession(runtime),
    resetUserData: () => resetUserData(runtime),

    signIn: (request: LoginRequest) => signIn(runtime, request),
    requestSignIn: () => store.setState({ isSignInRequested: true }),
    cancelSignInRequest: () => store.setState({ isSignInRequested: false }),
    switchUser: () => switchUser(runtime),
    signOut: () => signOut(runtime),
    changePassword: (request: PasswordChangeRequest) => changePassword(runtime, request),

    unlockWithPassword: (password: string) => unlockWithPassword(runtime, password),
    unlockWithBiometrics: (labels: BiometricLabels) => unlockWithBiometrics(runtime, labels),
    enableBiometrics: (labels: BiometricLabels) => enableBiometrics(runtime, labels),
    declineBiometrics: () => updateCredentials(runtime, { biometricChoice: 'declined' }),
  };
}

export type AuthStore = ReturnType<typeof createAuthStore>;
