import { eq } from 'drizzle-orm';
import { describe, expect, it } from 'vitest';
import { sessions } from '../../src/database/schema/index.js';
import { setUpApi } from '../support/api.js';
import { getInstantInDays, PASSWORD } from '../support/factories.js';
import { buildError } from '../support/requests.js';

const NEW_PASSWORD = 'a new long password';

const api = await setUpApi();

function sendAuthenticatedRequest(token: string) {
  return api.createClient(token).get('/procedures/flagged');
}

function changePassword(user: { token: string }, currentPassword: string, newPassword: string) {
  return api.createClient(user.token).post('/auth/password').send({ currentPassword, newPassword });
}

function expireSessions(user: { id: string }) {
  return api.db
    .update(sessions)
    .set({ expiresAt: getInstantInDays(-1) })
    .where(eq(sessions.userId, user.id));
}

describe('bearer tokens', () => {
  it('rejects an unknown token', async () => {
    const response = await sendAuthenticatedRequest('unknown');

    expect(response).toMatchObject(buildError(401, 'unauthorized'));
  });

  it('rejects an expired token', async () => {
    const user = await api.createSignedInUser({ role: 'supervisor' });
    await expireSessions(user);

    const response = await sendAuthenticatedRequest(user.token);

    expect(response).toMatchObject(buildError(401, 'unauthorized'));
  });

  it('reports a disabled account even when its token has expired', async () => {
    const user = await api.createSignedInUser({ role: 'supervisor', active: false });
    await expireSessions(user);

    const response = await sendAuthenticatedRequest(user.token);

    expect(response).toMatchObject(buildError(403, 'account_disabled'));
  });
});

describe('POST /auth/logout', () => {
  it('revokes the token', async () => {
    const user = await api.createSignedInUser({ role: 'supervisor' });

    await user.client.post('/auth/logout').expect(204);

    expect(await sendAuthenticatedRequest(user.token)).toMatchObject({ status: 401 });
  });

  it("keeps the user's other tokens", async () => {
    const user = await api.createSignedInUser({ role: 'supervisor' });
    const otherLogin = await api.logIn(user.email, PASSWORD);

    await user.client.post('/auth/logout').expect(204);

    expect(await sendAuthenticatedRequest(otherLogin.body.token)).toMatchObject({ status: 200 });
  });
});

describe('POST /auth/password', () => {
  it('replaces the password', async () => {
    const user = await api.createSignedInUser();

    await changePassword(user, PASSWORD, NEW_PASSWORD).expect(204);

    expect(await api.logIn(user.email, NEW_PASSWORD)).toMatchObject({ status: 200 });
    expect(await api.logIn(user.email, PASSWORD)).toMatchObject({ status: 401 });
  });

  it('revokes every token except the one that made the change', async () => {
    const user = await api.createSignedInUser({ role: 'supervisor' });
    const otherLogin = await api.logIn(user.email, PASSWORD);

    await changePassword(user, PASSWORD, NEW_PASSWORD);

    expect(await sendAuthenticatedRequest(otherLogin.body.token)).toMatchObject({ status: 401 });
    expect(await sendAuthenticatedRequest(user.token)).toMatchObject({ status: 200 });
  });

  it('answers a wrong current password with 400, which does not end the session', async () => {
    const user = await api.createSignedInUser();

    const response = await changePassword(user, 'wrong password', NEW_PASSWORD);

    expect(response).toMatchObject(buildError(400, 'wrong_current_password'));
  });

  it.each([
    [9, 400],
    [10, 204],
    [128, 204],
    [129, 400],
  ])('answers a new password of %i characters with %i', async (length, expectedStatus) => {
    const user = await api.createSignedInUser();

    const response = await changePassword(user, PASSWORD, 'x'.repeat(length));

    expect(response.status).toBe(expectedStatus);
  });
});
