import { randomUUID } from 'node:crypto';
import { describe, expect, it } from 'vitest';
import { setUpApi } from '../support/api.js';
import { getInstantInDays } from '../support/factories.js';
import {
  buildError,
  downloadRoute,
  getSortedStatuses,
  postProcedure,
  sendConcurrently,
} from '../support/requests.js';

const NOTES = 'La casa está deshabitada';

const api = await setUpApi();

describe('POST /procedures', () => {
  it('returns the stored procedure', async () => {
    const { collector, visit } = await api.createAssignment();
    const fields = {
      id: randomUUID(),
      outcome: 'promise',
      contactPerson: 'Su hija',
      notes: 'Paga el viernes',
      promiseCents: 150_000,
      promiseDate: '2027-01-15',
      lat: 19.4,
      lng: -99.15,
      accuracyM: 12.5,
    };

    const response = await postProcedure(collector, visit, {
      ...fields,
      createdAt: '2027-01-08T19:30:00-06:00',
    }).expect(201);

    expect(response.body).toEqual({
      ...fields,
      visitId: visit.id,
      creditId: visit.creditId,
      collectorId: collector.id,
      collectorName: collector.fullName,
      createdAt: '2027-01-09T01:30:00.000Z',
      localDate: '2027-01-08',
      serverAt: expect.any(String),
      distanceM: 0,
      reviewFlags: [],
      reviewedAt: null,
      reviewedByName: null,
      offer: null,
      photos: [],
    });
  });

  it("adds the same record to the credit's history", async () => {
    const { collector, visit } = await api.createAssignment();

    const response = await postProcedure(collector, visit, {
      createdAt: '2027-01-08T23:30:00-08:00',
    });

    const { procedures } = await downloadRoute(collector);
    expect(procedures).toEqual([response.body]);
  });

  it('takes the collector from the token and not from the body', async () => {
    const { supervisor, collector, visit } = await api.createAssignment();

    const response = await postProcedure(collector, visit, { collectorId: supervisor.id });

    expect(response.body.collectorId).toBe(collector.id);
  });

  it("ignores the phone's own fields", async () => {
    const { collector, visit } = await api.createAssignment();

    const response = await postProcedure(collector, visit, { syncState: 'local', serverAt: null });

    expect(response.status).toBe(201);
  });

  it('accepts a procedure for a route that closed 30 days ago', async () => {
    const { collector, visit } = await api.createAssignment({ closesAt: getInstantInDays(-30) });

    const response = await postProcedure(collector, visit);

    expect(response.status).toBe(201);
  });
});

describe('visit status', () => {
  it.each([
    ['contact', 'visited'],
    ['absent', 'visited'],
    ['refused', 'visited'],
    ['paid_claimed', 'visited'],
    ['wrong_address', 'not_located'],
  ])('after %s is %s', async (outcome, expectedStatus) => {
    const { collector, visit } = await api.createAssignment();

    await postProcedure(collector, visit, { outcome, notes: NOTES });

    const { visits } = await downloadRoute(collector);
    expect(visits).toMatchObject([{ status: expectedStatus }]);
  });

  const older = { createdAt: '2027-01-08T10:00:00-06:00', outcome: 'absent' };
  const newer = { createdAt: '2027-01-08T11:00:00-06:00', outcome: 'wrong_address', notes: NOTES };

  it.each([
    ['last', older, newer],
    ['first', newer, older],
  ])('follows the newest procedure when it arrives %s', async (_position, first, second) => {
    const { collector, visit } = await api.createAssignment();

    await postProcedure(collector, visit, first).expect(201);
    await postProcedure(collector, visit, second).expect(201);

    const { visits } = await downloadRoute(collector);
    expect(visits).toMatchObject([{ status: 'not_located' }]);
  });
});

describe('a repeated procedure id', () => {
  it('returns the first record after a lost response', async () => {
    const { collector, visit } = await api.createAssignment();
    const first = await postProcedure(collector, visit);

    const second = await postProcedure(collector, visit, { id: first.body.id });

    expect(second).toMatchObject({ status: 201, body: first.body });
  });

  it('changes neither the procedure nor the visit', async () => {
    const { collector, visit } = await api.createAssignment();
    const id = randomUUID();
    await postProcedure(collector, visit, { id, outcome: 'absent' });

    await postProcedure(collector, visit, { id, outcome: 'wrong_address', notes: NOTES }).expect(
      201,
    );

    expect(await downloadRoute(collector)).toMatchObject({
      procedures: [{ outcome: 'absent' }],
      visits: [{ status: 'visited' }],
    });
  });

  it('is acknowledged each time and stored once when sent concurrently', async () => {
    const { collector, visit } = await api.createAssignment();
    const id = randomUUID();

    const responses = await sendConcurrently(4, () => postProcedure(collector, visit, { id }));

    expect(getSortedStatuses(responses)).toEqual([201, 201, 201, 201]);
    expect(await downloadRoute(collector)).toMatchObject({ procedures: [{ id }] });
  });

  it("is a conflict when it is another collector's", async () => {
    const owner = await api.createAssignment();
    const procedure = await api.createProcedure(owner.collector, owner.visit);
    const { collector, visit } = await api.createAssignment();

    const response = await postProcedure(collector, visit, { id: procedure.id });

    expect(response).toMatchObject(buildError(409, 'id_conflict'));
  });
});
