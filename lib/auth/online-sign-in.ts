import { ApiRequestError } from '@/lib/api/api-error';
import { createApiClient } from '@/lib/api/client';
import type { LoginRequest } from '@/lib/api/generated';

import { findAccountByEmail } from './account-registry';
import type { AuthRuntime } from './auth-state';
import { readCredentials, saveCredentials } from './credential-storage';
import { createCredentials, DISABLED_ACCOUNT_CHANGES } from './credentials';
import { createPasswordVerifier, verifyPassword } from './password-verifier';
import { activateSession } from './session-lifecycle';
import { SignInError } from './sign-in-error';

type ServerRefusal = 'wrong_credentials' | 'account_disabled' | 'too_many_attempts';

async function signInOnline(runtime: AuthRuntime, request: LoginRequest): Promise<void> {
  const api = createApiClient({ ...runtime.services.api, getToken: () => null });
  const { token, user, company } = await api.login(request);

  const verifier = await createPasswordVerifier(request.password, runtime.services.random);
  const credentials = createCredentials(token, verifier, Date.now());
  const { biometricChoice } = (await readCredentials(runtime, user.id)) ?? credentials;

  await activateSession(runtime, { user, company }, { ...credentials, biometricChoice });
}

/** Returns null when the server gave no verdict on the credentials. */
function getServerRefusal({ kind, code }: ApiRequestError): ServerRefusal | null {
  if (kind === 'unauthorized') {
    return 'wrong_credentials';
  }

  if (kind === 'account_disabled') {
    return kind;
  }

  return code === 'too_many_attempts' ? code : null;
}

/** What the server has refused must not be accepted offline either. */
async function recordServerRefusal(
  runtime: AuthRuntime,
  { email, password }: LoginRequest,
  refusal: ServerRefusal,
): Promise<void> {
  const account = await findAccountByEmail(runtime.services.preferences, email);
  const credentials = account && (await readCredentials(runtime, account.user.id));

  if (!account || !credentials) {
    return;
  }

  if (refusal === 'account_disabled') {
    await saveCredentials(runtime, account.user.id, {
      ...credentials,
      ...DISABLED_ACCOUNT_CHANGES,
    });
  }

  if (refusal === 'wrong_credentials' && (await verifyPassword(password, credentials.verifier))) {
    await saveCredentials(runtime, account.user.id, { ...credentials, verifier: null });
  }
}

/** Rejects with a `SignInError` when the server refuses the credentials. */
export async function attemptOnlineSignIn(
  runtime: AuthRuntime,
  request: LoginRequest,
): Promise<'signed_in' | 'no_connection' | 'server_error'> {
  try {
    await signInOnline(runtime, request);

    return 'signed_in';
  } catch (error) {
    if (!(error instanceof ApiRequestError)) {
      throw error;
    }

    const refusal = getServerRefusal(error);

    if (refusal !== null) {
      await recordServerRefusal(runtime, request, refusal);
      throw new SignInError(refusal);
    }

    const isServerFault = error.kind === 'server_unavailable' || error.kind === 'rejected';

    return isServerFault ? 'server_error' : 'no_connection';
  }
}
