import { randomUUID } from 'node:crypto';
import { eq } from 'drizzle-orm';
import { describe, expect, it } from 'vitest';
import { capturedLocations } from '../../src/database/schema/index.js';
import { setUpApi } from '../support/api.js';
import { getInstantInDays } from '../support/factories.js';
import {
  buildError,
  downloadRoute,
  getSortedStatuses,
  postLocation,
  sendConcurrently,
} from '../support/requests.js';

const api = await setUpApi();

describe('POST /locations', () => {
  it("stores the borrower's captured location beside the registered one", async () => {
    const { collector, visit } = await api.createAssignment();

    await postLocation(collector, visit, {
      lat: 19.5,
      lng: -99.2,
      accuracyM: 65,
      capturedAt: '2025-03-10T10:00:00-06:00',
    });

    const { borrowers } = await downloadRoute(collector);
    expect(borrowers).toMatchObject([
      {
        registeredLat: 19.4,
        registeredLng: -99.15,
        capturedLat: 19.5,
        capturedLng: -99.2,
        capturedAccuracyM: 65,
        capturedAt: '2025-03-10T16:00:00.000Z',
      },
    ]);
  });

  it("stores a guarantee's captured location and leaves the borrower's alone", async () => {
    const { collector, credit, visit } = await api.createAssignment();
    const guarantee = await api.createGuarantee(credit, { lat: 19.3, lng: -99.1 });

    await postLocation(collector, visit, { guaranteeId: guarantee.id, lat: 19.5, lng: -99.2 });

    expect(await downloadRoute(collector)).toMatchObject({
      guarantees: [{ lat: 19.3, lng: -99.1, capturedLat: 19.5, capturedLng: -99.2 }],
      borrowers: [{ capturedLat: null }],
    });
  });

  it('rejects a guarantee of another credit', async () => {
    const { collector, visit } = await api.createAssignment();
    const guarantee = await api.createGuarantee(await api.createCredit());

    const response = await postLocation(collector, visit, { guaranteeId: guarantee.id });

    expect(response).toMatchObject(buildError(404, 'guarantee_not_found'));
  });

  const older = { lat: 19.1, capturedAt: '2025-03-10T10:00:00Z' };
  const newer = { lat: 19.2, capturedAt: '2025-03-10T11:00:00Z' };

  it.each([
    ['last', older, newer],
    ['first', newer, older],
  ])('keeps the newest capture when it arrives %s', async (_position, first, second) => {
    const { collector, visit } = await api.createAssignment();

    await postLocation(collector, visit, first).expect(201);
    await postLocation(collector, visit, second).expect(201);

    expect(await downloadRoute(collector)).toMatchObject({ borrowers: [{ capturedLat: 19.2 }] });
  });

  it('lets a later capture replace one from a clock set to 2099', async () => {
    const { collector, visit } = await api.createAssignment();
    await postLocation(collector, visit, { lat: 19.1, capturedAt: '2099-01-01T00:00:00Z' }).expect(
      201,
    );

    await postLocation(collector, visit, { lat: 19.2, capturedAt: getInstantInDays(1) });

    expect(await downloadRoute(collector)).toMatchObject({ borrowers: [{ capturedLat: 19.2 }] });
  });
});

describe('a repeated location id', () => {
  it('is acknowledged after a lost response and changes nothing', async () => {
    const { collector, visit } = await api.createAssignment();
    const id = randomUUID();
    await postLocation(collector, visit, { id, lat: 19.1 });

    await postLocation(collector, visit, { id, lat: 19.2 }).expect(201, { id });

    expect(await downloadRoute(collector)).toMatchObject({ borrowers: [{ capturedLat: 19.1 }] });
  });

  it('is acknowledged each time and stored once when sent concurrently', async () => {
    const { collector, visit } = await api.createAssignment();
    const id = randomUUID();

    const responses = await sendConcurrently(4, () => postLocation(collector, visit, { id }));

    expect(getSortedStatuses(responses)).toEqual([201, 201, 201, 201]);
    expect(await api.db.$count(capturedLocations, eq(capturedLocations.visitId, visit.id))).toBe(1);
  });

  it("is a conflict when it is another collector's", async () => {
    const id = randomUUID();
    const owner = await api.createAssignment();
    await postLocation(owner.collector, owner.visit, { id });
    const { collector, visit } = await api.createAssignment();

    const response = await postLocation(collector, visit, { id });

    expect(response).toMatchObject(buildError(409, 'id_conflict'));
  });
});
