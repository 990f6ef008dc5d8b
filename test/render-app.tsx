import { format } from 'node:util';

import { screen, waitFor } from '@testing-library/react-native';
import { renderRouter } from 'expo-router/testing-library';
import type { ReactNode } from 'react';

import { AppProviders } from '@/components/AppProviders';

import { createTestApp, restartProcess, type TestApp, type TestAppOptions } from './test-app';

let consoleError: jest.SpyInstance;

beforeEach(() => {
  jest.useFakeTimers();
  consoleError = jest.spyOn(console, 'error').mockImplementation();
});

afterEach(() => {
  const messages = consoleError.mock.calls.map((values) => format(...values));
  consoleError.mockRestore();

  expect(messages).toEqual([]);
});

/** Mounts the real routes and providers. Use it after `createTestApp` to prepare data first. */
export async function mountApp({ services, authStore }: TestApp, url = '/'): Promise<void> {
  function Providers({ children }: { children: ReactNode }) {
    return (
      <AppProviders services={services} authStore={authStore}>
        {children}
      </AppProviders>
    );
  }

  const rendering = renderRouter('./app', { initialUrl: url, wrapper: Providers });

  // `renderRouter` installs new fake timers, so the engine must schedule its next cycle again.
  void authStore.getState().session?.syncEngine.sync();

  await rendering;
  await waitFor(() => expect(authStore.getState().status).not.toBe('starting'));
}

/** Renders the app at `url`, by default with `COLLECTOR` signed in and the route downloaded. */
export async function renderApp({
  url,
  ...options
}: TestAppOptions & { url?: string } = {}): Promise<TestApp> {
  const app = await createTestApp(options);
  await mountApp(app, url);

  return app;
}

/** Simulates a cold start, which keeps only the stored data and opens on the lock screen. */
export async function restartApp(app: TestApp, url?: string): Promise<void> {
  await screen.unmount();
  await restartProcess(app);
  await mountApp(app, url);
}
