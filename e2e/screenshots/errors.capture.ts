import { randomUUID } from 'node:crypto';

import { test } from './support/fixtures';

const BROKEN_LINKS = [
  { screenName: 'unknown', titleKey: 'navigation.notFound.title' },
  { screenName: 'visit', titleKey: 'credit.notFound.title' },
  { screenName: 'procedure', titleKey: 'supervisor.procedure.notFound.title' },
  { screenName: 'agreement', titleKey: 'agreement.notFound.title' },
  { screenName: 'photo', titleKey: 'photos.viewer.missing.title' },
] as const;

test('broken links', async ({ driver, team }) => {
  await driver.signIn(team.supervisor);

  for (const { screenName, titleKey } of BROKEN_LINKS) {
    await driver.openLink(`/${screenName}/${randomUUID()}`, team.supervisor);
    await driver.captureScreen(`error-link-${screenName}`, titleKey);
  }
});

test.describe('without the built-in that the calendar renders with', () => {
  test.use({ expectedErrorPattern: /DateTimeFormat/ });

  test('error boundary', async ({ driver, page, team }) => {
    await driver.signIn(team.supervisor);
    await page.evaluate(() => Reflect.deleteProperty(Intl, 'DateTimeFormat'));
    await driver.pressButton('supervisor.team.chooseDate');
    await driver.captureScreen('error-boundary', 'common.error.title');
  });
});
