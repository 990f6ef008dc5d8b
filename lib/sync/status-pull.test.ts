import { randomUUID } from 'node:crypto';

import { getRouteView } from '@/lib/db/route-view';
import { dismissRouteNotice } from '@/lib/db/routes';
import { COLLECTOR, SECOND_COLLECTOR } from '@/test/accounts';
import { buildRouteBundle, buildUser } from '@/test/factories';
import { listSyncStates, recordProcedure, VISIT_ID } from '@/test/field-work';
import { createSupervisorApi, createTestPhone, readRoute, TODAY } from '@/test/test-phone';

const OTHER_VISIT_ID = randomUUID();

async function createPhoneWithReassignedVisit() {
  const phone = await createTestPhone();
  await createSupervisorApi(phone).reassignVisit(VISIT_ID, { collectorId: SECOND_COLLECTOR.id });

  return phone;
}

it('marks a reassigned visit and raises its notice', async () => {
  const phone = await createPhoneWithReassignedVisit();

  await phone.syncEngine.sync();

  expect((await readRoute(phone)).visits).toMatchObject([
    { status: 'reassigned', notice: 'reassigned' },
  ]);
});

it('does not raise a dismissed notice again', async () => {
  const phone = await createPhoneWithReassignedVisit();
  await phone.syncEngine.sync();
  await dismissRouteNotice(phone.database, phone.bundle.route.id);

  await phone.syncEngine.sync();
  await phone.syncEngine.downloadRoute(TODAY);

  expect((await readRoute(phone)).visits).toMatchObject([{ notice: null }]);
});

it('still uploads a procedure of a reassigned visit', async () => {
  const phone = await createPhoneWithReassignedVisit();
  await phone.syncEngine.sync();
  await recordProcedure(phone);

  await phone.syncEngine.sync();

  expect(await listSyncStates(phone)).toEqual(['synced']);
});

it('merges in a received visit while a procedure is unsynced', async () => {
  const colleagueBundle = buildRouteBundle(SECOND_COLLECTOR, {
    route: { date: TODAY },
    visits: [{ id: OTHER_VISIT_ID, borrower: { fullName: 'Ramón Ibáñez' } }],
  });
  const phone = await createTestPhone({ otherBundles: [colleagueBundle] });
  await createSupervisorApi(phone).reassignVisit(OTHER_VISIT_ID, { collectorId: COLLECTOR.id });
  phone.server.setFault(({ method }) => (method === 'POST' ? 500 : null));
  await recordProcedure(phone);

  await phone.syncEngine.sync();

  expect((await readRoute(phone)).visits).toMatchObject([
    { status: 'visited', notice: null },
    { status: 'pending', notice: 'received', borrower: { fullName: 'Ramón Ibáñez' } },
  ]);
});

it('stores an early closing time', async () => {
  const phone = await createTestPhone();
  phone.server.data.routes = [{ ...phone.bundle.route, closesAt: '2027-01-08T16:00:00.000Z' }];

  await phone.syncEngine.sync();

  expect((await readRoute(phone)).route.closesAt).toBe('2027-01-08T16:00:00.000Z');
});

it('makes no query stale when nothing changed', async () => {
  const { database, syncEngine } = await createTestPhone();
  const onChange = jest.fn();
  database.watchChanges(onChange);

  await syncEngine.sync();

  expect(onChange).not.toHaveBeenCalled();
});

it('leaves the first download to the collector', async () => {
  const { database, bundle, syncEngine } = await createTestPhone({ isDownloaded: false });

  await syncEngine.sync();

  expect(await getRouteView(database, bundle.route)).toBeNull();
});

it.each([
  { timeZone: 'America/Tijuana', now: '2027-01-08T23:30:00-08:00', date: '2027-01-08' },
  { timeZone: 'America/Cancun', now: '2027-01-09T00:30:00-05:00', date: '2027-01-09' },
])('pulls the route of $date at $now in $timeZone', async ({ timeZone, now, date }) => {
  const { server, syncEngine } = await createTestPhone({
    user: buildUser({ timeZone }),
    route: { date },
  });
  jest.setSystemTime(Date.parse(now));

  await syncEngine.sync();

  expect(server.requests.at(-1)).toMatchObject({ path: '/routes/status', query: { date } });
});
