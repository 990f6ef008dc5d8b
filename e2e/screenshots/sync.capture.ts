import { test } from './support/fixtures';

test('empty queue', async ({ driver, team }) => {
  await driver.signIn(team.collector);
  await driver.selectTab('navigation.tabs.sync');
  await driver.captureScreen('sync-empty', 'sync.empty.title');
});

test.describe('with a procedure and a photo saved offline', () => {
  test.beforeEach(async ({ driver, page, scenario }) => {
    await driver.openCredit(scenario);
    await driver.setDevice({ isOnline: false });
    await driver.pressButton('credit.actions.newProcedure');
    await driver.selectRadio('terms.outcome.absent');
    await driver.pressButton('photos.takePhotos');
    await driver.selectRadio('terms.photoTag.surroundings');
    await driver.pressButton('photos.takePhoto');
    await page.getByLabel(driver.t('photos.deleteNumbered', { number: 1 })).waitFor();
    await driver.pressButton('common.back');
    await driver.pressButton('procedure.save');
    await driver.pressButton('common.back');
    await driver.findText(driver.t('procedure.saved')).waitFor({ state: 'hidden' });
  });

  test('blocked actions', async ({ driver }) => {
    await driver.pressButton('route.download');
    await driver.captureScreen('route-sync-first-sheet', 'route.syncFirst.message');

    await driver.pressButton('route.syncFirst.openQueue');
    await driver.captureScreen('sync-offline', 'sync.sections.pendingOffline');

    await driver.selectTab('navigation.tabs.profile');
    await driver.pressButton('profile.signOut.title');
    await driver.captureScreen('profile-sign-out-unsynced-sheet', 'profile.signOut.lossTitle');
  });

  test('failure and recovery', async ({ driver, page }) => {
    await driver.interceptApi('/procedures', (route) => route.abort());
    await driver.selectTab('navigation.tabs.sync');
    await driver.setDevice({ isOnline: true });
    await driver.captureScreen('sync-waiting', 'sync.summary.waiting.message');

    await driver.interceptApi('/procedures', (route) =>
      route.fulfill({ status: 404, json: { code: 'visit_not_found', message: 'Visit not found' } }),
    );
    await driver.pressButton('sync.sendNow');
    await driver.captureScreen('sync-failed', 'sync.sections.failed');

    await driver.pressButton('sync.discard.action');
    await driver.captureScreen('sync-discard-sheet', 'sync.discard.title');

    await driver.pressButton('common.cancel');
    await driver.selectTab('navigation.tabs.route');
    await driver.captureScreen('route-failed-items', 'route.summary.promised');

    await page.unrouteAll();
    await driver.selectTab('navigation.tabs.sync');
    await driver.pressButton('sync.retryAll');
    await driver.captureScreen('sync-up-to-date', 'sync.summary.upToDate.title');
  });

  test('upload in progress', async ({ driver }) => {
    await driver.interceptApi('/procedures/*/photos');
    await driver.selectTab('navigation.tabs.sync');
    await driver.setDevice({ isOnline: true });
    await driver.captureScreen('sync-uploading', 'sync.sections.synced');
  });
});
