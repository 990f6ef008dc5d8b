import path from 'node:path';

import { defineConfig } from '@playwright/test';

import { CHROMIUM_ARGUMENTS, findChromium } from './e2e/support/chromium';

// Workers load this file again and inherit the id, so that runs at the same time share no output.
process.env.E2E_RUN_ID ??= String(process.pid);

export default defineConfig({
  testDir: 'e2e',
  outputDir: path.join(__dirname, 'test-results', process.env.E2E_RUN_ID),
  globalSetup: require.resolve('./e2e/support/global-setup'),
  fullyParallel: true,
  forbidOnly: Boolean(process.env.CI),
  timeout: 120_000,
  expect: { timeout: 20_000 },
  reporter: 'list',
  use: {
    launchOptions: { executablePath: findChromium(), args: CHROMIUM_ARGUMENTS },
    viewport: { width: 390, height: 844 },
    locale: 'es-MX',
    actionTimeout: 30_000,
    screenshot: 'only-on-failure',
  },
});
