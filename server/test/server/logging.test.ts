import { describe, expect, it } from 'vitest';
import { setUpApi } from '../support/api.js';
import { PASSWORD } from '../support/factories.js';
import { captureLogLines } from '../support/logs.js';
import { downloadRoute, postProcedure } from '../support/requests.js';

const api = await setUpApi({ LOG_LEVEL: 'log' });

describe('the request log', () => {
  it('has one JSON line with the route pattern, the status and the user id', async () => {
    const collector = await api.createSignedInUser();
    const lines = captureLogLines();

    await collector.client.get('/photos/private-value?token=private-value');

    expect(lines.map((line) => JSON.parse(line))).toEqual([
      {
        level: 'log',
        pid: process.pid,
        timestamp: expect.any(Number),
        context: 'Http',
        message: 'Request completed',
        method: 'GET',
        route: '/photos/:id',
        status: 400,
        durationMs: expect.any(Number),
        userId: collector.id,
      },
    ]);
  });

  it('has no credentials or borrower data after a sign-in and a download', async () => {
    const { collector, credit } = await api.createAssignment();
    const lines = captureLogLines();

    const login = await api.anonymousClient
      .post('/auth/login')
      .send({ email: collector.email, password: PASSWORD });
    await downloadRoute({ client: api.createClient(login.body.token) });

    const privateValues = [collector.email, PASSWORD, login.body.token, credit.id, 'Lucía'];
    expect(lines).toHaveLength(2);
    expect(privateValues.filter((value) => lines.join().includes(value))).toEqual([]);
  });
});

describe('a failed query', async () => {
  await api.db.execute(`alter table procedures add constraint injected_fault check (false)`);

  it('is logged with its cause and without its parameters or row', async () => {
    const { collector, visit } = await api.createAssignment();
    const lines = captureLogLines();

    await postProcedure(collector, visit, { notes: 'Lucía\n    at Lucía' });

    expect(lines.join()).toContain('injected_fault');
    expect(lines.join()).not.toContain('Lucía');
  });

  it('is answered with no detail', async () => {
    const { collector, visit } = await api.createAssignment();
    captureLogLines();

    const response = await postProcedure(collector, visit).expect(500);

    expect(response.body).toEqual({
      code: 'internal_error',
      message: 'The server failed to process the request',
    });
  });
});
