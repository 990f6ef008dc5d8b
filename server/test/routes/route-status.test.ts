import { sql } from 'drizzle-orm';
import { describe, expect, it } from 'vitest';
import { buildClosingTime } from '../../src/routes/closing-time.js';
import { setUpApi } from '../support/api.js';
import { getInstantInDays, ROUTE_DATE } from '../support/factories.js';
import { downloadRoute } from '../support/requests.js';

const api = await setUpApi();

describe('route status', () => {
  it('is assigned until the route is downloaded', async () => {
    const { collector, visit } = await api.createAssignment();

    const response = await collector.client.get(`/routes/status?date=${ROUTE_DATE}`);

    expect(response.body).toMatchObject({
      route: { status: 'assigned', downloadedAt: null },
      visits: [{ id: visit.id, status: 'pending' }],
    });
  });

  it("becomes downloaded with the collector's download", async () => {
    const { collector } = await api.createAssignment();

    const { route } = await downloadRoute(collector);

    expect(route).toMatchObject({ status: 'downloaded', downloadedAt: expect.any(String) });
  });

  it('keeps the time of the first download', async () => {
    const { collector } = await api.createAssignment({ downloadedAt: '2027-01-08T13:00:00.000Z' });

    const { route } = await downloadRoute(collector);

    expect(route.downloadedAt).toBe('2027-01-08T13:00:00.000Z');
  });

  it('stays assigned when the supervisor reads the route', async () => {
    const { supervisor, collector } = await api.createAssignment();

    const response = await supervisor.client.get(
      `/routes?date=${ROUTE_DATE}&collectorId=${collector.id}`,
    );

    expect(response.body.route.status).toBe('assigned');
  });

  it('is closed once closesAt has passed', async () => {
    const { collector } = await api.createAssignment({ closesAt: getInstantInDays(-1) });

    const { route } = await downloadRoute(collector);

    expect(route.status).toBe('closed');
  });
});

describe('retention', () => {
  it.each([
    ['/routes', 6.9, 200],
    ['/routes', 7.1, 404],
    ['/routes/status', 7.1, 404],
  ])(
    "answers a collector's %s, %f days after closing, with %i",
    async (path, dayCount, expectedStatus) => {
      const { collector } = await api.createAssignment({ closesAt: getInstantInDays(-dayCount) });

      const response = await collector.client.get(path).query({ date: ROUTE_DATE });

      expect(response.status).toBe(expectedStatus);
    },
  );

  it('does not limit the supervisor', async () => {
    const { supervisor, collector } = await api.createAssignment({
      closesAt: getInstantInDays(-30),
    });

    const response = await supervisor.client.get(
      `/routes?date=${ROUTE_DATE}&collectorId=${collector.id}`,
    );

    expect(response.status).toBe(200);
  });
});

describe('buildClosingTime', () => {
  it.each([
    ['2027-01-08', 'America/Cancun', '2027-01-09T05:00:00Z'],
    ['2027-01-08', 'America/Tijuana', '2027-01-09T08:00:00Z'],
    ['2027-03-14', 'America/Tijuana', '2027-03-15T07:00:00Z'],
  ])('ends %s in %s at %s', async (date, timeZone, expectedInstant) => {
    const { rows } = await api.db.execute(
      sql`select ${buildClosingTime(date, timeZone)} as instant`,
    );

    expect(new Date(String(rows[0]?.instant))).toEqual(new Date(expectedInstant));
  });
});
