import { createApiClient } from '@/lib/api/client';
import { logError } from '@/lib/device/error-log';

import { clearActiveAccount, removeAccount } from './account-registry';
import { getOpenSession, type AuthRuntime } from './auth-state';
import { getCredentialsKey } from './credential-storage';
import { closeSession } from './session-lifecycle';
import { eraseUserData } from './user-data';

/** Returns to the sign-in screen. The user's data and queue stay on the phone. */
export function switchUser(runtime: AuthRuntime): Promise<void> {
  const { services, sessionMutex } = runtime;

  return sessionMutex.runExclusive(async () => {
    await clearActiveAccount(services.preferences);
    await closeSession(runtime, 'signed_out');

    // The image cache is shared by all users of the phone.
    await services.system.clearCaches();
  });
}

// Sign-out does not wait for the server: a token that cannot be revoked expires by itself.
function revokeToken({ services, store }: AuthRuntime): void {
  const token = store.getState().credentials?.token;

  if (token) {
    const api = createApiClient({ ...services.api, getToken: () => token });
    api.logout().catch(logError);
  }
}

/** Ends the session and erases the user from the phone, unsynced work included. */
export function signOut(runtime: AuthRuntime): Promise<void> {
  const { services, sessionMutex } = runtime;

  return sessionMutex.runExclusive(async () => {
    const { user } = getOpenSession(runtime.store.getState());

    revokeToken(runtime);
    await closeSession(runtime, 'signed_out');

    // The registry entry goes last, so that the purge still finds what an interruption leaves.
    await services.secureStore.removeItem(getCredentialsKey(user.id));
    await eraseUserData(services, user.id);
    await removeAccount(services.preferences, user.id);
  });
}
