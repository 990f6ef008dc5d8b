import { createFakeDevice } from './device';
import { createSqlJsDatabases } from './sql-js-databases';

const KEY = 'a'.repeat(64);

async function openDatabaseWithOneNote() {
  const device = createFakeDevice();
  const databases = createSqlJsDatabases(device);
  const connection = await databases.openDatabase('user.db', KEY);
  await connection.executeStatement('CREATE TABLE notes (body TEXT)', []);
  await connection.executeStatement('INSERT INTO notes VALUES (?)', ['first']);

  return { device, databases, connection };
}

it('keeps only the committed rows across close and reopen', async () => {
  const { databases, connection } = await openDatabaseWithOneNote();
  await connection.executeStatement('BEGIN', []);
  await connection.executeStatement('INSERT INTO notes VALUES (?)', ['uncommitted']);
  await connection.close();

  const reopened = await databases.openDatabase('user.db', KEY);

  expect(await reopened.executeStatement('SELECT body FROM notes', [])).toEqual([['first']]);
});

it('refuses another key', async () => {
  const { databases } = await openDatabaseWithOneNote();

  await expect(databases.openDatabase('user.db', 'b'.repeat(64))).rejects.toThrow(
    'file is not a database',
  );
});

it('refuses a write while the disk is full', async () => {
  const { device, connection } = await openDatabaseWithOneNote();

  device.setState({ isDiskFull: true });

  await expect(connection.executeStatement('DELETE FROM notes', [])).rejects.toThrow(
    'database or disk is full',
  );
});
