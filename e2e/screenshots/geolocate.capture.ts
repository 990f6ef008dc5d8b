import { test } from './support/fixtures';

test('borrower', async ({ driver, scenario }) => {
  await driver.setDevice({ hasGpsSignal: false });
  await driver.openCredit(scenario);
  await driver.pressButton('credit.actions.locateBorrower');
  await driver.captureScreen('geolocate-searching', 'location.searching');

  await driver.setDevice({ hasGpsSignal: true, isLocationMocked: true });
  await driver.captureScreen('geolocate-mocked', 'location.mocked');

  await driver.setDevice({ isLocationMocked: false, accuracyM: 68 });
  await driver.captureScreen('geolocate-weak-signal', 'location.weakSignal');

  await driver.pressButton('location.save');
  await driver.captureToast('geolocate-saved', 'location.saved');
});

test('guarantee with location blocked', async ({ driver, scenario }) => {
  await driver.setDevice({ locationAccess: 'blocked' });
  await driver.openCredit(scenario);
  await driver.selectTab('credit.tabs.guarantees');
  await driver.pressButton('credit.guarantees.locate');
  await driver.captureScreen('geolocate-blocked', 'location.access.blocked');
});
