import { describe, expect, it } from 'vitest';
import { setUpApi } from '../support/api.js';
import { getInstantInDays, ROUTE_DATE } from '../support/factories.js';
import { lockRow, waitForBlockedQueries } from '../support/locks.js';
import { downloadRoute, postReassignment } from '../support/requests.js';
import { setUpCli } from './cli-support.js';

const api = await setUpApi();
const { runCommand } = await setUpCli(api);

describe('routes close', () => {
  it('closes every open route of the date', async () => {
    await api.createAssignment();
    await api.createAssignment();
    await api.createAssignment({ closesAt: getInstantInDays(-1) });
    await api.createAssignment({ date: '2099-01-15' });

    const { stdout } = await runCommand(`routes close --date ${ROUTE_DATE}`);

    expect(stdout).toBe(`Closed 2 routes of ${ROUTE_DATE}.\n`);
  });

  it("closes only one collector's route with --collector", async () => {
    const { supervisor, collector } = await api.createAssignment();
    const colleague = await api.createColleague(supervisor);

    await runCommand(`routes close --date ${ROUTE_DATE} --collector ${collector.email}`);

    expect((await downloadRoute(collector)).route.status).toBe('closed');
    expect((await downloadRoute(colleague)).route.status).toBe('downloaded');
  });

  it('does not deadlock with a reassignment in progress', async () => {
    const { supervisor, collector } = await api.createAssignment();
    const colleague = await api.createColleague(supervisor);
    const visit = await api.createVisit(colleague.route);
    // With statistics, the update scans the table and so locks the collector's route first.
    await api.db.execute('analyze routes');
    const lock = await lockRow(api.db, 'visits', visit.id);
    const response = Promise.resolve(postReassignment(supervisor, visit, collector));
    await waitForBlockedQueries(api.db, 1);

    const result = runCommand(`routes close --date ${ROUTE_DATE}`);
    await waitForBlockedQueries(api.db, 2);
    await lock.release();

    expect(await Promise.all([response, result])).toMatchObject([{ status: 200 }, { exitCode: 0 }]);
  });

  it.each([
    ['--date 08/01/2027', 'Expected a date as YYYY-MM-DD'],
    ['--date 2027-01-08 --collector zoe@example.com', 'User zoe@example.com does not exist'],
  ])('refuses %s', async (options, message) => {
    const result = await runCommand(`routes close ${options}`);

    expect(result).toMatchObject({ exitCode: 1, stderr: expect.stringContaining(message) });
  });
});
