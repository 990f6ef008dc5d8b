import { and, eq } from 'drizzle-orm';
import { describe, expect, it } from 'vitest';
import { visits } from '../../src/database/schema/index.js';
import { setUpApi } from '../support/api.js';
import { lockRow, waitForBlockedQueries } from '../support/locks.js';
import {
  buildError,
  downloadRoute,
  getSortedStatuses,
  postProcedure,
  postReassignment,
} from '../support/requests.js';

const api = await setUpApi();

/** Holds both requests at the visit's lock, `first` ahead of `second`, and then releases them. */
async function raceRequests<Response>(
  visit: { id: string },
  first: PromiseLike<Response>,
  second: PromiseLike<Response>,
) {
  const lock = await lockRow(api.db, 'visits', visit.id);

  // A supertest request is sent only when something calls its `then`.
  const firstResponse = Promise.resolve(first);
  await waitForBlockedQueries(api.db, 1);
  const secondResponse = Promise.resolve(second);
  await waitForBlockedQueries(api.db, 2);

  await lock.release();
  return Promise.all([firstResponse, secondResponse]);
}

describe('concurrent reassignments', () => {
  it('of one visit leave exactly one live visit', async () => {
    const { supervisor, credit, visit } = await api.createAssignment();

    const responses = await raceRequests(
      visit,
      postReassignment(supervisor, visit, await api.createColleague(supervisor)),
      postReassignment(supervisor, visit, await api.createColleague(supervisor)),
    );

    const isLive = and(eq(visits.creditId, credit.id), eq(visits.status, 'pending'));
    expect(responses).toMatchObject([{ status: 200 }, buildError(409, 'visit_already_reassigned')]);
    expect(await api.db.$count(visits, isLive)).toBe(1);
  });

  it('in opposite directions do not deadlock', async () => {
    const { supervisor, collector, visit } = await api.createAssignment();
    const colleague = await api.createColleague(supervisor);
    const colleagueVisit = await api.createVisit(colleague.route);

    const responses = await raceRequests(
      visit,
      postReassignment(supervisor, visit, colleague),
      postReassignment(supervisor, colleagueVisit, collector),
    );

    expect(getSortedStatuses(responses)).toEqual([200, 200]);
  });

  it('to one collector get consecutive positions', async () => {
    const { supervisor, route, visit } = await api.createAssignment();
    const secondVisit = await api.createVisit(route);
    const colleague = await api.createColleague(supervisor);

    const responses = await raceRequests(
      visit,
      postReassignment(supervisor, visit, colleague),
      postReassignment(supervisor, secondVisit, colleague),
    );

    expect(responses.map((response) => response.body.newVisit.order)).toEqual([1, 2]);
  });
});

describe('a reassignment concurrent with a procedure', () => {
  it('is refused when the procedure is first', async () => {
    const { supervisor, collector, visit } = await api.createAssignment();
    const colleague = await api.createColleague(supervisor);

    const responses = await raceRequests(
      visit,
      postProcedure(collector, visit),
      postReassignment(supervisor, visit, colleague),
    );

    expect(responses).toMatchObject([{ status: 201 }, buildError(409, 'visit_already_visited')]);
  });

  it('keeps both the reassignment and the procedure when it is first', async () => {
    const { supervisor, collector, visit } = await api.createAssignment();
    const colleague = await api.createColleague(supervisor);

    await raceRequests(
      visit,
      postReassignment(supervisor, visit, colleague),
      postProcedure(collector, visit),
    );

    expect(await downloadRoute(collector)).toMatchObject({
      visits: [{ status: 'reassigned' }],
      procedures: [{ visitId: visit.id }],
    });
  });
});
