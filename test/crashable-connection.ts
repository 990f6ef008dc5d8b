import type { SqlConnection, SqlValue } from '@/lib/device/services';

/** Wraps `connection` to simulate a killed process: no statement runs or returns after the crash. */
export function createCrashableConnection(connection: SqlConnection) {
  const statements: string[] = [];
  let statementLimit = Infinity;
  let hasCrashed = false;
  let notifyCrash = () => {};
  const crashed = new Promise<void>((resolve) => {
    notifyCrash = resolve;
  });

  async function crashNow(): Promise<void> {
    if (!hasCrashed) {
      hasCrashed = true;
      await connection.close();
      notifyCrash();
    }
  }

  return {
    /** The SQL that has run so far. */
    statements,
    crashed,
    crashNow,
    hasCrashed: () => hasCrashed,
    isCrashScheduled: () => statementLimit < Infinity,
    close: () => connection.close(),

    scheduleCrash(remainingStatementCount: number): void {
      statementLimit = statements.length + remainingStatementCount;
    },

    async executeStatement(sql: string, parameters: SqlValue[]): Promise<unknown[][]> {
      if (hasCrashed || statements.length >= statementLimit) {
        await crashNow();

        return new Promise(() => {});
      }

      statements.push(sql);

      return connection.executeStatement(sql, parameters);
    },
  };
}
