import { eq } from 'drizzle-orm';
import { describe, expect, it } from 'vitest';
import { reassignments } from '../../src/database/schema/index.js';
import { setUpApi } from '../support/api.js';
import { getInstantInDays } from '../support/factories.js';
import { buildError, downloadRoute, postProcedure, postReassignment } from '../support/requests.js';

const api = await setUpApi();

describe('POST /visits/{id}/reassign', () => {
  it("marks the original collector's visit as reassigned", async () => {
    const { supervisor, collector, visit } = await api.createAssignment();
    const colleague = await api.createColleague(supervisor);

    const response = await postReassignment(supervisor, visit, colleague).expect(200);

    const { visits } = await downloadRoute(collector);
    expect(visits).toEqual([
      { ...response.body.previousVisit, id: visit.id, status: 'reassigned' },
    ]);
  });

  it("appends a pending visit to the colleague's route", async () => {
    const { supervisor, visit } = await api.createAssignment();
    const colleague = await api.createColleague(supervisor);
    await api.createVisit(colleague.route, { order: 7 });

    const response = await postReassignment(supervisor, visit, colleague);

    expect(response.body.newVisit).toMatchObject({
      routeId: colleague.route.id,
      creditId: visit.creditId,
      order: 8,
      status: 'pending',
    });
  });

  it("creates a missing route, which closes at midnight in the colleague's time zone", async () => {
    const { supervisor, credit, visit } = await api.createAssignment({ date: '2099-01-08' });
    const colleague = await api.createSignedInUser({
      supervisorId: supervisor.id,
      timeZone: 'America/Tijuana',
    });

    await postReassignment(supervisor, visit, colleague);

    const response = await colleague.client.get('/routes?date=2099-01-08');
    expect(response.body).toMatchObject({
      route: { closesAt: '2099-01-09T08:00:00.000Z' },
      credits: [credit],
    });
  });

  it('records who moved the visit and when', async () => {
    const { supervisor, visit } = await api.createAssignment();

    const response = await postReassignment(
      supervisor,
      visit,
      await api.createColleague(supervisor),
    );

    const rows = await api.db
      .select()
      .from(reassignments)
      .where(eq(reassignments.previousVisitId, visit.id));
    expect(rows).toMatchObject([
      {
        newVisitId: response.body.newVisit.id,
        supervisorId: supervisor.id,
        createdAt: expect.any(String),
      },
    ]);
  });

  it('gives the first collector a second visit of the same credit when it is moved back', async () => {
    const { supervisor, collector, credit, visit } = await api.createAssignment();
    const first = await postReassignment(supervisor, visit, await api.createColleague(supervisor));

    await postReassignment(supervisor, first.body.newVisit, collector);

    expect(await downloadRoute(collector)).toMatchObject({
      visits: [{ id: visit.id, status: 'reassigned' }, { status: 'pending' }],
      credits: [credit],
      borrowers: [{ id: credit.borrowerId }],
    });
  });
});

describe('a procedure that was saved offline before the reassignment', () => {
  it('leaves the visit reassigned', async () => {
    const { supervisor, collector, visit } = await api.createAssignment();
    await postReassignment(supervisor, visit, await api.createColleague(supervisor));

    await postProcedure(collector, visit).expect(201);

    expect(await downloadRoute(collector)).toMatchObject({ visits: [{ status: 'reassigned' }] });
  });

  it("appears in the new collector's history", async () => {
    const { supervisor, collector, visit } = await api.createAssignment();
    const colleague = await api.createColleague(supervisor);
    await postReassignment(supervisor, visit, colleague);

    const response = await postProcedure(collector, visit);

    expect(await downloadRoute(colleague)).toMatchObject({ procedures: [response.body] });
  });
});

describe('a reassignment is refused', () => {
  it.each([
    ['visited', 'visit_already_visited'],
    ['not_located', 'visit_already_visited'],
    ['reassigned', 'visit_already_reassigned'],
  ] as const)('for a %s visit', async (status, expectedCode) => {
    const { supervisor, route } = await api.createAssignment();
    const visit = await api.createVisit(route, { status });

    const response = await postReassignment(
      supervisor,
      visit,
      await api.createColleague(supervisor),
    );

    expect(response).toMatchObject(buildError(409, expectedCode));
  });

  it('from a closed route', async () => {
    const { supervisor, visit } = await api.createAssignment({ closesAt: getInstantInDays(-1) });

    const response = await postReassignment(
      supervisor,
      visit,
      await api.createColleague(supervisor),
    );

    expect(response).toMatchObject(buildError(409, 'route_closed'));
  });

  it('to a closed route', async () => {
    const { supervisor, visit } = await api.createAssignment();
    const colleague = await api.createUser({ supervisorId: supervisor.id });
    await api.createRoute(colleague, { closesAt: getInstantInDays(-1) });

    const response = await postReassignment(supervisor, visit, colleague);

    expect(response).toMatchObject(buildError(409, 'route_closed'));
  });

  it('to the same collector', async () => {
    const { supervisor, collector, visit } = await api.createAssignment();

    const response = await postReassignment(supervisor, visit, collector);

    expect(response).toMatchObject(buildError(409, 'same_collector'));
  });

  it('to a disabled collector', async () => {
    const { supervisor, visit } = await api.createAssignment();
    const colleague = await api.createUser({ supervisorId: supervisor.id, active: false });

    const response = await postReassignment(supervisor, visit, colleague);

    expect(response).toMatchObject(buildError(409, 'collector_inactive'));
  });

  it("to another team's collector", async () => {
    const { supervisor, visit } = await api.createAssignment();
    const otherTeam = await api.createAssignment();

    const response = await postReassignment(supervisor, visit, otherTeam.collector);

    expect(response).toMatchObject(buildError(404, 'collector_not_found'));
  });

  it("for another team's visit", async () => {
    const { supervisor, collector } = await api.createAssignment();
    const otherTeam = await api.createAssignment();

    const response = await postReassignment(supervisor, otherTeam.visit, collector);

    expect(response).toMatchObject(buildError(404, 'visit_not_found'));
  });
});
