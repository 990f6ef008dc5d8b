import { issueToken } from '@/dev/fake-server/auth';
import { createFakeServer, type FakeServer } from '@/dev/fake-server/fake-server';
import { createFakeConnectivity, createNetworkAdapter } from '@/dev/fakes/connectivity';
import { createFakeDevice, type FakeDevice } from '@/dev/fakes/device';
import { createMemoryStore } from '@/dev/fakes/key-value-store';
import { createFakeLifecycle } from '@/dev/fakes/lifecycle';
import { createFakePhotoFileStore } from '@/dev/fakes/photo-files';
import { createSqlJsDatabases } from '@/dev/fakes/sql-js-databases';
import { createApiClient, type ApiClient } from '@/lib/api/client';
import type { RouteBundle, User } from '@/lib/api/generated';
import { openDatabase } from '@/lib/db/database';
import { getRouteView, type RouteView } from '@/lib/db/route-view';
import { createSyncEngine } from '@/lib/sync/sync-engine';

import { COLLECTOR, PASSWORD, SECOND_COLLECTOR, SUPERVISOR } from './accounts';
import { createCrashableConnection } from './crashable-connection';
import { buildCompany, buildRouteBundle, type BundleOverrides } from './factories';
import { VISIT_ID } from './field-work';

const BASE_URL = 'https://api.test';
const DATABASE_NAME = 'test.db';

/** 11:00 on `TODAY` in Mexico City. */
export const NOW_MS = Date.parse('2027-01-08T17:00:00.000Z');
export const TODAY = '2027-01-08';

/** What outlives the app's process. */
interface Environment {
  user: User;
  bundle: RouteBundle;
  server: FakeServer;
  device: FakeDevice;
  services: ReturnType<typeof createServices>;
  credentials: { token: string };
}

interface TestPhoneOptions extends BundleOverrides {
  user?: User;
  otherBundles?: RouteBundle[];
  isDownloaded?: boolean;
  /** Applied after the download. */
  isOnline?: boolean;
}

export type TestPhone = Awaited<ReturnType<typeof launchPhone>>;

function createServices(device: FakeDevice, server: FakeServer, userId: string) {
  return {
    api: { baseUrl: BASE_URL, adapter: createNetworkAdapter(device, server.adapter) },
    databases: createSqlJsDatabases(device),
    photoFiles: createFakePhotoFileStore(device, new Map(), userId),
    preferences: createMemoryStore(),
    connectivity: createFakeConnectivity(device),
    lifecycle: createFakeLifecycle(device),
  };
}

async function launchPhone(environment: Environment) {
  const { user, services, credentials } = environment;
  const connection = createCrashableConnection(
    await services.databases.openDatabase(DATABASE_NAME, '00'),
  );
  const database = await openDatabase(connection);
  const api = createApiClient({ ...services.api, getToken: () => credentials.token });
  const syncEngine = createSyncEngine({ ...services, user, database, api });

  void connection.crashed.then(() => syncEngine.stop());
  syncEngine.resume();

  return {
    ...environment,
    company: buildCompany(),
    connection,
    database,
    api,
    photoFiles: services.photoFiles,
    syncEngine,
  };
}

/**
 * The real database and sync engine of one collector, without screens or sign-in. By default the
 * route has the one visit `VISIT_ID`.
 */
export async function createPhone(options: TestPhoneOptions): Promise<TestPhone> {
  const { user = COLLECTOR, otherBundles = [], isDownloaded = true, isOnline = true } = options;
  const bundle = buildRouteBundle(user, { visits: [{ id: VISIT_ID }], ...options });
  const accounts = [user, SECOND_COLLECTOR, SUPERVISOR].map((member) => ({
    user: member,
    password: PASSWORD,
  }));
  const server = createFakeServer({ accounts, bundles: [bundle, ...otherBundles] });
  const device = createFakeDevice();
  const services = createServices(device, server, user.id);
  const credentials = { token: issueToken(server.data, user.id) };

  const phone = await launchPhone({ user, bundle, server, device, services, credentials });
  await phone.syncEngine.sync();

  if (isDownloaded) {
    await phone.syncEngine.downloadRoute(bundle.route.date);
  }

  device.setState({ isOnline });

  return phone;
}

/** Creates a phone under Jest's fake timers, which start at `NOW_MS`. */
export function createTestPhone(options: TestPhoneOptions = {}): Promise<TestPhone> {
  jest.useFakeTimers({ now: NOW_MS });

  return createPhone(options);
}

/** Ends the process without warning, and launches the app again. */
export async function restartPhone(phone: TestPhone): Promise<TestPhone> {
  await phone.connection.crashNow();

  return launchPhone(phone);
}

export async function disposePhone({ connection, services }: TestPhone): Promise<void> {
  await connection.crashNow();
  await services.databases.deleteDatabase(DATABASE_NAME);
}

export function signInAgain({ server, user, credentials, syncEngine }: TestPhone): void {
  credentials.token = issueToken(server.data, user.id);
  syncEngine.resume();
}

export function createSupervisorApi({ server }: TestPhone): ApiClient {
  const token = issueToken(server.data, SUPERVISOR.id);

  return createApiClient({ baseUrl: BASE_URL, adapter: server.adapter, getToken: () => token });
}

export async function readRoute({ database, bundle }: TestPhone): Promise<RouteView> {
  const view = await getRouteView(database, bundle.route);

  if (!view) {
    throw new Error(`Route of ${bundle.route.date} is not stored`);
  }

  return view;
}

/** The last path segment of each POST so far: `procedures`, `photos` or `locations`. */
export function listUploadRequests({ server }: TestPhone): (string | undefined)[] {
  return server.requests
    .filter(({ method }) => method === 'POST')
    .map(({ path }) => path.split('/').at(-1));
}
