import { listQueue, listSyncStates, recordProcedure } from '@/test/field-work';
import { createTestPhone, listUploadRequests, restartPhone, TODAY } from '@/test/test-phone';

describe('triggers', () => {
  it('syncs at launch', async () => {
    const phone = await createTestPhone();
    await recordProcedure(phone);

    const restartedPhone = await restartPhone(phone);
    await jest.advanceTimersByTimeAsync(0);

    expect(await listSyncStates(restartedPhone)).toEqual(['synced']);
  });

  it('syncs when the app returns to the foreground', async () => {
    const phone = await createTestPhone();
    phone.device.setState({ lifecycleState: 'background' });
    await recordProcedure(phone);

    phone.device.setState({ lifecycleState: 'active' });
    await jest.advanceTimersByTimeAsync(0);

    expect(await listSyncStates(phone)).toEqual(['synced']);
  });

  it('syncs every minute', async () => {
    const phone = await createTestPhone();
    await recordProcedure(phone);

    await jest.advanceTimersByTimeAsync(60_000);

    expect(await listSyncStates(phone)).toEqual(['synced']);
  });

  it('retries a waiting item at once on reconnect', async () => {
    const phone = await createTestPhone();
    phone.server.setFault('drop');
    await recordProcedure(phone);
    await phone.syncEngine.sync();
    phone.device.setState({ isOnline: false });
    phone.server.setFault(null);

    phone.device.setState({ isOnline: true });
    await jest.advanceTimersByTimeAsync(0);

    expect(await listSyncStates(phone)).toEqual(['synced']);
  });

  it('sends an item once when syncs overlap', async () => {
    const phone = await createTestPhone();
    await recordProcedure(phone);

    await Promise.all([
      phone.syncEngine.sync(),
      phone.syncEngine.sync(),
      phone.syncEngine.retryItems(),
    ]);

    expect(listUploadRequests(phone)).toEqual(['procedures']);
  });

  it('sends nothing after it stops', async () => {
    const phone = await createTestPhone();
    await phone.syncEngine.stop();
    await recordProcedure(phone);

    phone.syncEngine.resume();
    await jest.advanceTimersByTimeAsync(120_000);

    expect(listUploadRequests(phone)).toEqual([]);
  });
});

describe('connectivity', () => {
  it('counts no attempt during an hour offline', async () => {
    const phone = await createTestPhone({ isOnline: false });
    await recordProcedure(phone);

    await jest.advanceTimersByTimeAsync(3_600_000);

    expect(await listQueue(phone)).toMatchObject([{ syncState: 'local', attemptCount: 0 }]);
  });

  it('tries the server on a manual retry when wrongly reported offline', async () => {
    const phone = await createTestPhone();
    phone.device.setState({ reportedIsOnline: false });
    await recordProcedure(phone);

    await phone.syncEngine.retryItems();

    expect(await listSyncStates(phone)).toEqual(['synced']);
  });

  it('tries the server on a download when wrongly reported offline', async () => {
    const phone = await createTestPhone({ isDownloaded: false });
    phone.device.setState({ reportedIsOnline: false });

    expect(await phone.syncEngine.downloadRoute(TODAY)).toBe('downloaded');
  });

  it('recovers within 30 s when a reconnect is never reported', async () => {
    const phone = await createTestPhone({ isOnline: false });
    await recordProcedure(phone);
    await phone.syncEngine.sync();

    phone.device.setState({ isOnline: true, reportedIsOnline: false });
    await jest.advanceTimersByTimeAsync(30_000);

    expect(await listSyncStates(phone)).toEqual(['synced']);
  });

  it('sends on a manual retry an item that failed while wrongly reported online', async () => {
    const phone = await createTestPhone();
    phone.device.setState({ isOnline: false, reportedIsOnline: true });
    await recordProcedure(phone);
    await jest.advanceTimersByTimeAsync(3_600_000);
    expect(await listSyncStates(phone)).toEqual(['failed']);

    phone.device.setState({ isOnline: true });
    await phone.syncEngine.retryItems();

    expect(await listSyncStates(phone)).toEqual(['synced']);
  });
});

it('syncs by itself once a full disk has space again', async () => {
  const consoleWarn = jest.spyOn(console, 'warn').mockImplementation();
  const phone = await createTestPhone();
  await recordProcedure(phone);
  phone.device.setState({ isDiskFull: true });
  await phone.syncEngine.sync();
  consoleWarn.mockRestore();

  phone.device.setState({ isDiskFull: false });
  await jest.advanceTimersByTimeAsync(30_000);

  expect(await listSyncStates(phone)).toEqual(['synced']);
});

describe('last sync time', () => {
  it('survives a restart', async () => {
    const phone = await createTestPhone({ isOnline: false });

    const { syncEngine } = await restartPhone(phone);
    await jest.advanceTimersByTimeAsync(60_000);

    expect(syncEngine.status.getState().lastSyncAt).toBe('2027-01-08T17:00:00.000Z');
  });

  it('does not advance behind a captive portal', async () => {
    const { server, syncEngine } = await createTestPhone();

    server.setFault('captive_portal');
    await jest.advanceTimersByTimeAsync(60_000);

    expect(syncEngine.status.getState().lastSyncAt).toBe('2027-01-08T17:00:00.000Z');
  });
});
