import { openApiSession } from '@/dev/backend/api-session';
import { queryDatabase } from '@/e2e/support/database';
import { getVisitId } from '@/e2e/support/routes';
import { getRunAddresses } from '@/e2e/support/run-addresses';

import { postFinishedVisits, postHistory } from './support/field-work';
import { test } from './support/fixtures';

test('before the download', async ({ driver, team }) => {
  await driver.signIn(team.collector);
  await driver.captureScreen('route-empty', 'route.notDownloaded.title');

  await driver.pressButton('route.download');
  await driver.captureScreen('route-not-assigned', 'route.notAssigned.title');

  await driver.setDevice({ isOnline: false });
  await driver.pressButton('route.download');
  await driver.captureScreen('route-download-offline', 'apiErrors.kinds.unreachable');

  await driver.setDevice({ isOnline: true });
  await driver.interceptApi('/routes');
  await driver.pressButton('route.download');
  await driver.captureScreen('route-downloading', 'route.notDownloaded.title');
});

test('visit list', async ({ driver, page, scenario }) => {
  await postHistory(scenario);
  await postFinishedVisits(scenario);
  await driver.openRoute(scenario);
  await driver.captureScreen('route-list', 'route.summary.promised');

  await page.getByRole('button', { name: scenario.credit.borrowerName }).scrollIntoViewIfNeeded();
  await driver.captureScreen('route-list-card', 'credit.promise.due_today.label');

  await driver.pressButton('route.sort.title');
  await driver.captureScreen('route-sort-sheet', 'route.sort.shortest_path.description');

  await driver.selectRadio('route.sort.shortest_path.title');
  await driver.selectTab('route.filters.visited');
  await driver.captureScreen('route-sorted-visited', 'terms.visitStatus.not_located');
  await driver.captureScrollEnd('route-sorted-visited-end');

  await page.getByRole('searchbox').fill(scenario.minimalCredit.borrowerName);
  await driver.captureScreen('route-no-results', 'route.noResults.title');
});

test('reassigned visit', async ({ driver, page, scenario }) => {
  const { supervisor, collector, colleague, credit, today } = scenario;
  const api = await openApiSession(getRunAddresses().apiUrl, supervisor);

  await driver.openRoute(scenario);
  await api.reassignVisit(await getVisitId(credit, today), { collectorId: colleague.id });
  await driver.pressButton('route.download');
  await driver.captureToast('route-reassigned-notice', 'route.updated');

  await driver.selectTab('route.filters.all');
  await page.getByRole('button', { name: credit.borrowerName }).click();
  await driver.captureScreen('credit-reassigned', 'credit.reassigned');

  await driver.openLink(`${new URL(page.url()).pathname}/procedure`, collector);
  await driver.captureScreen('procedure-unavailable', 'procedure.unavailable.reassigned.title');
});

test('closed route', async ({ driver, scenario }) => {
  await queryDatabase('update routes set closes_at = now() where collector_id = $1', [
    scenario.collector.id,
  ]);
  await driver.openRoute(scenario);
  await driver.captureScreen('route-closed', 'route.closed');

  await driver.selectTab('route.filters.visited');
  await driver.captureScrollEnd('route-filter-empty');

  await driver.selectTab('navigation.tabs.map');
  await driver.captureScreen('map-closed', 'map.closed.title');
});
