import { test } from './support/fixtures';

test('profile', async ({ driver, scenario }) => {
  await driver.setDevice({ isBiometricAvailable: true });
  await driver.signIn(scenario.collector);
  await driver.selectTab('navigation.tabs.profile');
  await driver.captureScreen('profile', 'profile.security');

  await driver.pressButton('profile.showIdentification');
  await driver.captureScreen('profile-identification', 'profile.identification.heading');
  await driver.captureScrollEnd('profile-identification-end');

  await driver.pressButton('common.close');
  await driver.pressButton('profile.signOut.title');
  await driver.captureScreen('profile-sign-out-sheet', 'profile.signOut.confirmMessage');

  await driver.pressButton('common.cancel');
  await driver.pressButton('profile.password.title');
  await driver.fillField('profile.password.newPassword', 'short');
  await driver.pressButton('profile.password.submit');
  await driver.captureScreen('profile-password-invalid', 'profile.password.errors.required');
});
