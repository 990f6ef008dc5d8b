import { File, Paths } from 'expo-file-system';
import { deleteDatabaseAsync, openDatabaseAsync } from 'expo-sqlite';

import { databases } from './databases';

jest.mock('expo-sqlite', () => ({ openDatabaseAsync: jest.fn(), deleteDatabaseAsync: jest.fn() }));

const KEY = '0f'.repeat(32);

function mockDatabase() {
  const statement = { executeForRawResultAsync: jest.fn(), finalizeAsync: jest.fn() };
  const database = {
    getFirstAsync: jest.fn().mockResolvedValue({ cipher_version: '4.7.0 community' }),
    execAsync: jest.fn(),
    prepareAsync: jest.fn().mockResolvedValue(statement),
    closeAsync: jest.fn(),
  };
  (openDatabaseAsync as jest.Mock).mockResolvedValue(database);

  return { database, statement };
}

afterEach(() => jest.clearAllMocks());

describe('openDatabase', () => {
  it('sets the raw key before the first read', async () => {
    const { database } = mockDatabase();

    await databases.openDatabase('user.db', KEY);

    expect(database.execAsync.mock.calls).toEqual([
      [`PRAGMA key = "x'${KEY}'"`],
      ['SELECT count(*) FROM sqlite_master'],
    ]);
  });

  it('refuses a build that lacks SQLCipher', async () => {
    mockDatabase().database.getFirstAsync.mockResolvedValue(null);

    await expect(databases.openDatabase('user.db', KEY)).rejects.toThrow('lacks SQLCipher');
  });

  it('closes the connection when the key is wrong', async () => {
    const { database } = mockDatabase();
    database.execAsync.mockRejectedValue(new Error('Error code 26: file is not a database'));

    await expect(databases.openDatabase('user.db', KEY)).rejects.toThrow('not a database');
    expect(database.closeAsync).toHaveBeenCalled();
  });

  it.each(['', '0f', `${'0'.repeat(63)}'`])('refuses the malformed key %p', async (keyHex) => {
    await expect(databases.openDatabase('user.db', keyHex)).rejects.toThrow('64 hexadecimal');
  });
});

describe('executeStatement', () => {
  it('returns rows as arrays', async () => {
    const { statement } = mockDatabase();
    statement.executeForRawResultAsync.mockImplementation(async (parameters) => ({
      getAllAsync: async () => [parameters],
    }));
    const connection = await databases.openDatabase('user.db', KEY);

    expect(await connection.executeStatement('SELECT ?, ?', [1, 'a'])).toEqual([[1, 'a']]);
  });

  it('finalizes a statement that fails', async () => {
    const { statement } = mockDatabase();
    statement.executeForRawResultAsync.mockRejectedValue(new Error('database or disk is full'));
    const connection = await databases.openDatabase('user.db', KEY);

    await expect(connection.executeStatement('COMMIT', [])).rejects.toThrow('disk is full');
    expect(statement.finalizeAsync).toHaveBeenCalled();
  });
});

describe('database files', () => {
  beforeAll(() => new File(Paths.document, 'SQLite', 'stored.db').create({ intermediates: true }));

  it.each([
    ['stored.db', true],
    ['absent.db', false],
  ])('reports the presence of %s as %p', async (name, expected) => {
    expect(await databases.hasDatabase(name)).toBe(expected);
  });

  it('deletes a stored database', async () => {
    await databases.deleteDatabase('stored.db');

    expect(deleteDatabaseAsync).toHaveBeenCalledWith('stored.db');
  });

  it('skips an absent database, for which expo-sqlite would throw', async () => {
    await databases.deleteDatabase('absent.db');

    expect(deleteDatabaseAsync).not.toHaveBeenCalled();
  });
});
