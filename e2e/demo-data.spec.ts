import { openApiSession } from '@/dev/backend/api-session';
import { DEMO_ACCOUNTS, DEMO_TIME_ZONE } from '@/dev/demo/accounts';
import { buildDemoData } from '@/dev/demo/demo-data';
import { assertOnlyDemoUsers } from '@/dev/demo/load-accounts';
import { loadDemoData } from '@/dev/demo/load-demo-data';
import type { RouteBundle } from '@/lib/api/generated';
import { zReviewFlag } from '@/lib/api/generated/zod.gen';
import { getLocalDate } from '@/lib/domain/dates';
import { findLatestPromise, getPromiseFollowUp } from '@/lib/domain/promise-follow-up';

import { expect, test } from './support/fixtures';
import { getRunAddresses } from './support/run-addresses';

function listPromiseStates({ route, credits, procedures, statementLines }: RouteBundle) {
  return credits.flatMap((credit) => {
    const promise = findLatestPromise(procedures.filter(({ creditId }) => creditId === credit.id));
    const payments = statementLines.filter(({ creditId }) => creditId === credit.id);

    return promise ? [getPromiseFollowUp(promise, { credit, payments }, route.date).state] : [];
  });
}

test.describe('loaded demo data', () => {
  const loadedAtMs = Date.now();

  test.describe.configure({ mode: 'default' });
  test.beforeAll(() => loadDemoData(getRunAddresses(), loadedAtMs));

  test("has each promise state on the main collector's route", async () => {
    const api = await openApiSession(getRunAddresses().apiUrl, DEMO_ACCOUNTS.mariana);

    const bundle = await api.getRoute({ date: getLocalDate(loadedAtMs, DEMO_TIME_ZONE) });

    expect(listPromiseStates(bundle)).toEqual(
      expect.arrayContaining(['upcoming', 'due_today', 'kept', 'partly_kept', 'broken']),
    );
  });

  test('leaves the supervisor a procedure to review for each flag', async () => {
    const api = await openApiSession(getRunAddresses().apiUrl, DEMO_ACCOUNTS.carmen);

    const { items } = await api.listFlaggedProcedures({ status: 'pending' });

    const flags = items.flatMap(({ procedure }) => procedure.reviewFlags);
    expect(new Set(flags)).toEqual(new Set(zReviewFlag.options));
  });
});

test('dates no demo procedure in the future just after midnight', () => {
  const nowMs = Date.parse('2027-03-01T00:01:00-06:00');

  const { procedures } = buildDemoData('2027-03-01', nowMs);

  const creationTimesMs = procedures.map(({ request }) => Date.parse(request.createdAt));
  expect(Math.max(...creationTimesMs)).toBeLessThan(nowMs);
});

test("publishes only that day's demo routes on a later day", () => {
  const nowMs = Date.parse('2027-03-04T23:30:00-06:00');

  const { assignments } = buildDemoData('2027-03-01', nowMs);

  expect(new Set(assignments.map(({ date }) => date))).toEqual(new Set(['2027-03-04']));
});

test('refuses demo data for a database that has other users', async () => {
  const assertion = assertOnlyDemoUsers(getRunAddresses().databaseUrl);

  await expect(assertion).rejects.toThrow('has users outside @aldaba.example');
});
