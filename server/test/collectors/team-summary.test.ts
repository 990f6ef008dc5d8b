import type { Agent } from 'supertest';
import { describe, expect, it } from 'vitest';
import { teamSummarySchema } from '../../src/collectors/collectors.schemas.js';
import { setUpApi } from '../support/api.js';
import { ROUTE_DATE } from '../support/factories.js';
import { buildOffer, postProcedure } from '../support/requests.js';

const api = await setUpApi();

async function getCollectors(supervisor: { client: Agent }, date = ROUTE_DATE) {
  const response = await supervisor.client.get(`/collectors/summary?date=${date}`).expect(200);

  return teamSummarySchema.parse(response.body).collectors;
}

function buildPromise(time: string, promiseCents: number) {
  return {
    outcome: 'promise',
    createdAt: `${ROUTE_DATE}T${time}:00-06:00`,
    promiseCents,
    promiseDate: '2027-01-15',
  };
}

describe('GET /collectors/summary', () => {
  it("lists only the supervisor's team, in Spanish alphabetical order", async () => {
    await api.createAssignment();
    const supervisor = await api.createSignedInUser({ role: 'supervisor' });
    await api.createUser({ supervisorId: supervisor.id, fullName: 'Zoe Lara' });
    await api.createUser({ supervisorId: supervisor.id, fullName: 'Ángel Mora' });

    const collectors = await getCollectors(supervisor);

    expect(collectors.map((collector) => collector.fullName)).toEqual(['Ángel Mora', 'Zoe Lara']);
  });

  it('gives zeros and nulls for a date with no route', async () => {
    const { supervisor, collector, visit } = await api.createAssignment({ date: '2027-01-08' });
    await postProcedure(collector, visit, buildPromise('10:00', 50_000)).expect(201);

    const collectors = await getCollectors(supervisor, '2027-01-07');

    expect(collectors).toEqual([
      {
        id: collector.id,
        fullName: collector.fullName,
        active: true,
        routeStatus: null,
        downloadedAt: null,
        assignedCount: 0,
        visitedCount: 0,
        notLocatedCount: 0,
        pendingCount: 0,
        promisedCents: 0,
        agreementCount: 0,
        flaggedCount: 0,
        lastProcedureAt: null,
      },
    ]);
  });

  it('reports when the route was downloaded', async () => {
    const downloadedAt = '2027-01-08T13:05:00.000Z';
    const { supervisor } = await api.createAssignment({ downloadedAt });

    expect(await getCollectors(supervisor)).toMatchObject([
      { routeStatus: 'downloaded', downloadedAt },
    ]);
  });

  it('counts not_located as visited, and reassigned not at all', async () => {
    const { supervisor, route } = await api.createAssignment();
    await api.createVisit(route, { status: 'visited' });
    await api.createVisit(route, { status: 'not_located' });
    await api.createVisit(route, { status: 'reassigned' });

    expect(await getCollectors(supervisor)).toMatchObject([
      { assignedCount: 3, visitedCount: 2, notLocatedCount: 1, pendingCount: 1 },
    ]);
  });

  it('sums only the latest promise of each visit', async () => {
    const { supervisor, collector, route, visit } = await api.createAssignment();
    await postProcedure(collector, visit, buildPromise('12:00', 30_000));
    await postProcedure(collector, visit, buildPromise('10:00', 500_000));
    await postProcedure(collector, await api.createVisit(route), buildPromise('11:00', 4_000));

    expect(await getCollectors(supervisor)).toMatchObject([{ promisedCents: 34_000 }]);
  });

  it('counts each visit with an accepted offer once', async () => {
    const { supervisor, collector, route, visit } = await api.createAssignment();
    const otherVisit = await api.createVisit(route);
    await postProcedure(collector, visit, { offer: buildOffer({ response: 'accepted' }) });
    await postProcedure(collector, visit, { offer: buildOffer({ response: 'accepted' }) });
    await postProcedure(collector, otherVisit, { offer: buildOffer({ response: 'considering' }) });

    expect(await getCollectors(supervisor)).toMatchObject([{ agreementCount: 1 }]);
  });

  it('counts unreviewed flagged procedures of any date', async () => {
    const { supervisor, collector, visit } = await api.createAssignment({ date: '2026-12-01' });
    await api.createProcedure(collector, visit, { reviewFlags: ['off_site', 'mock_location'] });
    await api.createProcedure(collector, visit, { reviewFlags: [] });
    const reviewed = await api.createProcedure(collector, visit, { reviewFlags: ['no_gps'] });
    await supervisor.client.post(`/procedures/${reviewed.id}/review`);

    expect(await getCollectors(supervisor, '2027-01-08')).toMatchObject([{ flaggedCount: 1 }]);
  });

  it('reports the time of the latest procedure', async () => {
    const { supervisor, collector, route, visit } = await api.createAssignment();
    const otherVisit = await api.createVisit(route);
    await api.createProcedure(collector, visit, { createdAt: '2027-01-08T19:00:00Z' });
    await api.createProcedure(collector, otherVisit, { createdAt: '2027-01-08T17:00:00Z' });

    expect(await getCollectors(supervisor)).toMatchObject([
      { lastProcedureAt: '2027-01-08T19:00:00.000Z' },
    ]);
  });
});
