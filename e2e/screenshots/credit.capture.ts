import { postHistory } from './support/field-work';
import { test } from './support/fixtures';

test('tabs', async ({ driver, scenario }) => {
  await postHistory(scenario);
  await driver.openCredit(scenario);
  await driver.captureScreen('credit-info', 'credit.info.creditNumber');
  await driver.captureScrollEnd('credit-info-end');

  await driver.selectTab('credit.tabs.account');
  await driver.captureScreen('credit-account', 'credit.account.statement');
  await driver.captureScrollEnd('credit-account-end');

  await driver.selectTab('credit.tabs.guarantees');
  await driver.captureScreen('credit-guarantees', 'credit.guarantees.locate');

  await driver.selectTab('credit.tabs.history');
  await driver.captureScreen('credit-history', 'terms.outcome.refused');

  await driver.setDevice({ isOnline: false });
  await driver.pressButton('photos.openNumbered', { number: 1, tag: '' });
  await driver.captureScreen('photos-viewer-offline', 'photos.viewer.offline.message');
});

test('empty tabs', async ({ driver, scenario }) => {
  await driver.openCredit(scenario, scenario.minimalCredit);
  await driver.captureScreen('credit-info-minimal', 'credit.location.missing');

  await driver.selectTab('credit.tabs.account');
  await driver.captureScreen('credit-account-empty', 'credit.account.empty.title');

  await driver.selectTab('credit.tabs.history');
  await driver.captureScreen('credit-history-empty', 'credit.history.empty.title');

  await driver.selectTab('credit.tabs.guarantees');
  await driver.captureScreen('credit-guarantees-empty', 'credit.guarantees.empty.title');
});
