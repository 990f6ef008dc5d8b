import type { AuthRuntime } from './auth-state';
import { credentialsSchema, type Credentials } from './credentials';

export function getCredentialsKey(userId: string): string {
  return `credentials.${userId}`;
}

export async function readCredentials(
  { services, store }: AuthRuntime,
  userId: string,
): Promise<Credentials | null> {
  const { session, credentials } = store.getState();

  if (session?.user.id === userId) {
    return credentials;
  }

  const json = await services.secureStore.getItem(getCredentialsKey(userId));

  return json === null ? null : credentialsSchema.parse(JSON.parse(json));
}

/** The state changes first, so that a failed write never leaves an expired session open. */
export async function saveCredentials(
  { services, store }: AuthRuntime,
  userId: string,
  credentials: Credentials,
): Promise<void> {
  if (store.getState().session?.user.id === userId) {
    store.setState({ credentials });
  }

  await services.secureStore.setItem(getCredentialsKey(userId), JSON.stringify(credentials));
}

/** Changes the credentials of the signed-in user. Does nothing when there is none. */
export async function updateCredentials(
  runtime: AuthRuntime,
  changes: Partial<Credentials>,
): Promise<void> {
  const { session, credentials } = runtime.store.getState();

  if (session && credentials) {
    await saveCredentials(runtime, session.user.id, { ...credentials, ...changes });
  }
}
