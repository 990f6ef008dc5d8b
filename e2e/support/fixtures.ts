import { test as baseTest, expect, type Page } from '@playwright/test';

import { AppDriver } from './app-driver';
import { collectPageErrors } from './page-errors';
import { getRunAddresses } from './run-addresses';
import { createTeam, type TestTeam } from './users';

interface Fixtures {
  /** The hour of day for the test's team. At noon, no test meets midnight or the contact hours. */
  localHour: number;
  /** Matches the console errors that a test provokes on purpose. */
  expectedErrorPattern: RegExp | null;
  pageErrors: string[];
  /** A supervisor and two collectors that no other test uses. */
  team: TestTeam;
  /** The app on `page`, at the sign-in screen. */
  app: AppDriver;
  /** The app on a second phone, in its own browser context. */
  secondApp: AppDriver;
}

async function openApp(page: Page, pageErrors: string[]): Promise<AppDriver> {
  const { apiUrl, previewUrl } = getRunAddresses();

  collectPageErrors(page.context(), pageErrors);
  await page.addInitScript((url) => localStorage.setItem('aldaba.apiUrl', url), apiUrl);
  await page.goto(previewUrl);

  return new AppDriver(page);
}

export const test = baseTest.extend<Fixtures>({
  localHour: [12, { option: true }],
  expectedErrorPattern: [null, { option: true }],

  async pageErrors({ expectedErrorPattern }, provide) {
    const errors: string[] = [];
    await provide(errors);

    const unexpectedErrors = errors.filter((error) => !expectedErrorPattern?.test(error));
    expect(unexpectedErrors, 'page errors and console errors').toEqual([]);
  },

  async team({ localHour }, provide) {
    await provide(await createTeam(localHour));
  },

  async app({ page, pageErrors }, provide) {
    await provide(await openApp(page, pageErrors));
  },

  async secondApp({ browser, pageErrors }, provide) {
    const context = await browser.newContext();
    await provide(await openApp(await context.newPage(), pageErrors));
    await context.close();
  },
});

export { expect };
