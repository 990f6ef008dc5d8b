import type { DatabaseService } from '@/lib/device/services';
import { createSqlConnection } from '@/lib/device/sql-connection';
import { deleteDatabaseAsync, openDatabaseAsync } from 'expo-sqlite';

import { createBrowserStore } from './browser-storage';
import { addFullDiskFault, assertMatchingKey } from '../fakes/database-faults';
import type { FakeDevice } from '../fakes/device';

/** expo-sqlite has no SQLCipher in the browser, so a key is only compared with the first one. */
export function createBrowserDatabases(device: FakeDevice): DatabaseService {
  const keys = createBrowserStore('aldaba.databases.');

  return {
    hasDatabase: async (name) => (await keys.getItem(name)) !== null,

    async openDatabase(name, keyHex) {
      assertMatchingKey(keyHex, (await keys.getItem(name)) ?? keyHex);
      const database = await openDatabaseAsync(name);
      await keys.setItem(name, keyHex);

      return addFullDiskFault(device, createSqlConnection(database));
    },

    async deleteDatabase(name) {
      await deleteDatabaseAsync(name);
      await keys.removeItem(name);
    },
  };
}
