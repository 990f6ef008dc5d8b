import { createApiClient, type ApiClient } from '@/lib/api/client';
import type { Company, User } from '@/lib/api/generated';
import type { Database } from '@/lib/db/database';
import { logError } from '@/lib/device/error-log';
import type { PhotoFileStore } from '@/lib/device/services';
import { createSyncEngine, type SyncEngine } from '@/lib/sync/sync-engine';

import type { Account } from './account-registry';
import type { AuthRuntime } from './auth-state';
import { updateCredentials } from './credential-storage';
import { DISABLED_ACCOUNT_CHANGES, REJECTED_TOKEN_CHANGES, type Credentials } from './credentials';

export interface UserSession {
  user: User;
  company: Company;
  database: Database;
  api: ApiClient;
  photoFiles: PhotoFileStore;
  syncEngine: SyncEngine;
}

/** Once another user signs in, the client neither sends their token nor ends their session. */
function createUserApiClient(runtime: AuthRuntime, userId: string): ApiClient {
  function getToken(): string | null {
    const { session, credentials } = runtime.store.getState();

    return session?.user.id === userId ? (credentials?.token ?? null) : null;
  }

  function handleRejection(changes: Partial<Credentials>): void {
    // A session that started offline has no token to reject, and continues.
    if (getToken() !== null) {
      updateCredentials(runtime, changes).catch(logError);
    }
  }

  return createApiClient({
    ...runtime.services.api,
    getToken,
    onUnauthorized: () => handleRejection(REJECTED_TOKEN_CHANGES),
    onAccountDisabled: () => handleRejection(DISABLED_ACCOUNT_CHANGES),
  });
}

export function createUserSession(
  runtime: AuthRuntime,
  { user, company }: Account,
  database: Database,
): UserSession {
  const { connectivity, lifecycle, preferences } = runtime.services;
  const api = createUserApiClient(runtime, user.id);
  const photoFiles = runtime.services.getPhotoFileStore(user.id);

  const syncEngine = createSyncEngine({
    user,
    database,
    api,
    photoFiles,
    connectivity,
    lifecycle,
    preferences,
  });

  return { user, company, database, api, photoFiles, syncEngine };
}
