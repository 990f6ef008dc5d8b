import { getProcedure } from '@/lib/db/procedures';
import { listSyncStates, recordLocation, recordPhoto, recordProcedure } from '@/test/field-work';
import { createTestPhone, listUploadRequests, restartPhone } from '@/test/test-phone';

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

  it('finishes a 300 KB photo on a 50 kbit/s link', async () => {
    const phone = await createTestPhone();
    phone.server.setFault(({ path }) => (path.endsWith('/photos') ? { delayMs: 48_000 } : null));
    phone.services.api.adapter = (config) => {
      config.onUploadProgress?.({ loaded: 300_000, bytes: 300_000, lengthComputable: false });

      return phone.server.adapter(config);
    };
    await recordProcedure(phone, { photoCount: 1 });

    const restartedPhone = await restartPhone(phone);
    await jest.advanceTimersByTimeAsync(48_000);

    expect(await listSyncStates(restartedPhone)).toEqual(['synced', 'synced']);
  });

  it('does not make the route stale when it uploads a photo', async () => {
    const phone = await createTestPhone();
    const procedureId = await recordProcedure(phone);
    await phone.syncEngine.sync();
    await recordPhoto(phone, procedureId);
    const changedTopics = new Set();
    phone.database.watchChanges((topic) => changedTopics.add(topic));

    await phone.syncEngine.sync();

    expect(changedTopics).toEqual(new Set(['queue', 'credits']));
  });

  it('sends createdAt with the collector’s UTC offset', async () => {
    const phone = await createTestPhone();
    await recordProcedure(phone);

    await phone.syncEngine.sync();

    const request = phone.server.requests.find(({ path }) => path === '/procedures');
    expect(request?.body).toMatchObject({ createdAt: '2027-01-08T11:00:00.000-06:00' });
  });
});
