import { COLLECTOR, PASSWORD } from '@/test/accounts';
import { createTestApp, getSession, relaunchApp, signInAs, type TestApp } from '@/test/test-app';

const HOUR_MS = 3_600_000;

let app: TestApp;

beforeEach(async () => {
  jest.useFakeTimers();
  app = await createTestApp();
});

function signInWithoutNetwork(password = PASSWORD) {
  app.device.setState({ isOnline: false });

  return signInAs(app, COLLECTOR, password);
}

async function failOfflineAttempts(attemptCount: number) {
  for (let index = 0; index < attemptCount; index += 1) {
    await expect(signInWithoutNetwork('wrong')).rejects.toMatchObject({
      code: 'wrong_credentials',
    });
  }
}

it('signs in without a token 71 h after the online sign-in', async () => {
  await app.authStore.switchUser();
  jest.setSystemTime(Date.now() + 71 * HOUR_MS);

  await signInWithoutNetwork();

  expect(app.authStore.getState()).toMatchObject({
    status: 'signed_in',
    credentials: { token: null },
  });
});

it('signs in while the server answers 500', async () => {
  await app.authStore.switchUser();
  app.server.setFault(500);

  await signInAs(app, COLLECTOR);

  expect(app.authStore.getState().status).toBe('signed_in');
});

it('counts the 72 h from the online sign-in, not from an offline one', async () => {
  jest.setSystemTime(Date.now() + 71 * HOUR_MS);
  await signInWithoutNetwork();

  jest.setSystemTime(Date.now() + HOUR_MS);

  await expect(signInWithoutNetwork()).rejects.toMatchObject({ code: 'no_connection' });
});

it.each([
  { launchHour: 70, code: 'clock_set_back' },
  { launchHour: 73, code: 'no_connection' },
])(
  'reports $code when the clock is set back after a launch at $launchHour h',
  async ({ launchHour, code }) => {
    jest.setSystemTime(Date.now() + launchHour * HOUR_MS);
    await relaunchApp(app);

    jest.setSystemTime(Date.now() - 48 * HOUR_MS);
    await relaunchApp(app);

    await expect(signInWithoutNetwork()).rejects.toMatchObject({ code });
  },
);

it('resets the clock guard at an online sign-in', async () => {
  jest.setSystemTime(Date.now() - 48 * HOUR_MS);

  await signInAs(app, COLLECTOR);

  await expect(signInWithoutNetwork()).resolves.toBeUndefined();
});

it('accepts the password after 4 wrong attempts', async () => {
  await failOfflineAttempts(4);

  await expect(signInWithoutNetwork()).resolves.toBeUndefined();
});

it('refuses the password after 5 wrong attempts and a restart', async () => {
  await failOfflineAttempts(5);

  await relaunchApp(app);

  await expect(signInWithoutNetwork()).rejects.toMatchObject({ code: 'offline_attempts_exceeded' });
});

it('resets the attempts at an online sign-in', async () => {
  await failOfflineAttempts(5);
  app.device.setState({ isOnline: true });

  await signInAs(app, COLLECTOR);

  await expect(signInWithoutNetwork()).resolves.toBeUndefined();
});

it('refuses an account that a sync found disabled', async () => {
  app.server.disableUser(COLLECTOR.id);

  await getSession(app).syncEngine.sync();

  await expect(signInWithoutNetwork()).rejects.toMatchObject({ code: 'no_connection' });
});

it('refuses an account that a sync found disabled on a day without a route', async () => {
  app = await createTestApp({ bundles: [] });
  app.server.disableUser(COLLECTOR.id);

  await getSession(app).syncEngine.sync();

  await expect(signInWithoutNetwork()).rejects.toMatchObject({ code: 'no_connection' });
});

it('refuses an account that a sign-in found disabled', async () => {
  await app.authStore.switchUser();
  app.server.disableUser(COLLECTOR.id);

  await expect(signInAs(app, COLLECTOR)).rejects.toMatchObject({ code: 'account_disabled' });

  await expect(signInWithoutNetwork()).rejects.toMatchObject({ code: 'no_connection' });
});

it('refuses the stored password once the server has refused it', async () => {
  app.server.setFault(401);

  await expect(signInAs(app, COLLECTOR)).rejects.toMatchObject({ code: 'wrong_credentials' });

  await expect(signInWithoutNetwork()).rejects.toMatchObject({ code: 'no_connection' });
});

it('accepts the stored password after the server refused a mistyped one', async () => {
  await expect(signInAs(app, COLLECTOR, 'wrong')).rejects.toMatchObject({
    code: 'wrong_credentials',
  });

  await expect(signInWithoutNetwork()).resolves.toBeUndefined();
});

it('accepts only the new password after a password change', async () => {
  await app.authStore.changePassword({ currentPassword: PASSWORD, newPassword: 'new-password' });

  await expect(signInWithoutNetwork(PASSWORD)).rejects.toMatchObject({ code: 'wrong_credentials' });
  await expect(signInWithoutNetwork('new-password')).resolves.toBeUndefined();
});
