import { MAX_PHOTO_COUNT } from '@/lib/domain/procedure-form';

import { test } from './support/fixtures';

test.beforeEach(async ({ driver, scenario }) => {
  await driver.openCredit(scenario);
  await driver.pressButton('credit.actions.newProcedure');
});

test('grid and viewer', async ({ driver, page }) => {
  await driver.pressButton('photos.takePhotos');
  await driver.captureScreen('photos-empty', 'photos.empty.title');

  for (let number = 1; number <= MAX_PHOTO_COUNT; number += 1) {
    await driver.pressButton('photos.takePhoto');
    await page.getByLabel(driver.t('photos.deleteNumbered', { number })).waitFor();
  }
  await driver.captureScreen('photos-full', page.getByRole('alert'));

  await driver.pressButton('photos.openNumbered', { number: 1, tag: '' });
  await driver.captureScreen('photos-viewer', 'common.today');

  await driver.pressButton('photos.delete');
  await driver.captureScreen('photos-delete-sheet', 'photos.deleteSheet.title');

  await driver.pressButton('photos.deleteSheet.confirm');
  await driver.pressButton('common.back');
  await driver.captureScrollEnd('procedure-photos');
});

test('camera denied', async ({ driver }) => {
  await driver.setDevice({ cameraPermission: 'denied' });
  await driver.pressButton('photos.takePhotos');
  await driver.captureScreen('photos-camera-denied', 'photos.cameraDenied');
});
