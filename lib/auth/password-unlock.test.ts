import { PASSWORD, SUPERVISOR } from '@/test/accounts';
import { createTestApp, getOverlayKind, relaunchApp } from '@/test/test-app';

beforeEach(() => jest.useFakeTimers());

it('unlocks an unexpired session without a sign-in request', async () => {
  const app = await createTestApp();
  await relaunchApp(app);

  await app.authStore.unlockWithPassword(PASSWORD);

  expect(getOverlayKind(app)).toBeNull();
  expect(app.server.requests.filter(({ path }) => path === '/auth/login')).toHaveLength(1);
});

it("refuses a collector's mistyped password without waiting for a server that hangs", async () => {
  const app = await createTestApp();
  await relaunchApp(app);
  app.server.setFault('hang');

  await expect(app.authStore.unlockWithPassword('wrong')).rejects.toMatchObject({
    code: 'wrong_credentials',
  });
});

it("accepts a supervisor's password that the operator reset during the lock", async () => {
  const app = await createTestApp({ user: SUPERVISOR });
  await relaunchApp(app);
  app.server.data.accounts = [{ user: SUPERVISOR, password: 'new-password' }];

  await app.authStore.unlockWithPassword('new-password');

  expect(getOverlayKind(app)).toBeNull();
});

it.each([true, false])(
  "refuses a supervisor's mistyped password when isOnline is %s",
  async (isOnline) => {
    const app = await createTestApp({ user: SUPERVISOR, deviceSettings: { isOnline } });
    await relaunchApp(app);

    await expect(app.authStore.unlockWithPassword('wrong')).rejects.toMatchObject({
      code: 'wrong_credentials',
    });
  },
);
