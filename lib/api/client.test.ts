import { randomUUID } from 'node:crypto';

import { createFakeServer } from '@/dev/fake-server/fake-server';
import { createStubbedClient } from '@/test/stubbed-client';

import { createApiClient } from './client';

const BASE_URL = 'https://api.test/v1';

function createClient() {
  const server = createFakeServer({ accounts: [] });
  const callbacks = { onUnauthorized: jest.fn(), onAccountDisabled: jest.fn() };
  const api = createApiClient({
    baseUrl: BASE_URL,
    adapter: server.adapter,
    getToken: () => 'token',
    ...callbacks,
  });

  return { api, server, callbacks };
}

it.each([
  ['drop', 'unreachable'],
  ['captive_portal', 'invalid_response'],
  [400, 'rejected'],
  [401, 'unauthorized'],
  [403, 'account_disabled'],
  [408, 'server_unavailable'],
  [429, 'server_unavailable'],
  [500, 'server_unavailable'],
] as const)('classifies %s as %s', async (fault, kind) => {
  const { api, server } = createClient();
  server.setFault(fault);

  await expect(api.getRouteStatus('2027-01-08')).rejects.toMatchObject({ kind });
});

it.each([
  [401, 'onUnauthorized'],
  [403, 'onAccountDisabled'],
] as const)('on a %i calls %s', async (status, callbackName) => {
  const { api, server, callbacks } = createClient();
  server.setFault(status);

  await expect(api.getTeamSummary('2027-01-08')).rejects.toThrow();

  expect(callbacks[callbackName]).toHaveBeenCalledTimes(1);
});

it('does not end the session when a sign-in is refused', async () => {
  const { api, server, callbacks } = createClient();
  server.setFault(401);

  await expect(api.login({ email: 'a@example.com', password: 'wrong' })).rejects.toThrow();

  expect(callbacks.onUnauthorized).not.toHaveBeenCalled();
});

it('does not take a captive portal’s page for an empty success', async () => {
  const { api, server } = createClient();
  server.setFault('captive_portal');

  await expect(
    api.changePassword({ currentPassword: 'old', newPassword: 'new-password' }),
  ).rejects.toMatchObject({ kind: 'invalid_response' });
});

it('rejects a receipt that has another id', async () => {
  const api = createStubbedClient({ id: randomUUID() });
  const request = {
    id: randomUUID(),
    visitId: randomUUID(),
    lat: 0,
    lng: 0,
    capturedAt: '2027-01-08T17:00:00Z',
  };

  await expect(api.createLocation(request)).rejects.toMatchObject({ kind: 'invalid_response' });
});

it('gives a photo’s address with the token in a header', () => {
  expect(createClient().api.getPhotoSource('/photos/1', 'thumbnail')).toEqual({
    uri: 'https://api.test/v1/photos/1?size=thumbnail',
    headers: { Authorization: 'Bearer token' },
  });
});
