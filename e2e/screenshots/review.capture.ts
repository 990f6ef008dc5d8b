import { postProcedure } from '@/e2e/support/procedures';

import { postFlaggedPromise } from './support/field-work';
import { test } from './support/fixtures';

test('empty list', async ({ driver, team }) => {
  await driver.signIn(team.supervisor);
  await driver.selectTab('navigation.tabs.review');
  await driver.captureScreen('review-empty', 'supervisor.review.empty.pending.title');
});

test('flagged procedures', async ({ driver, scenario }) => {
  const { supervisor, collector, credit, minimalCredit } = scenario;

  await postProcedure(collector, minimalCredit, { accuracyM: null });
  await postFlaggedPromise(scenario);
  await driver.signIn(supervisor);
  await driver.selectTab('navigation.tabs.review');
  await driver.captureScreen('review-list', 'terms.reviewFlag.no_gps');

  await driver.findText(credit.borrowerName).click();
  await driver.captureScreen('review-detail', 'supervisor.review.confirm');
  await driver.captureScrollEnd('review-detail-end');

  await driver.pressButton('supervisor.review.confirm');
  await driver.captureToast('review-saved', 'supervisor.review.done');

  await driver.pressButton('common.back');
  await driver.findText(minimalCredit.borrowerName).click();
  await driver.setDevice({ isOnline: false });
  await driver.captureScreen('review-detail-offline', 'supervisor.review.needsConnection');

  await driver.pressButton('common.back');
  await driver.selectTab('supervisor.review.filters.reviewed');
  await driver.captureScreen('review-reviewed-offline', driver.findText(credit.borrowerName));
});
