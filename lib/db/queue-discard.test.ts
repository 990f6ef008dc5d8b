import { listQueue, recordLocation, recordProcedure } from '@/test/field-work';
import { createTestPhone, readRoute, type TestPhone } from '@/test/test-phone';

import { discardFailedItem } from './queue-discard';

async function rejectUploads({ server, syncEngine }: TestPhone) {
  server.setFault(400);
  await syncEngine.sync();
}

it('discards a procedure together with its photos', async () => {
  const phone = await createTestPhone();
  const id = await recordProcedure(phone, { photoCount: 2 });
  await rejectUploads(phone);

  await discardFailedItem(phone, id);

  expect(await listQueue(phone)).toEqual([]);
  expect(await phone.photoFiles.listFileNames()).toEqual([]);
});

it('restores the visit’s status when its procedure is discarded', async () => {
  const phone = await createTestPhone();
  const id = await recordProcedure(phone);
  await rejectUploads(phone);

  await discardFailedItem(phone, id);

  expect((await readRoute(phone)).visits).toMatchObject([{ status: 'pending' }]);
});

it('removes the captured point when its location is discarded', async () => {
  const phone = await createTestPhone();
  const id = await recordLocation(phone);
  await rejectUploads(phone);

  await discardFailedItem(phone, id);

  expect((await readRoute(phone)).visits).toMatchObject([{ borrower: { capturedLat: null } }]);
});

it('does not discard an item that has not failed', async () => {
  const phone = await createTestPhone();
  const id = await recordProcedure(phone);

  await discardFailedItem(phone, id);

  expect(await listQueue(phone)).toMatchObject([{ id }]);
});
