import { Mutex } from 'async-mutex';
import { drizzle, type SqliteRemoteDatabase } from 'drizzle-orm/sqlite-proxy';

import type { SqlConnection, Unsubscribe } from '@/lib/device/services';

import { migrateDatabase } from './migrate';
import migrations from './migrations/bundle.json';
import { runTransaction } from './transaction';

// With `synchronous = FULL`, a commit reaches the disk before the user is told that it is saved.
const PRAGMAS = ['journal_mode = WAL', 'synchronous = FULL', 'foreign_keys = ON'];

/** A group of queries that a write can make stale. It is the first element of their keys. */
export type Topic = 'routes' | 'credits' | 'drafts' | 'queue' | 'cachedResponses';

export type SqlExecutor = SqliteRemoteDatabase;

type ChangeListener = (topic: Topic) => void;

/** Operations run one at a time, so an operation must not call `read` or `write` itself. */
export interface Database {
  read<Result>(operation: (db: SqlExecutor) => Promise<Result>): Promise<Result>;
  /** Runs `operation` in a transaction. Listeners receive the marked topics after the commit. */
  write<Result>(
    operation: (db: SqlExecutor, markChanged: (...topics: Topic[]) => void) => Promise<Result>,
  ): Promise<Result>;
  watchChanges(onChange: ChangeListener): Unsubscribe;
  close(): Promise<void>;
  /** Held from the write of a photo file to the insert of its row, when it looks like an orphan. */
  photoFileMutex: Mutex;
}

function createDatabase(connection: SqlConnection): Database {
  // There is one connection: without the mutex, a rollback would undo a concurrent write.
  const mutex = new Mutex();
  const listeners = new Set<ChangeListener>();
  const db = drizzle(async (sql, parameters, method) => {
    if (method === 'get') {
      throw new TypeError('method "get" is not supported: destructure the first row instead');
    }

    return { rows: await connection.executeStatement(sql, parameters) };
  });

  return {
    photoFileMutex: new Mutex(),

    read: (operation) => mutex.runExclusive(() => operation(db)),

    async write(operation) {
      const changedTopics: Topic[] = [];
      const result = await mutex.runExclusive(() =>
        runTransaction(connection, () =>
          operation(db, (...topics) => changedTopics.push(...topics)),
        ),
      );

      for (const topic of changedTopics) {
        listeners.forEach((listener) => listener(topic));
      }

      return result;
    },

    watchChanges(onChange) {
      listeners.add(onChange);

      return () => listeners.delete(onChange);
    },

    close() {
      listeners.clear();

      return mutex.runExclusive(() => connection.close());
    },
  };
}

/** Configures and migrates the database. Closes `connection` if that fails. */
export async function openDatabase(connection: SqlConnection): Promise<Database> {
  try {
    for (const pragma of PRAGMAS) {
      await connection.executeStatement(`PRAGMA ${pragma}`, []);
    }

    await migrateDatabase(connection, migrations);
  } catch (error) {
    await connection.close();
    throw error;
  }

  return createDatabase(connection);
}
