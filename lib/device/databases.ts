import { File, Paths } from 'expo-file-system';
import { deleteDatabaseAsync, openDatabaseAsync, type SQLiteDatabase } from 'expo-sqlite';

import type { DatabaseService } from './services';
import { createSqlConnection } from './sql-connection';

const KEY_PATTERN = /^[0-9a-f]{64}$/i;

function hasDatabaseFile(name: string): boolean {
  // This is expo-sqlite's default directory on both platforms.
  return new File(Paths.document, 'SQLite', name).exists;
}

async function applyKey(database: SQLiteDatabase, keyHex: string): Promise<void> {
  // Plain SQLite ignores `PRAGMA key`, and would store borrower data unencrypted.
  if ((await database.getFirstAsync('PRAGMA cipher_version')) === null) {
    throw new Error('This build lacks SQLCipher: set useSQLCipher in app.config.ts and rebuild');
  }

  // The x'…' form is a raw key, which skips SQLCipher's slow key derivation.
  await database.execAsync(`PRAGMA key = "x'${keyHex}'"`);

  // SQLCipher reports a wrong key only at the first read.
  await database.execAsync('SELECT count(*) FROM sqlite_master');
}

export const databases: DatabaseService = {
  hasDatabase: async (name) => hasDatabaseFile(name),

  async openDatabase(name, keyHex) {
    if (!KEY_PATTERN.test(keyHex)) {
      throw new RangeError(
        `keyHex must be 64 hexadecimal digits, received ${keyHex.length} characters`,
      );
    }

    // A cached connection would already be unlocked, whatever `keyHex` is.
    const database = await openDatabaseAsync(name, { useNewConnection: true });

    try {
      await applyKey(database, keyHex);
    } catch (error) {
      // expo-sqlite refuses to delete a database that has an open connection.
      await database.closeAsync();
      throw error;
    }

    return createSqlConnection(database);
  },

  async deleteDatabase(name) {
    if (hasDatabaseFile(name)) {
      await deleteDatabaseAsync(name);
    }
  },
};
