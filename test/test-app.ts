import initSqlJs from 'sql.js';

import { createFakeServer, type FakeServer } from '@/dev/fake-server/fake-server';
import { createFakeDevice, type FakeDevice, type FakeDeviceSettings } from '@/dev/fakes/device';
import { createTestServices } from '@/dev/fakes/test-services';
import type { Company, RouteBundle, User } from '@/lib/api/generated';
import { getOpenSession, selectOverlayKind, type AuthOverlayKind } from '@/lib/auth/auth-state';
import { createAuthStore, type AuthStore } from '@/lib/auth/auth-store';
import type { UserSession } from '@/lib/auth/user-session';
import type { DeviceServices } from '@/lib/device/services';

import { COLLECTOR, PASSWORD, SECOND_COLLECTOR, SUPERVISOR } from './accounts';
import { buildCompany, buildRouteBundle } from './factories';

export interface TestAppOptions {
  /** Who is signed in; `COLLECTOR` by default. It replaces the account that has the same id. */
  user?: User | null;
  /** The routes on the server. By default `COLLECTOR` has one pending visit today. */
  bundles?: RouteBundle[];
  /** Whether the routes of `user` are already on the phone; true by default. */
  isDownloaded?: boolean;
  company?: Company;
  /** Applied after the sign-in and the download, so `isOnline: false` does not prevent them. */
  deviceSettings?: Partial<FakeDeviceSettings>;
}

export interface TestApp {
  device: FakeDevice;
  server: FakeServer;
  services: DeviceServices;
  authStore: AuthStore;
}

const authStores: AuthStore[] = [];

afterEach(async () => {
  await Promise.all(authStores.splice(0).map(stopSyncEngine));
});

async function stopSyncEngine(authStore: AuthStore): Promise<void> {
  await authStore.getState().session?.syncEngine.stop();
}

/** The store's sync engine stops at the end of the test. */
function createTestAuthStore(services: DeviceServices): AuthStore {
  const authStore = createAuthStore(services);
  authStores.push(authStore);

  return authStore;
}

export function getSession({ authStore }: TestApp): UserSession {
  return getOpenSession(authStore.getState());
}

export function signInAs(
  { authStore }: TestApp,
  { email }: User,
  password = PASSWORD,
): Promise<void> {
  return authStore.signIn({ email, password });
}

/** Everything below the screens: the auth store on a fake device, real SQLite and the fake server. */
export async function createTestApp({
  user = COLLECTOR,
  bundles = [buildRouteBundle(COLLECTOR)],
  isDownloaded = true,
  company = buildCompany(),
  deviceSettings = {},
}: TestAppOptions = {}): Promise<TestApp> {
  // The first load takes real time, which a wait on fake timers would not allow for.
  await initSqlJs();

  const otherUsers = [COLLECTOR, SECOND_COLLECTOR, SUPERVISOR].filter(({ id }) => id !== user?.id);
  const users = user ? [user, ...otherUsers] : otherUsers;
  const accounts = users.map((accountUser) => ({ user: accountUser, password: PASSWORD }));

  const server = createFakeServer({ accounts, bundles, company });
  const device = createFakeDevice();
  const services = createTestServices(device, {
    baseUrl: 'https://api.test',
    adapter: server.adapter,
  });
  const app = { device, server, services, authStore: createTestAuthStore(services) };

  if (user) {
    await signInAs(app, user);
    await getSession(app).syncEngine.sync();
  }

  for (const { route } of bundles) {
    if (isDownloaded && route.collectorId === user?.id) {
      await getSession(app).syncEngine.downloadRoute(route.date);
    }
  }

  device.setState(deviceSettings);

  return app;
}

export function getOverlayKind({ authStore }: TestApp): AuthOverlayKind | null {
  return selectOverlayKind(authStore.getState());
}

/** Replaces the auth store with that of a new process, which has not restored its session yet. */
export async function restartProcess(app: TestApp): Promise<void> {
  await stopSyncEngine(app.authStore);

  app.authStore = createTestAuthStore(app.services);
}

export async function relaunchApp(app: TestApp): Promise<void> {
  await restartProcess(app);
  await app.authStore.restoreSession();
}
