import { buildUser } from '@/test/factories';
import { buildFix, listQueue, recordDraft, recordProcedure, VISIT_ID } from '@/test/field-work';
import { createTestPhone } from '@/test/test-phone';

import { getCreditDetail } from './credits';
import { getDraft } from './drafts';
import { getProcedure } from './procedures';
import { isStorageFullError } from './storage-error';

it('turns a draft with two photos into three local queue items', async () => {
  const phone = await createTestPhone();

  await recordProcedure(phone, { photoCount: 2 });

  expect(await getDraft(phone.database, VISIT_ID)).toBeNull();
  expect(await listQueue(phone)).toMatchObject([
    { kind: 'procedure', syncState: 'local' },
    { kind: 'photo', syncState: 'local' },
    { kind: 'photo', syncState: 'local' },
  ]);
});

it('stores one procedure for a double tap', async () => {
  const phone = await createTestPhone();
  const id = await recordDraft(phone, { photoCount: 1 });

  await Promise.all([recordProcedure(phone, { id }), recordProcedure(phone, { id })]);

  expect((await getCreditDetail(phone.database, VISIT_ID))?.procedures).toHaveLength(1);
  expect(await listQueue(phone)).toMatchObject([{ kind: 'procedure' }, { kind: 'photo' }]);
});

it('flags an off-site procedure before it is uploaded', async () => {
  const phone = await createTestPhone({
    visits: [{ id: VISIT_ID, borrower: { registeredLat: 19.4 } }],
  });

  const id = await recordProcedure(phone, { fix: buildFix({ lat: 19.4045 }) });

  expect(await getProcedure(phone.database, id)).toMatchObject({
    distanceM: 500,
    reviewFlags: ['off_site'],
  });
});

it.each([
  { timeZone: 'America/Tijuana', now: '2027-01-08T23:30:00-08:00', localDate: '2027-01-08' },
  { timeZone: 'America/Cancun', now: '2027-01-09T00:30:00-05:00', localDate: '2027-01-09' },
])('dates a procedure $localDate at $now in $timeZone', async ({ timeZone, now, localDate }) => {
  const phone = await createTestPhone({ user: buildUser({ timeZone }) });
  jest.setSystemTime(Date.parse(now));

  const id = await recordProcedure(phone);

  expect(await getProcedure(phone.database, id)).toMatchObject({ localDate });
});

it('reports a full disk and keeps the draft', async () => {
  const consoleWarn = jest.spyOn(console, 'warn').mockImplementation();
  const phone = await createTestPhone();
  const id = await recordDraft(phone, { photoCount: 1 });
  phone.device.setState({ isDiskFull: true });

  const isStorageFull = await recordProcedure(phone, { id }).catch(isStorageFullError);

  consoleWarn.mockRestore();
  expect(isStorageFull).toBe(true);
  expect((await getDraft(phone.database, VISIT_ID))?.photos).toHaveLength(1);
});
