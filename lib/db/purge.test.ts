import { randomUUID } from 'node:crypto';

import { SAMPLE_IMAGE } from '@/dev/fakes/camera';
import { COLLECTOR } from '@/test/accounts';
import { buildProduct, buildRouteBundle } from '@/test/factories';
import {
  listSyncStates,
  recordDraft,
  recordLocation,
  recordPhoto,
  recordProcedure,
  VISIT_ID,
} from '@/test/field-work';
import { createTestPhone, readRoute, type TestPhone } from '@/test/test-phone';

import { getCreditDetail } from './credits';
import { purgeExpiredData } from './purge';
import { storeRouteBundle } from './routes';
import { cachedResponses } from './schema';

// The test route closes at 2027-01-09T06:00:00Z.
const EXPIRY_MS = Date.parse('2027-01-16T06:00:00Z');

function purgeAt({ database, photoFiles }: TestPhone, nowMs: number) {
  jest.setSystemTime(nowMs);

  return purgeExpiredData(database, photoFiles);
}

async function listAllRows({ connection }: TestPhone) {
  const tables = await connection.executeStatement(
    "select name from sqlite_schema where type = 'table'",
    [],
  );
  const rows = await Promise.all(
    tables.map(([name]) => connection.executeStatement(`select * from ${name}`, [])),
  );

  return rows.flat();
}

it('keeps a route until 7 days after it closes', async () => {
  const phone = await createTestPhone();

  await purgeAt(phone, EXPIRY_MS - 1);

  expect((await readRoute(phone)).visits).toHaveLength(1);
});

it('leaves no row and no file of a synced route 7 days after it closes', async () => {
  const phone = await createTestPhone({
    visits: [{ id: VISIT_ID, statementLines: [{}], guarantees: [{}], procedures: [{}] }],
    products: [buildProduct()],
  });
  await recordProcedure(phone, { photoCount: 1 });
  await recordLocation(phone);
  await phone.syncEngine.sync();

  await purgeAt(phone, EXPIRY_MS);

  expect(await listAllRows(phone)).toEqual([]);
  expect(await phone.photoFiles.listFileNames()).toEqual([]);
});

it.each([
  { work: 'procedure', recordWork: recordProcedure },
  { work: 'location', recordWork: recordLocation },
  { work: 'draft', recordWork: recordDraft },
])('keeps only the visit that has an unsynced $work', async ({ recordWork }) => {
  const phone = await createTestPhone({ visits: [{ id: VISIT_ID }, {}] });
  await recordWork(phone);

  await purgeAt(phone, EXPIRY_MS);

  expect((await readRoute(phone)).visits).toMatchObject([{ id: VISIT_ID }]);
});

it('still uploads the unsynced photo of a synced procedure afterwards', async () => {
  const phone = await createTestPhone();
  const procedureId = await recordProcedure(phone);
  await phone.syncEngine.sync();
  await recordPhoto(phone, procedureId);

  await purgeAt(phone, EXPIRY_MS);
  await phone.syncEngine.sync();

  expect(await listSyncStates(phone)).toEqual(['synced']);
});

it('keeps a credit that a newer route uses, without its synced photo files', async () => {
  const newVisitId = randomUUID();
  const credit = { id: '0048213' };
  const phone = await createTestPhone({ visits: [{ id: VISIT_ID, credit }] });
  await recordProcedure(phone, { photoCount: 1 });
  await phone.syncEngine.sync();
  await storeRouteBundle(
    phone.database,
    buildRouteBundle(COLLECTOR, {
      route: { date: '2027-01-15' },
      visits: [{ id: newVisitId, credit }],
    }),
  );

  await purgeAt(phone, EXPIRY_MS);

  expect((await getCreditDetail(phone.database, newVisitId))?.procedures).toMatchObject([
    { photos: [{ fileName: null, syncState: 'synced' }] },
  ]);
  expect(await phone.photoFiles.listFileNames()).toEqual([]);
});

it('deletes a photo file that has no row', async () => {
  const phone = await createTestPhone();
  await phone.photoFiles.saveImage(SAMPLE_IMAGE);

  await purgeAt(phone, Date.now());

  expect(await phone.photoFiles.listFileNames()).toEqual([]);
});

it('deletes a cached response 7 days after it was fetched', async () => {
  const phone = await createTestPhone();
  await phone.database.write((db) =>
    db.insert(cachedResponses).values([
      { key: 'expired', fetchedAt: '2027-01-09T06:00:00.000Z', body: {} },
      { key: 'recent', fetchedAt: '2027-01-09T06:00:01.000Z', body: {} },
    ]),
  );

  await purgeAt(phone, EXPIRY_MS);

  expect(await phone.database.read((db) => db.select().from(cachedResponses))).toMatchObject([
    { key: 'recent' },
  ]);
});
