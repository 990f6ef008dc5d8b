import type { Account } from './account-registry';
import type { AuthRuntime } from './auth-state';
import { readCredentials, saveCredentials } from './credential-storage';
import {
  applyClockReading,
  getOfflineRefusal,
  getOfflineSessionExpiry,
  type Credentials,
} from './credentials';
import { verifyPassword } from './password-verifier';
import { activateSession } from './session-lifecycle';
import { SignInError } from './sign-in-error';

async function readCurrentCredentials(runtime: AuthRuntime, userId: string): Promise<Credentials> {
  const credentials = await readCredentials(runtime, userId);

  if (credentials === null) {
    throw new SignInError('no_connection');
  }

  return applyClockReading(credentials, Date.now());
}

// The attempt is stored before the check, so that ending the app during it does not undo the count.
async function checkPassword(runtime: AuthRuntime, userId: string, password: string) {
  const credentials = await readCurrentCredentials(runtime, userId);
  const refusal = getOfflineRefusal(credentials, Date.now());

  if (refusal !== null) {
    await saveCredentials(runtime, userId, credentials);
    throw new SignInError(refusal);
  }

  const failedAttemptCount = credentials.failedAttemptCount + 1;
  await saveCredentials(runtime, userId, { ...credentials, failedAttemptCount });

  if (!(await verifyPassword(password, credentials.verifier))) {
    throw new SignInError('wrong_credentials');
  }
}

/** Checks `password` against the stored verifier. An unexpired session keeps its expiry. */
export async function signInOffline(
  runtime: AuthRuntime,
  account: Account,
  password: string,
): Promise<void> {
  await checkPassword(runtime, account.user.id, password);

  // The check is slow, and the server may have rejected the token or the account meanwhile.
  const credentials = await readCurrentCredentials(runtime, account.user.id);

  await activateSession(runtime, account, {
    ...credentials,
    failedAttemptCount: 0,
    sessionExpiresAtMs:
      credentials.sessionExpiresAtMs ?? getOfflineSessionExpiry(credentials, Date.now()),
  });
}
