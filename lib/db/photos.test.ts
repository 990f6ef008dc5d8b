import { listQueue, recordDraft, recordPhoto, recordProcedure } from '@/test/field-work';
import { createTestPhone } from '@/test/test-phone';

import { deleteOrphanFiles } from './photo-files';
import { deletePhoto, getPhoto } from './photos';

it('refuses an eleventh photo and keeps no file of it', async () => {
  const phone = await createTestPhone();
  const draftId = await recordDraft(phone, { photoCount: 10 });

  await expect(recordPhoto(phone, draftId)).rejects.toMatchObject({ code: 'photo_limit_reached' });

  expect(await phone.photoFiles.listFileNames()).toHaveLength(10);
});

it('queues a photo that is stored after its procedure was saved', async () => {
  const phone = await createTestPhone();
  const procedureId = await recordProcedure(phone);

  const photoId = await recordPhoto(phone, procedureId);

  expect(await listQueue(phone)).toMatchObject([{ id: procedureId }, { id: photoId }]);
});

it('deletes the row, the file and the queue item of a local photo', async () => {
  const phone = await createTestPhone();
  const photoId = await recordPhoto(phone, await recordProcedure(phone));

  await deletePhoto(phone, photoId);

  expect(await getPhoto(phone.database, photoId)).toBeNull();
  expect(await phone.photoFiles.listFileNames()).toEqual([]);
  expect(await listQueue(phone)).toMatchObject([{ kind: 'procedure' }]);
});

it.each([
  { syncState: 'uploading', photoFault: 'hang' },
  { syncState: 'synced', photoFault: null },
] as const)('refuses to delete a photo that is $syncState', async ({ syncState, photoFault }) => {
  const phone = await createTestPhone();
  const photoId = await recordPhoto(phone, await recordProcedure(phone));
  phone.server.setFault(({ path }) => (path.endsWith('/photos') ? photoFault : null));
  void phone.syncEngine.sync();
  await jest.advanceTimersByTimeAsync(0);

  await expect(deletePhoto(phone, photoId)).rejects.toMatchObject({ code: 'photo_not_local' });

  expect(await getPhoto(phone.database, photoId)).toMatchObject({ syncState });
});

it('refuses to delete a photo whose upload lost its response', async () => {
  const phone = await createTestPhone();
  const photoId = await recordPhoto(phone, await recordProcedure(phone));
  phone.server.setFault(({ path }) => (path.endsWith('/photos') ? 'lose_response' : null));
  await phone.syncEngine.sync();

  await expect(deletePhoto(phone, photoId)).rejects.toMatchObject({ code: 'photo_not_local' });
});

it('deletes a photo that was next in the queue when the engine paused', async () => {
  const phone = await createTestPhone();
  const photoId = await recordPhoto(phone, await recordProcedure(phone));
  phone.server.setFault({ delayMs: 1000 });
  void phone.syncEngine.sync();
  await jest.advanceTimersByTimeAsync(500);
  phone.syncEngine.pause();
  await jest.advanceTimersByTimeAsync(5000);

  await deletePhoto(phone, photoId);

  expect(await getPhoto(phone.database, photoId)).toBeNull();
});

it('does not take the file of a photo that is being added for an orphan', async () => {
  const phone = await createTestPhone();
  const draftId = await recordDraft(phone);

  await Promise.all([deleteOrphanFiles(phone), recordPhoto(phone, draftId)]);

  expect(await phone.photoFiles.listFileNames()).toHaveLength(1);
});
