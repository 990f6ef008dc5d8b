import { fileURLToPath } from 'node:url';
import supertest from 'supertest';
import { describe, expect, it, onTestFinished } from 'vitest';
import { StartupError } from '../../src/config/startup-error.js';
import { createApp } from '../../src/create-app.js';
import { openDatabase } from '../../src/database/database.js';
import { assertDatabaseReady } from '../../src/database/migrations.js';
import { setUpApi } from '../support/api.js';
import { lockRow, waitForBlockedQueries } from '../support/locks.js';
import { postProcedure } from '../support/requests.js';
import { createTemporaryDatabase } from '../support/temporary-database.js';

const api = await setUpApi();

describe('start-up', () => {
  it('accepts a migrated database', async () => {
    await expect(assertDatabaseReady(api.db)).resolves.toBeUndefined();
  });

  it('gives the command to run when migrations are unapplied', async () => {
    const { db, drop } = await createTemporaryDatabase();
    onTestFinished(drop);

    await expect(assertDatabaseReady(db)).rejects.toEqual(
      new StartupError(
        'The database has unapplied migrations. Run: npm --prefix server run cli -- db migrate',
      ),
    );
  });

  it('names DATABASE_URL, in one line, when the connection fails', async () => {
    const url = new URL(api.config.DATABASE_URL);
    url.pathname += '_missing';
    const db = openDatabase({ ...api.config, DATABASE_URL: url.href });

    await expect(assertDatabaseReady(db)).rejects.toThrow(
      /^Cannot connect.*_missing.*DATABASE_URL.*$/,
    );
  });

  it('names PHOTO_DIRECTORY when it is not a directory', async () => {
    const config = { ...api.config, PHOTO_DIRECTORY: fileURLToPath(import.meta.url) };

    await expect(createApp(config)).rejects.toThrow('PHOTO_DIRECTORY must be a writable directory');
  });
});

describe('shutdown', () => {
  it('lets a request in progress finish', async () => {
    const { collector, visit } = await api.createAssignment();
    const app = await createApp(api.config);
    const server = await app.listen(0, '127.0.0.1');
    const client = supertest.agent(server).auth(collector.token, { type: 'bearer' });
    const lock = await lockRow(api.db, 'visits', visit.id);
    const response = Promise.resolve(postProcedure({ client }, visit));
    await waitForBlockedQueries(api.db, 1);

    await Promise.all([app.close(), lock.release()]);

    expect(await response).toMatchObject({ status: 201 });
  });
});
