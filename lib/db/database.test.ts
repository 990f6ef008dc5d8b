import { createTestPhone } from '@/test/test-phone';

import type { SqlExecutor } from './database';
import { cachedResponses } from './schema';

function insertResponse(db: SqlExecutor, key: string) {
  return db
    .insert(cachedResponses)
    .values({ key, fetchedAt: '2027-01-08T17:00:00.000Z', body: {} });
}

it('keeps a write that is concurrent with a rollback', async () => {
  const { database } = await createTestPhone();

  await Promise.allSettled([
    database.write(async (db) => {
      await insertResponse(db, 'duplicate');
      await insertResponse(db, 'duplicate');
    }),
    database.write((db) => insertResponse(db, 'kept')),
  ]);

  expect(await database.read((db) => db.select().from(cachedResponses))).toMatchObject([
    { key: 'kept' },
  ]);
});

it('reports no change for a write that rolls back', async () => {
  const { database } = await createTestPhone();
  const onChange = jest.fn();
  database.watchChanges(onChange);

  const write = database.write(async (_db, markChanged) => {
    markChanged('routes');
    throw new Error('failed');
  });

  await expect(write).rejects.toThrow('failed');
  expect(onChange).not.toHaveBeenCalled();
});
