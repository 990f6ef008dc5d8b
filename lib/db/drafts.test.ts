import { EMPTY_PROCEDURE_FORM } from '@/lib/domain/procedure-form';
import { recordDraft, recordProcedure, VISIT_ID } from '@/test/field-work';
import { createTestPhone, restartPhone } from '@/test/test-phone';

import { discardDraft, getDraft, saveDraft } from './drafts';
import { countUnsyncedWork } from './queue-counts';

const FORM = { ...EMPTY_PROCEDURE_FORM, notes: 'Nadie abrió' };

it('restores the form and the photos after a crash', async () => {
  const phone = await createTestPhone();
  const id = await recordDraft(phone, { photoCount: 1 });
  await saveDraft(phone.database, { id, visitId: VISIT_ID, form: FORM });

  const { database } = await restartPhone(phone);

  expect(await getDraft(database, VISIT_ID)).toMatchObject({
    id,
    form: FORM,
    photos: [{ syncState: 'local' }],
  });
});

it('counts a draft as unsynced work but queues nothing', async () => {
  const phone = await createTestPhone();

  await recordDraft(phone, { photoCount: 1 });

  expect(await countUnsyncedWork(phone.database)).toMatchObject({ draftCount: 1, itemCount: 0 });
});

it('makes only draft queries stale on an edit', async () => {
  const phone = await createTestPhone();
  const id = await recordDraft(phone);
  const onChange = jest.fn();
  phone.database.watchChanges(onChange);

  await saveDraft(phone.database, { id, visitId: VISIT_ID, form: FORM });

  expect(onChange.mock.calls).toEqual([['drafts']]);
});

it('ignores an edit that arrives after the procedure is saved', async () => {
  const phone = await createTestPhone();
  const id = await recordProcedure(phone);

  await saveDraft(phone.database, { id, visitId: VISIT_ID, form: FORM });

  expect(await getDraft(phone.database, VISIT_ID)).toBeNull();
});

it('deletes the photo files of a discarded draft', async () => {
  const phone = await createTestPhone();
  const id = await recordDraft(phone, { photoCount: 2 });

  await discardDraft(phone, id);

  expect(await phone.photoFiles.listFileNames()).toEqual([]);
});

it('keeps the photos of a saved procedure when its draft is discarded late', async () => {
  const phone = await createTestPhone();
  const id = await recordProcedure(phone, { photoCount: 2 });

  await discardDraft(phone, id);

  expect(await phone.photoFiles.listFileNames()).toHaveLength(2);
});
