import { queryDatabase } from '@/e2e/support/database';

import { LOGGED_ERROR_PATTERN, test } from './support/fixtures';

const HOUR_MS = 3_600_000;

test('sign-in', async ({ driver, team }) => {
  await driver.captureScreen('auth-sign-in', 'auth.signIn.message');

  await driver.pressButton('auth.signIn.submit');
  await driver.captureScreen('auth-sign-in-invalid', 'auth.emailInvalid');

  await driver.submitSignIn({ ...team.collector, password: 'another-password' });
  await driver.captureScreen('auth-sign-in-refused', 'auth.errors.wrong_credentials');

  await driver.setDevice({ isOnline: false });
  await driver.submitSignIn(team.collector);
  await driver.captureScreen('auth-sign-in-offline', 'auth.errors.no_connection');
});

test('lock', async ({ driver, page, scenario }) => {
  await driver.openRoute(scenario);
  await driver.setDevice({ isBiometricAvailable: true });
  await page.reload();
  await driver.submitPassword(scenario.collector.password);
  await driver.captureScreen('auth-biometric-offer', 'auth.biometrics.offerTitle');

  await driver.pressButton('auth.biometrics.accept');
  await driver.selectTab('navigation.tabs.route');
  await driver.setDevice({ isBiometricRecognized: false });
  await page.reload();
  await driver.captureScreen('auth-locked', 'auth.biometrics.unlock');

  await queryDatabase('update users set active = false where id = $1', [scenario.collector.id]);
  await page.reload();
  await driver.captureScreen('auth-disabled', 'auth.disabled.message');
});

test('expired session', async ({ driver, page, scenario }) => {
  await driver.signIn(scenario.collector);
  await driver.setDevice({ isOnline: false, lifecycleState: 'background' });
  await page.clock.setSystemTime(Date.now() + 13 * HOUR_MS);
  await driver.setDevice({ lifecycleState: 'active' });
  await driver.captureScreen('auth-expired', 'auth.expired.title');

  await driver.submitPassword(scenario.collector.password);
  await driver.captureScreen('auth-offline-session', 'auth.signInRequired.message');

  await driver.pressButton('auth.signInRequired.action');
  await driver.captureScreen('auth-sign-in-requested', 'auth.sign_in_requested.message');
});

test.describe('with a failing secure store', () => {
  test.use({ expectedErrorPattern: LOGGED_ERROR_PATTERN });

  test('storage failures', async ({ driver, page, team }) => {
    await driver.signIn(team.collector);
    await driver.setDevice({ isSecureStoreReadable: false });
    await page.reload();
    await driver.captureScreen('auth-storage-unavailable', 'auth.storageUnavailable.title');

    await driver.setDevice({ isSecureStoreReadable: true });
    await page.evaluate(() =>
      Object.keys(localStorage)
        .filter((key) => key.startsWith('aldaba.secure.'))
        .forEach((key) => localStorage.removeItem(key)),
    );
    await page.reload();
    await driver.submitSignIn(team.collector);
    await driver.captureScreen('auth-key-lost', 'auth.keyLost.title');
  });
});
