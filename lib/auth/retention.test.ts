import { getRouteView } from '@/lib/db/route-view';
import { COLLECTOR } from '@/test/accounts';
import { buildRouteBundle } from '@/test/factories';
import { createAppWithQueue } from '@/test/queued-work';
import { createTestApp, getSession, relaunchApp, signInAs, type TestApp } from '@/test/test-app';

const DAY_MS = 86_400_000;

beforeEach(() => jest.useFakeTimers());

it.each([
  { event: 'a launch', runEvent: relaunchApp },
  { event: 'a sign-in to the open session', runEvent: (app: TestApp) => signInAs(app, COLLECTOR) },
  { event: 'the background task', runEvent: (app: TestApp) => app.authStore.drainQueue() },
])("removes the signed-in user's route at $event after 8 days", async ({ runEvent }) => {
  const bundle = buildRouteBundle(COLLECTOR);
  const app = await createTestApp({ bundles: [bundle] });
  jest.setSystemTime(Date.now() + 8 * DAY_MS);

  await runEvent(app);

  expect(await getRouteView(getSession(app).database, bundle.route)).toBeNull();
});

it('removes the synced photos of a user who is not signed in after 8 days', async () => {
  const app = await createAppWithQueue(2);
  app.device.setState({ isOnline: true });
  await app.authStore.drainQueue();
  await app.authStore.switchUser();
  jest.setSystemTime(Date.now() + 8 * DAY_MS);

  await relaunchApp(app);

  expect(await app.services.getPhotoFileStore(COLLECTOR.id).listFileNames()).toEqual([]);
});
