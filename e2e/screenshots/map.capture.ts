import { postFinishedVisits } from './support/field-work';
import { test } from './support/fixtures';

test('route map', async ({ driver, scenario }) => {
  await postFinishedVisits(scenario);
  await driver.openRoute(scenario);
  await driver.selectTab('navigation.tabs.map');
  await driver.captureScreen('map-route', 'map.nextVisit');

  await driver.pressButton('map.unlocated.showList');
  await driver.captureScreen('map-unlocated-sheet', 'map.unlocated.subtitle');
});

test('location denied', async ({ driver, scenario }) => {
  await driver.setDevice({ locationAccess: 'denied' });
  await driver.openRoute(scenario);
  await driver.selectTab('navigation.tabs.map');
  await driver.captureScreen('map-location-denied', 'location.access.denied');
});

test('build without a map', async ({ driver, page, scenario }) => {
  await driver.setDevice({ isMapAvailable: false });
  await page.reload();
  await driver.openRoute(scenario);
  await driver.selectTab('navigation.tabs.map');
  await driver.captureScreen('map-unavailable', 'map.unavailable.title');
});
