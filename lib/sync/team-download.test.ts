import { purgeExpiredData } from '@/lib/db/purge';
import { getReviewList } from '@/lib/db/reviews';
import { getCollectorRoute } from '@/lib/db/team';
import { COLLECTOR, SUPERVISOR } from '@/test/accounts';
import { buildRouteBundle } from '@/test/factories';
import { buildFlaggedVisit, NOW } from '@/test/team-factories';
import { createTestApp, getSession } from '@/test/test-app';

import { downloadCollectorRoute, downloadReviewList, downloadReviewPage } from './team-download';

async function openSession({ date = '2027-01-08', flaggedCount = 1 }) {
  const visits = Array.from({ length: flaggedCount }, () => buildFlaggedVisit('Saúl Quintero'));
  const bundles = [buildRouteBundle(COLLECTOR, { route: { date }, visits })];

  return getSession(await createTestApp({ user: SUPERVISOR, bundles }));
}

beforeEach(() => jest.useFakeTimers({ now: NOW, advanceTimers: true }));

it('downloads again as many review pages as were loaded', async () => {
  const session = await openSession({ flaggedCount: 45 });
  await downloadReviewList(session, 'pending');
  await downloadReviewPage(session, 'pending', '20');

  await downloadReviewList(session, 'pending');

  expect((await getReviewList(session.database, 'pending'))?.items).toHaveLength(40);
});

it.each([
  ['2026-12-31', 0],
  ['2027-01-01', 1],
])(
  'on 2027-01-08, retention leaves a route of %s with %i review items',
  async (date, expectedCount) => {
    const session = await openSession({ date });
    await downloadReviewList(session, 'pending');

    await purgeExpiredData(session.database, session.photoFiles);

    expect((await getReviewList(session.database, 'pending'))?.items).toHaveLength(expectedCount);
  },
);

it('treats a route that retention deleted as never loaded', async () => {
  const routeKey = { collectorId: COLLECTOR.id, date: '2026-12-31' };
  const session = await openSession(routeKey);
  await downloadCollectorRoute(session, routeKey);

  await purgeExpiredData(session.database, session.photoFiles);

  expect(await getCollectorRoute(session.database, routeKey)).toBeNull();
});
