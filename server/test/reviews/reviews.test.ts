import { eq } from 'drizzle-orm';
import type { Agent } from 'supertest';
import { describe, expect, it } from 'vitest';
import { users } from '../../src/database/schema/index.js';
import {
  type FlaggedProcedurePage,
  flaggedProcedurePageSchema,
} from '../../src/reviews/reviews.schemas.js';
import { setUpApi } from '../support/api.js';
import { buildError } from '../support/requests.js';

const api = await setUpApi();

async function createTeam() {
  const assignment = await api.createAssignment();

  function createFlagged(createdAt = '2027-01-08T16:00:00Z') {
    return api.createProcedure(assignment.collector, assignment.visit, {
      createdAt,
      reviewFlags: ['no_gps'],
    });
  }

  return { ...assignment, createFlagged };
}

async function getPage(supervisor: { client: Agent }, query = {}) {
  const response = await supervisor.client.get('/procedures/flagged').query(query).expect(200);

  return flaggedProcedurePageSchema.parse(response.body);
}

function getIds(page: FlaggedProcedurePage) {
  return page.items.map((item) => item.procedure.id);
}

function postReview(supervisor: { client: Agent }, procedure: { id: string }) {
  return supervisor.client.post(`/procedures/${procedure.id}/review`).expect(200);
}

describe('GET /procedures/flagged', () => {
  it('returns each procedure with its borrower, visit and route date', async () => {
    const { supervisor, route, credit, visit, createFlagged } = await createTeam();
    const procedure = await createFlagged();

    const { items } = await getPage(supervisor);

    expect(items).toMatchObject([
      {
        procedure: { id: procedure.id, reviewFlags: ['no_gps'] },
        borrower: { id: credit.borrowerId },
        visit: { id: visit.id },
        routeDate: route.date,
      },
    ]);
  });

  it('leaves out a procedure with no flags', async () => {
    const { supervisor, collector, visit } = await createTeam();
    await api.createProcedure(collector, visit, { reviewFlags: [] });

    expect(await getPage(supervisor)).toEqual({ items: [], nextCursor: null, totalCount: 0 });
  });

  it("leaves out another team's procedures", async () => {
    const { supervisor } = await createTeam();
    const otherTeam = await createTeam();
    await otherTeam.createFlagged();

    expect(await getPage(supervisor)).toEqual({ items: [], nextCursor: null, totalCount: 0 });
  });

  it('separates pending from reviewed procedures', async () => {
    const { supervisor, createFlagged } = await createTeam();
    const pending = await createFlagged();
    const reviewed = await createFlagged();

    await postReview(supervisor, reviewed);

    expect(getIds(await getPage(supervisor))).toEqual([pending.id]);
    expect(getIds(await getPage(supervisor, { status: 'reviewed' }))).toEqual([reviewed.id]);
  });

  it('lists the newest first', async () => {
    const { supervisor, createFlagged } = await createTeam();
    await createFlagged('2027-01-08T15:00:00Z');
    const newest = await createFlagged('2027-01-08T17:00:00Z');
    const middle = await createFlagged('2027-01-08T16:00:00Z');

    expect(getIds(await getPage(supervisor, { limit: 2 }))).toEqual([newest.id, middle.id]);
  });

  it('pages through procedures of the same instant without a gap or a repeat', async () => {
    const { supervisor, createFlagged } = await createTeam();
    const procedures = [await createFlagged(), await createFlagged(), await createFlagged()];

    const firstPage = await getPage(supervisor, { limit: 2 });
    const secondPage = await getPage(supervisor, { limit: 2, cursor: firstPage.nextCursor });

    const listedIds = [...getIds(firstPage), ...getIds(secondPage)];
    expect(listedIds.toSorted()).toEqual(procedures.map(({ id }) => id).toSorted());
  });

  it('gives a full last page the total count and no cursor', async () => {
    const { supervisor, createFlagged } = await createTeam();
    await createFlagged();
    await createFlagged();
    const { nextCursor } = await getPage(supervisor, { limit: 1 });

    const lastPage = await getPage(supervisor, { limit: 1, cursor: nextCursor });

    expect(lastPage).toMatchObject({ totalCount: 2, nextCursor: null });
  });

  it('skips nothing when a procedure of the previous page is reviewed', async () => {
    const { supervisor, createFlagged } = await createTeam();
    const newer = await createFlagged('2027-01-08T17:00:00Z');
    const older = await createFlagged('2027-01-08T16:00:00Z');
    const { nextCursor } = await getPage(supervisor, { limit: 1 });

    await postReview(supervisor, newer);

    expect(getIds(await getPage(supervisor, { cursor: nextCursor }))).toEqual([older.id]);
  });

  it.each(['cursor=invalid', 'cursor=a_b', 'limit=0', 'limit=101', 'status=all'])(
    'rejects %s',
    async (query) => {
      const { supervisor } = await createTeam();

      const response = await supervisor.client.get(`/procedures/flagged?${query}`);

      expect(response).toMatchObject(buildError(400, 'validation_failed'));
    },
  );
});

describe('POST /procedures/{id}/review', () => {
  it('records who reviewed the procedure and when', async () => {
    const { supervisor, createFlagged } = await createTeam();

    const response = await postReview(supervisor, await createFlagged());

    expect(response.body).toMatchObject({
      reviewedByName: supervisor.fullName,
      reviewedAt: expect.any(String),
    });
  });

  it("keeps the first review when the collector's next supervisor repeats it", async () => {
    const { supervisor, collector, createFlagged } = await createTeam();
    const procedure = await createFlagged();
    const firstReview = await postReview(supervisor, procedure);
    const successor = await api.createSignedInUser({ role: 'supervisor', fullName: 'Iván Ruiz' });
    await api.db
      .update(users)
      .set({ supervisorId: successor.id })
      .where(eq(users.id, collector.id));

    const secondReview = await postReview(successor, procedure);

    expect(secondReview.body).toEqual(firstReview.body);
  });
});
