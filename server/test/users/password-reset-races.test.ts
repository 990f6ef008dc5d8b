import { describe, expect, it } from 'vitest';
import { setUpCli } from '../cli/cli-support.js';
import { setUpApi } from '../support/api.js';
import { PASSWORD } from '../support/factories.js';
import { lockRow, waitForBlockedQueries } from '../support/locks.js';
import { buildError } from '../support/requests.js';

const api = await setUpApi();
const { runCommand } = await setUpCli(api);

/** Sends a request while a reset holds the new password uncommitted. */
async function sendDuringReset<Response>(
  user: { id: string; email: string },
  request: PromiseLike<Response>,
) {
  const lock = await lockRow(api.db, 'sessions', user.id, 'user_id');
  const resetResult = runCommand(`users reset-password --email ${user.email}`);
  await waitForBlockedQueries(api.db, 1);
  const response = Promise.resolve(request);
  await waitForBlockedQueries(api.db, 2);

  await lock.release();
  await resetResult;

  return response;
}

describe('during a password reset', () => {
  it('a sign-in with the old password gets no token', async () => {
    const user = await api.createSignedInUser();

    const response = await sendDuringReset(user, api.logIn(user.email, PASSWORD));

    expect(response).toMatchObject(buildError(401, 'wrong_credentials'));
  });

  it("a password change does not replace the operator's password", async () => {
    const user = await api.createSignedInUser();
    const body = { currentPassword: PASSWORD, newPassword: 'a new long password' };

    const response = await sendDuringReset(user, user.client.post('/auth/password').send(body));

    expect(response).toMatchObject(buildError(400, 'wrong_current_password'));
  });
});
