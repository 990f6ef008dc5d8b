import { createFakeDevice } from '@/dev/fakes/device';
import { createSqlJsDatabases } from '@/dev/fakes/sql-js-databases';

import { migrateDatabase } from './migrate';

const FIRST_MIGRATION = ['create table notes (body text)', "insert into notes values ('kept')"];
const SECOND_MIGRATION = ['alter table notes add author text'];

async function openMigratedConnection() {
  const connection = await createSqlJsDatabases(createFakeDevice()).openDatabase('test.db', '00');
  await migrateDatabase(connection, [FIRST_MIGRATION]);

  return connection;
}

it('applies only the pending migrations', async () => {
  const connection = await openMigratedConnection();

  await migrateDatabase(connection, [FIRST_MIGRATION, SECOND_MIGRATION]);

  expect(await connection.executeStatement('select * from notes', [])).toEqual([['kept', null]]);
});

it('leaves no part of a migration that fails', async () => {
  const connection = await openMigratedConnection();

  await expect(
    migrateDatabase(connection, [FIRST_MIGRATION, [...SECOND_MIGRATION, 'invalid']]),
  ).rejects.toThrow('syntax error');

  expect(await connection.executeStatement('select * from notes', [])).toEqual([['kept']]);
  expect(await connection.executeStatement('PRAGMA user_version', [])).toEqual([[1]]);
});

it('refuses a database that a newer app has migrated', async () => {
  const connection = await openMigratedConnection();

  await expect(migrateDatabase(connection, [])).rejects.toThrow(
    'user_version must be at most 0, received 1',
  );
});
