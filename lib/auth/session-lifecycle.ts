import { logError } from '@/lib/device/error-log';

import { findActiveAccount, saveActiveAccount, type Account } from './account-registry';
import { INITIAL_AUTH_STATE, type AuthRuntime, type AuthState } from './auth-state';
import { readCredentials, saveCredentials } from './credential-storage';
import { applyClockReading, type Credentials } from './credentials';
import { purgeAllUsers } from './retention';
import { eraseUserData } from './user-data';
import { openUserDatabase } from './user-database';
import { createUserSession } from './user-session';

async function loadSessionState(runtime: AuthRuntime): Promise<Partial<AuthState>> {
  const { services } = runtime;
  const account = await findActiveAccount(services.preferences);
  const storedCredentials = account && (await readCredentials(runtime, account.user.id));

  if (!account || !storedCredentials) {
    return { status: 'signed_out' };
  }

  const userId = account.user.id;
  const database = await openUserDatabase(services, userId);

  if (database === null) {
    return { status: 'key_lost' };
  }

  const credentials = applyClockReading(storedCredentials, Date.now());
  // A full disk fails this write, and must not keep the user from sending the queue.
  await saveCredentials(runtime, userId, credentials).catch(logError);

  return {
    status: 'signed_in',
    session: createUserSession(runtime, account, database),
    credentials,
  };
}

async function openSession(runtime: AuthRuntime): Promise<void> {
  try {
    runtime.store.setState(await loadSessionState(runtime));
  } catch (error) {
    logError(error);
    runtime.store.setState({ status: 'storage_unavailable' });
  }
}

/** Opens the stored session, locked, unless it is already open. Then applies the retention rule. */
export function restoreSession(runtime: AuthRuntime): Promise<void> {
  const { services, store, sessionMutex } = runtime;

  return sessionMutex.runExclusive(async () => {
    if (store.getState().session === null) {
      await openSession(runtime);

      const isRestored = store.getState().session !== null;
      store.setState({
        canOfferBiometrics: isRestored && (await services.biometrics.isAvailable()),
      });
    }

    await purgeAllUsers(runtime);
  });
}

/** Admits a user whose password was accepted. An open session keeps its database and engine. */
export function activateSession(
  runtime: AuthRuntime,
  account: Account,
  credentials: Credentials,
): Promise<void> {
  const { services, store, sessionMutex } = runtime;

  return sessionMutex.runExclusive(async () => {
    const previousUserId = store.getState().session?.user.id;

    if (previousUserId !== undefined && previousUserId !== account.user.id) {
      await closeSession(runtime, 'signed_out');
    }

    await saveCredentials(runtime, account.user.id, credentials);
    await saveActiveAccount(services.preferences, account);
    store.setState({ isLocked: false, isSignInRequested: false });

    const { session } = store.getState();

    if (session) {
      store.setState({ session: { ...session, ...account } });
    } else {
      await openSession(runtime);
    }

    // A process can run for weeks without a launch, but it needs a password every 12 h.
    await purgeAllUsers(runtime);
  });
}

/** Replaces a database whose key is lost with an empty one. */
export function resetUserData(runtime: AuthRuntime): Promise<void> {
  const { services, store, sessionMutex } = runtime;

  return sessionMutex.runExclusive(async () => {
    const account = await findActiveAccount(services.preferences);

    if (account && store.getState().status === 'key_lost') {
      await eraseUserData(services, account.user.id);
      await openSession(runtime);
    }
  });
}

/** The caller must hold `sessionMutex`. */
export async function closeSession(
  { store }: AuthRuntime,
  nextStatus: 'starting' | 'signed_out',
): Promise<void> {
  const { session } = store.getState();

  // The state changes first, so that the screens unmount before their database closes.
  store.setState({ ...INITIAL_AUTH_STATE, status: nextStatus });

  await session?.syncEngine.stop();
  await session?.database.close();
}
