import { createAppWithQueue } from '@/test/queued-work';
import { createTestApp, getOverlayKind, restartProcess } from '@/test/test-app';

beforeEach(() => jest.useFakeTimers());

describe('drainQueue', () => {
  it('sends the queue in a process without screens', async () => {
    const app = await createAppWithQueue();
    await restartProcess(app);
    app.device.setState({ isOnline: true, lifecycleState: 'background' });

    await app.authStore.drainQueue();

    expect(app.server.data.procedures).toHaveLength(1);
  });

  it('leaves the app locked', async () => {
    const app = await createTestApp();
    await restartProcess(app);

    await app.authStore.drainQueue();

    expect(getOverlayKind(app)).toBe('locked');
  });

  it('shares one database connection with screens that start at the same time', async () => {
    const app = await createTestApp();
    await restartProcess(app);
    const openDatabase = jest.spyOn(app.services.databases, 'openDatabase');

    app.authStore.startApp();
    await app.authStore.drainQueue();

    expect(openDatabase).toHaveBeenCalledTimes(1);
  });

  it('sends no request when nobody is signed in', async () => {
    const app = await createTestApp({ user: null });

    await app.authStore.drainQueue();

    expect(app.server.requests).toEqual([]);
  });
});
