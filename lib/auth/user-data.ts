import type { DeviceServices } from '@/lib/device/services';
import { deleteLastSyncTime } from '@/lib/sync/sync-status';

import { getDatabaseKeyName, getDatabaseName } from './user-database';

/** Deletes a user's data, but not the account or its credentials. The database must be closed. */
export async function eraseUserData(services: DeviceServices, userId: string): Promise<void> {
  await services.getPhotoFileStore(userId).deleteAllFiles();
  await services.system.clearCaches();
  await deleteLastSyncTime(services.preferences, userId);

  // The key goes last, so that an interrupted erase leaves no database without its key.
  await services.databases.deleteDatabase(getDatabaseName(userId));
  await services.secureStore.removeItem(getDatabaseKeyName(userId));
}
