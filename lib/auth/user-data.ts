import { purgeExpiredData } from '@/lib/db/purge';
import { logError } from '@/lib/device/error-log';
import type { DeviceServices } from '@/lib/device/services';
import { deleteLastSyncTime } from '@/lib/sync/sync-status';

import { readRegistry } from './account-registry';
import type { AuthRuntime } from './auth-state';
import { getDatabaseKeyName, getDatabaseName, openUserDatabase } from './user-database';

async function purgeUser(services: DeviceServices, userId: string): Promise<void> {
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

/** Applies the retention rule to the users of this phone who have no open session. */
export async function purgeInactiveUsers({ services, store }: AuthRuntime): Promise<void> {
  const { accounts } = await readRegistry(services.preferences);
  const activeUserId = store.getState().session?.user.id;

  for (const { user } of accounts.filter((account) => account.user.id !== activeUserId)) {
    await purgeUser(services, user.id).catch(logError);
  }
}

/** Deletes all of a user's data except the account and its credentials. The database must be closed. */
export async function eraseUserData(services: DeviceServices, userId: string): Promise<void> {
  await services.getPhotoFileStore(userId).deleteAllFiles();
  await services.system.clearCaches();
  await deleteLastSyncTime(services.preferences, userId);

  // The key goes last, so that an interrupted erase leaves no database without its key.
  await services.databases.deleteDatabase(getDatabaseName(userId));
  await services.secureStore.removeItem(getDatabaseKeyName(userId));
}
