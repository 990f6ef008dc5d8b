import initSqlJs, { type Database } from 'sql.js';

import type { DatabaseService, SqlConnection } from '@/lib/device/services';

import type { FakeDevice } from './device';

const WRITE_STATEMENT_PATTERN = /^\s*(insert|update|delete|replace|create|alter|drop)\b/i;

function rollBackOpenTransaction(database: Database): void {
  // The savepoint starts a transaction when none is open, so the rollback always succeeds.
  database.run('SAVEPOINT before_rollback; ROLLBACK');
}

function createConnection(device: FakeDevice, database: Database): SqlConnection {
  let isClosed = false;

  return {
    async executeStatement(sql, parameters) {
      if (isClosed) {
        throw new Error('Access to closed resource');
      }

      if (device.getState().isDiskFull && WRITE_STATEMENT_PATTERN.test(sql)) {
        // SQLITE_FULL ends the transaction, so the caller's own ROLLBACK fails afterwards.
        rollBackOpenTransaction(database);
        throw new Error('Error code 13: database or disk is full');
      }

      return database.exec(sql, parameters)[0]?.values ?? [];
    },

    async close() {
      rollBackOpenTransaction(database);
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
      files.set(name, file);

      if (file.keyHex !== keyHex) {
        throw new Error('Error code 26: file is not a database');
      }

      return createConnection(device, file.database);
    },

    async deleteDatabase(name) {
      files.get(name)?.database.close();
      files.delete(name);
    },
  };
}
