import { purgeExpiredData } from '@/lib/db/purge';
import { logError } from '@/lib/device/error-log';

import { readRegistry } from './account-registry';
import type { AuthRuntime } from './auth-state';
import { openUserDatabase } from './user-database';

async function purgeUser({ services, store }: AuthRuntime, userId: string): Promise<void> {
  const { session } = store.getState();

  if (session?.user.id === userId) {
    return purgeExpiredData(session.database, session.photoFiles);
  }

  const database = await openUserDatabase(services, userId);

  if (database === null) {
    return;
  }

  try {
    await purgeExpiredData(database, services.getPhotoFileStore(userId));
  } finally {
    await database.close();
  }
}

/** Applies the retention rule to every user of this phone. The caller must hold `sessionMutex`. */
export async function purgeAllUsers(runtime: AuthRuntime): Promise<void> {
  const { accounts } = await readRegistry(runtime.services.preferences);

  for (const { user } of accounts) {
    // A full disk fails a purge, and must not keep anyone from signing in.
    await purgeUser(runtime, user.id).catch(logError);
  }
}
