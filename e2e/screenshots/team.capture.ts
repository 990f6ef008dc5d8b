import { queryDatabase } from '@/e2e/support/database';
import { postProcedure } from '@/e2e/support/procedures';

import { postFinishedVisits, postFlaggedPromise } from './support/field-work';
import { test } from './support/fixtures';

test('first load', async ({ driver, page, team }) => {
  await queryDatabase('delete from users where supervisor_id = $1', [team.supervisor.id]);
  await driver.interceptApi('/collectors/summary');
  await driver.signIn(team.supervisor);
  await driver.captureScreen('team-loading', page.getByRole('progressbar'));

  await driver.setDevice({ isOnline: false });
  await driver.captureScreen('team-offline', 'supervisor.refresh.neverLoaded.message');

  await driver.interceptApi('/collectors/summary', (route) => route.abort());
  await driver.setDevice({ isOnline: true });
  await driver.captureScreen('team-error', 'supervisor.refresh.errorTitle');

  await page.unrouteAll();
  await driver.pressButton('common.retry');
  await driver.captureScreen('team-empty', 'supervisor.team.empty.title');
});

test('board', async ({ driver, page, scenario }) => {
  await postFinishedVisits(scenario);
  await postFlaggedPromise(scenario);
  await driver.signIn(scenario.supervisor);
  await driver.captureScreen('team-board', 'supervisor.team.collectors');

  await driver.pressButton('supervisor.team.chooseDate');
  await driver.captureScreen('team-date-sheet', page.getByRole('dialog'));

  await driver.selectMonthStart('prev');
  await driver.captureScreen('team-earlier-date', driver.findText('$0.00'));

  await page.getByRole('button', { name: driver.t('common.today'), exact: true }).click();
  await driver.findText(scenario.colleague.fullName).click();
  await driver.captureScreen('team-route-empty', 'supervisor.route.notAssigned.message');

  await driver.pressButton('common.back');
  await driver.setDevice({ isOnline: false });
  await driver.captureScreen('team-board-offline', 'supervisor.refresh.offline');
  await driver.captureScrollEnd('team-board-end');
});

test("a collector's route", async ({ driver, page, scenario }) => {
  const { collector, colleague, credit } = scenario;

  await postFinishedVisits(scenario);
  await driver.signIn(scenario.supervisor);
  await driver.findText(collector.fullName).click();
  await driver.captureScreen('team-route', 'supervisor.reassign.action');

  await driver.pressButton('supervisor.route.showMap');
  await driver.captureScreen('team-route-map', 'map.nextVisit');

  await driver.pressButton('map.nextVisit');
  await driver.captureScreen('team-credit', 'supervisor.reassign.title');

  await driver.pressButton('supervisor.reassign.title');
  await page.getByRole('radio', { name: colleague.fullName }).click();
  await driver.captureScreen('team-reassign-sheet', page.getByRole('dialog'));

  await postProcedure(collector, credit);
  await driver.pressButton('supervisor.reassign.action');
  await driver.captureScreen('team-reassign-refused', 'apiErrors.codes.visit_already_visited');
});
