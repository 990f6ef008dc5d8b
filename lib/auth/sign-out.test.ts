import type { User } from '@/lib/api/generated';
import { COLLECTOR, SECOND_COLLECTOR } from '@/test/accounts';
import { listSyncStates } from '@/test/field-work';
import { createAppWithQueue } from '@/test/queued-work';
import { createTestApp, getSession, relaunchApp, signInAs, type TestApp } from '@/test/test-app';

import { readRegistry } from './account-registry';
import { getCredentialsKey } from './credential-storage';
import { getDatabaseKeyName, getDatabaseName } from './user-database';

jest.useFakeTimers();

describe('signOut', () => {
  it('erases the database, the photos and the caches', async () => {
    const { authStore, services, device } = await createAppWithQueue(2);

    await authStore.signOut();

    expect(await services.databases.hasDatabase(getDatabaseName(COLLECTOR.id))).toBe(false);
    expect(await services.getPhotoFileStore(COLLECTOR.id).listFileNames()).toEqual([]);
    expect(device.getState().cacheClearCount).toBe(1);
  });

  it('erases the account and its secrets', async () => {
    const { authStore, services } = await createTestApp();

    await authStore.signOut();

    expect(await services.secureStore.getItem(getCredentialsKey(COLLECTOR.id))).toBeNull();
    expect(await services.secureStore.getItem(getDatabaseKeyName(COLLECTOR.id))).toBeNull();
    expect(await readRegistry(services.preferences)).toEqual({ accounts: [], activeUserId: null });
  });

  it('revokes the token', async () => {
    const { authStore, server } = await createTestApp();

    await authStore.signOut();

    expect(server.data.userIdByToken.size).toBe(0);
  });

  it('does not wait for a server that hangs', async () => {
    const { authStore, server } = await createTestApp();
    server.setFault('hang');

    await authStore.signOut();

    expect(authStore.getState().status).toBe('signed_out');
  });
});

describe('switchUser', () => {
  let app: TestApp;

  beforeEach(async () => {
    app = await createAppWithQueue();
  });

  async function switchToUser(user: User) {
    await app.authStore.switchUser();
    app.device.setState({ isOnline: true });
    await signInAs(app, user);
    await app.authStore.drainQueue();
  }

  it('stays signed out after a restart', async () => {
    await app.authStore.switchUser();

    await relaunchApp(app);

    expect(app.authStore.getState().status).toBe('signed_out');
  });

  it('gives the second user an empty queue', async () => {
    await switchToUser(SECOND_COLLECTOR);

    expect(await listSyncStates(getSession(app))).toEqual([]);
  });

  it("does not send the first user's queue during the second user's session", async () => {
    await switchToUser(SECOND_COLLECTOR);

    expect(app.server.requests.map(({ path }) => path)).not.toContain('/procedures');
  });

  it("does not give the second user's token to the first user's API client", async () => {
    const { api } = getSession(app);

    await switchToUser(SECOND_COLLECTOR);

    await expect(api.logout()).rejects.toMatchObject({ kind: 'unauthorized' });
  });

  it("sends the first user's queue when they return after the second signs out", async () => {
    await switchToUser(SECOND_COLLECTOR);
    await app.authStore.signOut();

    await switchToUser(COLLECTOR);

    expect(app.server.data.procedures).toMatchObject([{ collectorId: COLLECTOR.id }]);
  });
});
