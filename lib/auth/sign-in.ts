import type { LoginRequest } from '@/lib/api/generated';

import { findAccountByEmail } from './account-registry';
import { selectOverlayKind, type AuthRuntime } from './auth-state';
import { signInOffline } from './offline-sign-in';
import { attemptOnlineSignIn } from './online-sign-in';
import { SignInError } from './sign-in-error';

/** Asks the server, whatever connectivity reports, and signs in offline if it gives no verdict. */
export async function signIn(runtime: AuthRuntime, request: LoginRequest): Promise<void> {
  const onlineResult = await attemptOnlineSignIn(runtime, request);

  if (onlineResult === 'signed_in') {
    return;
  }

  // A user who asks to sign in again is already working offline, and needs a token.
  if (selectOverlayKind(runtime.store.getState()) === 'sign_in_requested') {
    throw new SignInError(onlineResult === 'no_connection' ? 'still_offline' : onlineResult);
  }

  const account = await findAccountByEmail(runtime.services.preferences, request.email);

  if (!account) {
    throw new SignInError(onlineResult);
  }

  await signInOffline(runtime, account, request.password);
}
