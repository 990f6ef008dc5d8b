import type { SQLiteDatabase } from 'expo-sqlite';

import type { SqlConnection } from './services';

export function createSqlConnection(database: SQLiteDatabase): SqlConnection {
  return {
    async executeStatement(sql, parameters) {
      const statement = await database.prepareAsync(sql);

      try {
        // Rows as objects would lose one of two joined columns that share a name.
        const result = await statement.executeForRawResultAsync(parameters);

        return await result.getAllAsync();
      } finally {
        await statement.finalizeAsync();
      }
    },

    close: () => database.closeAsync(),
  };
}
