import { getProcedure } from '@/lib/db/procedures';
import { buildOffer } from '@/test/factories';
import { listQueue, listSyncStates, recordLocation, recordProcedure } from '@/test/field-work';
import {
  createTestPhone,
  listUploadRequests,
  NOW_MS,
  restartPhone,
  signInAgain,
} from '@/test/test-phone';

describe('order', () => {
  it('sends procedures and locations before photos', async () => {
    const phone = await createTestPhone();
    await recordProcedure(phone, { photoCount: 2 });
    await recordLocation(phone);
    await recordProcedure(phone);

    await phone.syncEngine.sync();

    expect(listUploadRequests(phone)).toEqual([
      'procedures',
      'locations',
      'procedures',
      'photos',
      'photos',
    ]);
  });

  it('sends a procedure that is saved mid-drain before the remaining photos', async () => {
    const phone = await createTestPhone();
    phone.server.setFault({ delayMs: 1000 });
    await recordProcedure(phone, { photoCount: 3 });
    void phone.syncEngine.sync();
    await jest.advanceTimersByTimeAsync(1500);

    await recordProcedure(phone);
    await jest.advanceTimersByTimeAsync(5000);

    expect(listUploadRequests(phone)).toEqual([
      'procedures',
      'photos',
      'procedures',
      'photos',
      'photos',
    ]);
  });

  it('holds back a photo while its procedure is unsynced', async () => {
    const phone = await createTestPhone();
    phone.server.setFault(400);
    await recordProcedure(phone, { photoCount: 1 });

    await phone.syncEngine.sync();

    expect(listUploadRequests(phone)).toEqual(['procedures']);
  });

  it.each([
    { fault: 400, expectedState: 'failed' },
    { fault: 500, expectedState: 'local' },
  ])('sends the next item after a $fault', async ({ fault, expectedState }) => {
    const phone = await createTestPhone();
    phone.server.setFault(({ path }) => (path === '/locations' ? fault : null));
    await recordLocation(phone);
    await recordProcedure(phone);

    await phone.syncEngine.sync();

    expect(await listSyncStates(phone)).toEqual([expectedState, 'synced']);
  });
});

describe('success', () => {
  it('stores the server’s time and photo address', async () => {
    const phone = await createTestPhone();
    const id = await recordProcedure(phone, { photoCount: 1 });

    await phone.syncEngine.sync();

    expect(await getProcedure(phone.database, id)).toMatchObject({
      syncState: 'synced',
      serverAt: '2027-01-08T17:00:00.000Z',
      photos: [{ syncState: 'synced', remoteUrl: expect.stringMatching(/^\/photos\//) }],
    });
  });

  it('sends createdAt with the collector’s UTC offset', async () => {
    const phone = await createTestPhone();
    await recordProcedure(phone);

    await phone.syncEngine.sync();

    const request = phone.server.requests.find(({ path }) => path === '/procedures');
    expect(request?.body).toMatchObject({ createdAt: '2027-01-08T11:00:00.000-06:00' });
  });
});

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

describe('rejected token', () => {
  it.each([401, 403])('pauses the queue after a %i without counting an attempt', async (status) => {
    const phone = await createTestPhone();
    phone.server.setFault(status);
    await recordProcedure(phone);
    await phone.syncEngine.sync();

    phone.server.setFault(null);
    await phone.syncEngine.sync();

    expect(await listQueue(phone)).toMatchObject([{ syncState: 'local', attemptCount: 0 }]);
  });

  it('resumes after sign-in when the token expired mid-queue', async () => {
    const phone = await createTestPhone();
    phone.server.setFault({ delayMs: 1000 });
    await recordProcedure(phone, { photoCount: 2 });
    void phone.syncEngine.sync();
    await jest.advanceTimersByTimeAsync(500);
    phone.server.expireTokens();
    await jest.advanceTimersByTimeAsync(3_600_000);
    expect(await listSyncStates(phone)).toEqual(['synced', 'local', 'local']);

    signInAgain(phone);
    await jest.advanceTimersByTimeAsync(2000);

    expect(await listSyncStates(phone)).toEqual(['synced', 'synced', 'synced']);
  });

  it('ignores a late 401 for the token that a sign-in replaced', async () => {
    const phone = await createTestPhone();
    phone.server.setFault({ delayMs: 1000 });
    phone.server.expireTokens();
    await recordProcedure(phone);
    void phone.syncEngine.sync();
    await jest.advanceTimersByTimeAsync(500);

    signInAgain(phone);
    await jest.advanceTimersByTimeAsync(1500);

    expect(await listSyncStates(phone)).toEqual(['synced']);
  });
});

describe('interrupted upload', () => {
  async function startHangingUpload() {
    const phone = await createTestPhone();
    phone.server.setFault('hang');
    await recordProcedure(phone);
    void phone.syncEngine.sync();
    await jest.advanceTimersByTimeAsync(1000);
    expect(await listSyncStates(phone)).toEqual(['uploading']);

    return phone;
  }

  it('is queued again at launch, even offline', async () => {
    const phone = await startHangingUpload();

    phone.device.setState({ isOnline: false });
    const restartedPhone = await restartPhone(phone);
    await jest.advanceTimersByTimeAsync(0);

    expect(await listSyncStates(restartedPhone)).toEqual(['local']);
  });

  it('counts no attempt when the phone goes offline', async () => {
    const phone = await startHangingUpload();

    phone.device.setState({ isOnline: false });
    await jest.advanceTimersByTimeAsync(20_000);

    expect(await listQueue(phone)).toMatchObject([{ syncState: 'local', attemptCount: 0 }]);
  });

  it('counts no attempt when the engine stops', async () => {
    const phone = await startHangingUpload();

    await phone.syncEngine.stop();

    expect(await listQueue(phone)).toMatchObject([{ syncState: 'local', attemptCount: 0 }]);
  });
});
