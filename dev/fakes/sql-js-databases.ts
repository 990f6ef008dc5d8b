import initSqlJs, { type Database } from 'sql.js';

import type { DatabaseService, SqlConnection } from '@/lib/device/services';

import { addFullDiskFault, assertMatchingKey } from './database-faults';
import type { FakeDevice } from './device';

function createConnection(database: Database): SqlConnection {
  let isClosed = false;

  return {
    async executeStatement(sql, parameters) {
      if (isClosed) {
        throw new Error('Access to closed resource');
      }

      return database.exec(sql, parameters)[0]?.values ?? [];
    },

    async close() {
      // Closing discards the open transaction. The savepoint opens one if there is none.
      database.run('SAVEPOINT closing; ROLLBACK');
      isClosed = true;
    },
  };
}

/** Real SQLite in memory. Each named database keeps its data and its key until it is deleted. */
export function createSqlJsDatabases(device: FakeDevice): DatabaseService {
  const files = new Map<string, { database: Database; keyHex: string }>();

  return {
    hasDatabase: async (name) => files.has(name),

    async openDatabase(name, keyHex) {
      const sqlJs = await initSqlJs();
      const file = files.get(name) ?? { database: new sqlJs.Database(), keyHex };
      assertMatchingKey(keyHex, file.keyHex);
      files.set(name, file);

      return addFullDiskFault(device, createConnection(file.database));
    },

    async deleteDatabase(name) {
      files.get(name)?.database.close();
      files.delete(name);
    },
  };
}
