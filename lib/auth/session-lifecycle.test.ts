import { COLLECTOR, SECOND_COLLECTOR } from '@/test/accounts';
import { listSyncStates } from '@/test/field-work';
import { createAppWithQueue } from '@/test/queued-work';
import { createTestApp, getOverlayKind, getSession, relaunchApp, signInAs } from '@/test/test-app';

import { getDatabaseKeyName } from './user-database';

const KEY_NAME = getDatabaseKeyName(COLLECTOR.id);

beforeEach(() => jest.useFakeTimers());

describe('database key', () => {
  it('keeps the queue through a launch with an unreadable secure store', async () => {
    jest.spyOn(console, 'warn').mockImplementation();
    const app = await createAppWithQueue();
    app.device.setState({ isSecureStoreReadable: false });
    await relaunchApp(app);

    app.device.setState({ isSecureStoreReadable: true });
    await app.authStore.restoreSession();

    expect(await listSyncStates(getSession(app))).toEqual(['local']);
  });

  it('creates no key for an existing database whose key is absent', async () => {
    const app = await createTestApp();
    await app.services.secureStore.removeItem(KEY_NAME);

    await relaunchApp(app);

    expect(await app.services.secureStore.getItem(KEY_NAME)).toBeNull();
  });

  it('treats a key that does not decrypt the database as lost', async () => {
    const app = await createTestApp();
    await app.services.secureStore.setItem(KEY_NAME, '00'.repeat(32));

    await relaunchApp(app);

    expect(getOverlayKind(app)).toBe('key_lost');
  });

  it('stays locked after a reset that no password preceded', async () => {
    const app = await createTestApp();
    await app.services.secureStore.removeItem(KEY_NAME);
    await relaunchApp(app);

    await app.authStore.resetUserData();

    expect(getOverlayKind(app)).toBe('locked');
  });

  it('gives each user a different key', async () => {
    const app = await createTestApp();
    const firstKey = await app.services.secureStore.getItem(KEY_NAME);

    await signInAs(app, SECOND_COLLECTOR);

    const secondKey = await app.services.secureStore.getItem(
      getDatabaseKeyName(SECOND_COLLECTOR.id),
    );
    expect(secondKey).toMatch(/^[0-9a-f]{64}$/);
    expect(secondKey).not.toBe(firstKey);
  });
});
