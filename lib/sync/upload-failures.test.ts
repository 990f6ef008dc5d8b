import { buildOffer } from '@/test/factories';
import { listQueue, listSyncStates, recordLocation, recordProcedure } from '@/test/field-work';
import { createTestPhone, NOW_MS } from '@/test/test-phone';

describe('transient failure', () => {
  it.each(['drop', 'captive_portal', 500, 503, 408, 429] as const)(
    'schedules a retry in 30 s after %s',
    async (fault) => {
      const phone = await createTestPhone();
      phone.server.setFault(fault);
      await recordProcedure(phone);

      await phone.syncEngine.sync();

      expect(await listQueue(phone)).toMatchObject([
        { syncState: 'local', attemptCount: 1, retryAtMs: NOW_MS + 30_000 },
      ]);
    },
  );

  it('counts 20 s without a response as a failed attempt', async () => {
    const phone = await createTestPhone();
    phone.server.setFault('hang');
    await recordProcedure(phone);

    void phone.syncEngine.sync();
    await jest.advanceTimersByTimeAsync(20_000);

    expect(await listQueue(phone)).toMatchObject([
      { attemptCount: 1, failure: { kind: 'timeout' } },
    ]);
  });

  it.each([
    { elapsedS: 29, attemptCount: 1, syncState: 'local' },
    { elapsedS: 30, attemptCount: 2, syncState: 'local' },
    { elapsedS: 149, attemptCount: 2, syncState: 'local' },
    { elapsedS: 150, attemptCount: 3, syncState: 'local' },
    { elapsedS: 749, attemptCount: 3, syncState: 'local' },
    { elapsedS: 750, attemptCount: 4, syncState: 'failed' },
    { elapsedS: 3600, attemptCount: 4, syncState: 'failed' },
  ])(
    'is $syncState with $attemptCount attempts after $elapsedS s',
    async ({ elapsedS, ...expected }) => {
      const phone = await createTestPhone();
      phone.server.setFault(500);
      await recordProcedure(phone);

      await phone.syncEngine.sync();
      await jest.advanceTimersByTimeAsync(elapsedS * 1000);

      expect(await listQueue(phone)).toMatchObject([expected]);
    },
  );

  it('retries on time after the clock is set back a day', async () => {
    const phone = await createTestPhone();
    phone.server.setFault(500);
    await recordProcedure(phone);
    await phone.syncEngine.sync();

    phone.server.setFault(null);
    jest.setSystemTime(Date.parse('2027-01-07T17:00:00Z'));
    await jest.advanceTimersByTimeAsync(30_000);

    expect(await listSyncStates(phone)).toEqual(['synced']);
  });

  it.each(['procedures', 'photos', 'locations'])(
    'stores nothing twice when the response of %s is lost',
    async (resource) => {
      const phone = await createTestPhone();
      const offer = buildOffer();
      const id = await recordProcedure(phone, { outcome: 'contact', offer, photoCount: 1 });
      const locationId = await recordLocation(phone);
      phone.server.setFault(({ path }) => (path.endsWith(resource) ? 'lose_response' : null));
      await phone.syncEngine.sync();

      phone.server.setFault(null);
      await jest.advanceTimersByTimeAsync(30_000);

      expect(await listSyncStates(phone)).toEqual(['synced', 'synced', 'synced']);
      expect(phone.server.data).toMatchObject({
        procedures: [{ id, offer: { id: offer.id }, photos: [{ procedureId: id }] }],
        locations: [{ id: locationId }],
      });
    },
  );
});

describe('rejection', () => {
  it('fails an item at once with the server’s error', async () => {
    const phone = await createTestPhone();
    await recordProcedure(phone);
    phone.server.data.visits = [];

    await phone.syncEngine.sync();

    expect(await listQueue(phone)).toMatchObject([
      { syncState: 'failed', attemptCount: 1, failure: { code: 'visit_not_found' } },
    ]);
  });

  it('fails a photo at once when its file is missing', async () => {
    const phone = await createTestPhone();
    await recordProcedure(phone, { photoCount: 1 });
    await phone.photoFiles.deleteAllFiles();

    await phone.syncEngine.sync();

    expect(await listQueue(phone)).toMatchObject([
      { syncState: 'synced' },
      { syncState: 'failed', failure: { code: 'photo_file_missing' } },
    ]);
  });

  it('retries only the chosen item', async () => {
    const phone = await createTestPhone();
    await recordProcedure(phone);
    const locationId = await recordLocation(phone);
    phone.server.setFault(400);
    await phone.syncEngine.sync();

    phone.server.setFault(null);
    await phone.syncEngine.retryItems(locationId);

    expect(await listSyncStates(phone)).toEqual(['failed', 'synced']);
  });
});
