import { getOpenSession, selectOverlayKind, type AuthRuntime } from './auth-state';
import { getOfflineRefusal } from './credentials';
import { signInOffline } from './offline-sign-in';
import { attemptOnlineSignIn } from './online-sign-in';
import { signIn } from './sign-in';
import { SignInError } from './sign-in-error';

async function unlockWithVerifier(runtime: AuthRuntime, password: string): Promise<void> {
  const { user, company, syncEngine } = getOpenSession(runtime.store.getState());

  try {
    await signInOffline(runtime, { user, company }, password);
  } catch (error) {
    // A running engine learns of a password reset from a 401. A paused one sends no request.
    const canVerifierBeStale = syncEngine.status.getState().isPaused;

    if (!(error instanceof SignInError && canVerifierBeStale)) {
      throw error;
    }

    if ((await attemptOnlineSignIn(runtime, { email: user.email, password })) !== 'signed_in') {
      throw error;
    }
  }
}

/** A session that is only locked needs no new token, so it does not wait for the network. */
export async function unlockWithPassword(runtime: AuthRuntime, password: string): Promise<void> {
  const state = runtime.store.getState();
  const canCheckOffline =
    state.credentials !== null && getOfflineRefusal(state.credentials, Date.now()) === null;

  if (selectOverlayKind(state) === 'locked' && canCheckOffline) {
    await unlockWithVerifier(runtime, password);
  } else {
    await signIn(runtime, { email: getOpenSession(state).user.email, password });
  }
}
