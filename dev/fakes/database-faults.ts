import type { SqlConnection } from '@/lib/device/services';

import type { FakeDevice } from './device';

const WRITE_STATEMENT_PATTERN = /^\s*(insert|update|delete|replace|create|alter|drop)\b/i;

/** Throws the error of SQLCipher for a database that was created with another key. */
export function assertMatchingKey(keyHex: string, expectedKeyHex: string): void {
  if (keyHex !== expectedKeyHex) {
    throw new Error('Error code 26: file is not a database');
  }
}

/** Wraps `connection` so that each write fails while the device's disk is full. */
export function addFullDiskFault(device: FakeDevice, connection: SqlConnection): SqlConnection {
  return {
    ...connection,

    async executeStatement(sql, parameters) {
      if (device.getState().isDiskFull && WRITE_STATEMENT_PATTERN.test(sql)) {
        // SQLITE_FULL ends the open transaction. The savepoint opens one if there is none.
        await connection.executeStatement('SAVEPOINT full_disk', []);
        await connection.executeStatement('ROLLBACK', []);
        throw new Error('Error code 13: database or disk is full');
      }

      return connection.executeStatement(sql, parameters);
    },
  };
}
