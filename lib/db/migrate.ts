import type { SqlConnection } from '@/lib/device/services';

import { runTransaction } from './transaction';

/** Applies each pending migration, a list of statements, in one transaction with its version. */
export async function migrateDatabase(
  connection: SqlConnection,
  migrations: string[][],
): Promise<void> {
  const [versionRow] = await connection.executeStatement('PRAGMA user_version', []);
  const storedVersion = Number(versionRow?.[0]);

  if (storedVersion > migrations.length) {
    throw new RangeError(
      `user_version must be at most ${migrations.length}, received ${storedVersion}`,
    );
  }

  for (const [index, statements] of migrations.slice(storedVersion).entries()) {
    await runTransaction(connection, async () => {
      for (const statement of statements) {
        await connection.executeStatement(statement, []);
      }

      await connection.executeStatement(`PRAGMA user_version = ${storedVersion + index + 1}`, []);
    });
  }
}
