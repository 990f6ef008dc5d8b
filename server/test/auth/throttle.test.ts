import { describe, expect, it } from 'vitest';
import { passwordAttempts } from '../../src/database/schema/index.js';
import { setUpApi } from '../support/api.js';
import { getInstantInDays, PASSWORD } from '../support/factories.js';
import { buildError, sendConcurrently } from '../support/requests.js';

const OFFICE_ADDRESS = '203.0.113.10';
const OTHER_ADDRESS = '203.0.113.99';

const proxiedApi = await setUpApi({ TRUST_PROXY: ['loopback'] });
const directApi = await setUpApi();

function logIn(user: { email: string }, password: string, forwardedFor: string, api = proxiedApi) {
  return api.logIn(user.email, password).set('X-Forwarded-For', forwardedFor);
}

function failLogins(count: number, user: { email: string }, api = proxiedApi) {
  return sendConcurrently(count, () => logIn(user, 'wrong password', OFFICE_ADDRESS, api));
}

describe('password throttling', () => {
  it('refuses even the correct password after 10 failures', async () => {
    const user = await proxiedApi.createUser();
    await failLogins(10, user);

    const response = await logIn(user, PASSWORD, OFFICE_ADDRESS);

    expect(response).toMatchObject(buildError(429, 'too_many_attempts'));
  });

  it('verifies only 10 of 15 parallel guesses, for an unknown email too', async () => {
    const responses = await failLogins(15, { email: 'nobody@example.com' });

    expect(responses.filter((response) => response.status === 401)).toHaveLength(10);
  });

  it('resets the count after a correct password', async () => {
    const user = await proxiedApi.createUser();
    await failLogins(9, user);
    await logIn(user, PASSWORD, OFFICE_ADDRESS);
    await failLogins(1, user);

    const response = await logIn(user, PASSWORD, OFFICE_ADDRESS);

    expect(response.status).toBe(200);
  });

  it('resets the count when the window expires', async () => {
    const user = await proxiedApi.createUser();
    await failLogins(10, user);
    await proxiedApi.db.update(passwordAttempts).set({ expiresAt: getInstantInDays(-1) });

    const response = await logIn(user, PASSWORD, OFFICE_ADDRESS);

    expect(response.status).toBe(200);
  });

  it('does not throttle a colleague at the same address', async () => {
    const colleague = await proxiedApi.createUser();
    await failLogins(10, await proxiedApi.createUser());

    const response = await logIn(colleague, PASSWORD, OFFICE_ADDRESS);

    expect(response.status).toBe(200);
  });

  it('does not throttle the same account at another address', async () => {
    const user = await proxiedApi.createUser();
    await failLogins(10, user);

    const response = await logIn(user, PASSWORD, OTHER_ADDRESS);

    expect(response.status).toBe(200);
  });

  it('ignores an address that the client adds ahead of the proxy', async () => {
    const user = await proxiedApi.createUser();
    await failLogins(10, user);

    const response = await logIn(user, PASSWORD, `${OTHER_ADDRESS}, ${OFFICE_ADDRESS}`);

    expect(response.status).toBe(429);
  });

  it('ignores X-Forwarded-For when TRUST_PROXY is unset', async () => {
    const user = await directApi.createUser();
    await failLogins(10, user, directApi);

    const response = await logIn(user, PASSWORD, OTHER_ADDRESS, directApi);

    expect(response.status).toBe(429);
  });

  it('also limits guesses at currentPassword', async () => {
    const user = await directApi.createSignedInUser();
    const request = { currentPassword: 'wrong password', newPassword: 'a new long password' };
    await sendConcurrently(10, () => user.client.post('/auth/password').send(request));

    const response = await user.client.post('/auth/password').send(request);

    expect(response).toMatchObject(buildError(429, 'too_many_attempts'));
  });
});
