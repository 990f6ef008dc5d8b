import { bytesToHex } from '@noble/hashes/utils.js';

import { openDatabase, type Database } from '@/lib/db/database';
import type { DeviceServices } from '@/lib/device/services';

const KEY_BYTE_COUNT = 32;

// SQLCipher reports a wrong key as SQLITE_NOTADB.
const WRONG_KEY_MESSAGE = 'file is not a database';

export function getDatabaseName(userId: string): string {
  return `user-${userId}.db`;
}

export function getDatabaseKeyName(userId: string): string {
  return `database-key.${userId}`;
}

// A key is created only for a database that does not exist yet: replacing the key of an existing
// one would make its unsynced work unreadable.
async function getOrCreateKey(services: DeviceServices, userId: string): Promise<string | null> {
  const storedKeyHex = await services.secureStore.getItem(getDatabaseKeyName(userId));

  if (storedKeyHex !== null || (await services.databases.hasDatabase(getDatabaseName(userId)))) {
    return storedKeyHex;
  }

  const keyHex = bytesToHex(services.random.getRandomBytes(KEY_BYTE_COUNT));
  await services.secureStore.setItem(getDatabaseKeyName(userId), keyHex);

  return keyHex;
}

/**
 * Resolves to null when the database exists and its key is absent or does not decrypt it, as after
 * a restore to another phone. Rejects when the secure store cannot be read.
 */
export async function openUserDatabase(
  services: DeviceServices,
  userId: string,
): Promise<Database | null> {
  const keyHex = await getOrCreateKey(services, userId);

  if (keyHex === null) {
    return null;
  }

  try {
    const connection = await services.databases.openDatabase(getDatabaseName(userId), keyHex);

    return await openDatabase(connection);
  } catch (error) {
    if (String(error).includes(WRONG_KEY_MESSAGE)) {
      return null;
    }

    throw error;
  }
}
