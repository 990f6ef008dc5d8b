import { listQueue, listSyncStates, recordProcedure } from '@/test/field-work';
import { createTestPhone, restartPhone, signInAgain } from '@/test/test-phone';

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
