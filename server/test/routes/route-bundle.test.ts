import { describe, expect, it, vi } from 'vitest';
import { routeBundleSchema } from '../../src/routes/routes.schemas.js';
import { setUpApi } from '../support/api.js';
import { ROUTE_DATE } from '../support/factories.js';
import {
  buildError,
  buildOffer,
  downloadRoute,
  postPhoto,
  postProcedure,
} from '../support/requests.js';

const api = await setUpApi();

async function countQueries(sendRequest: () => Promise<unknown>) {
  using query = vi.spyOn(api.serverPool, 'query');
  await sendRequest();

  return query.mock.calls.length;
}

describe('GET /routes', () => {
  it('returns exactly the fields of the RouteBundle schema', async () => {
    const { collector, credit, visit } = await api.createAssignment();
    await api.createStatementLine(credit);
    await api.createGuarantee(credit);
    await api.createProduct();
    const procedure = await postProcedure(collector, visit, { offer: buildOffer() }).expect(201);
    await postPhoto(collector, procedure.body).expect(201);

    const response = await collector.client.get(`/routes?date=${ROUTE_DATE}`);

    expect(response.body).toEqual(routeBundleSchema.parse(response.body));
  });

  it('returns the visits in route order', async () => {
    const { collector, route } = await api.createAssignment();
    await api.createVisit(route, { order: 10 });
    await api.createVisit(route, { order: 2 });

    const { visits } = await downloadRoute(collector);

    expect(visits.map((visit) => visit.order)).toEqual([1, 2, 10]);
  });

  it('returns nothing of credits on other routes', async () => {
    const { collector, credit } = await api.createAssignment();
    const other = await api.createAssignment();
    await api.createStatementLine(other.credit);
    await api.createGuarantee(other.credit);
    await api.createProcedure(other.collector, other.visit);

    const bundle = await downloadRoute(collector);

    expect(bundle).toMatchObject({
      credits: [credit],
      borrowers: [{ id: credit.borrowerId }],
      statementLines: [],
      guarantees: [],
      procedures: [],
    });
  });

  it('returns the largest amount as an exact number', async () => {
    const { collector, route } = await api.createAssignment();
    const credit = await api.createCredit({ balanceCents: 99_999_999_999 });
    await api.createVisit(route, { creditId: credit.id });

    const { credits } = await downloadRoute(collector);

    expect(credits.map(({ balanceCents }) => balanceCents)).toContain(99_999_999_999);
  });

  it('orders statement lines by date, then by position in the file', async () => {
    const { collector, credit } = await api.createAssignment();
    await api.createStatementLine(credit, { date: '2026-12-06', lineNumber: 2, concept: 'third' });
    await api.createStatementLine(credit, { date: '2026-12-06', lineNumber: 1, concept: 'second' });
    await api.createStatementLine(credit, { date: '2026-11-06', lineNumber: 3, concept: 'first' });

    const { statementLines } = await downloadRoute(collector);

    expect(statementLines.map((line) => line.concept)).toEqual(['first', 'second', 'third']);
  });

  it("returns the credit's history by every collector, newest first", async () => {
    const { collector, credit, visit } = await api.createAssignment();
    const formerCollector = await api.createUser({ fullName: 'Beto Salinas' });
    const formerRoute = await api.createRoute(formerCollector, { date: '2026-11-02' });
    const formerVisit = await api.createVisit(formerRoute, { creditId: credit.id });
    await api.createProcedure(formerCollector, formerVisit, { createdAt: '2026-11-02T18:00:00Z' });
    await api.createProcedure(collector, visit, { createdAt: '2027-01-08T18:00:00Z' });

    const { procedures } = await downloadRoute(collector);

    expect(procedures).toMatchObject([
      { localDate: '2027-01-08', collectorName: collector.fullName },
      { localDate: '2026-11-02', collectorName: 'Beto Salinas' },
    ]);
  });

  it('returns only active products', async () => {
    const { collector } = await api.createAssignment();
    const activeProduct = await api.createProduct({ active: true, maxDiscountPct: 12.5 });
    const inactiveProduct = await api.createProduct({ active: false });

    const { products } = await downloadRoute(collector);

    expect(products).toContainEqual(activeProduct);
    expect(products).not.toContainEqual(inactiveProduct);
  });

  it('returns a route that has no visits', async () => {
    const collector = await api.createSignedInUser();
    await api.createRoute(collector);

    const bundle = await downloadRoute(collector);

    expect(bundle).toMatchObject({ visits: [], credits: [] });
  });

  it('runs as many queries for 20 visits as for one', async () => {
    const { collector, route } = await api.createAssignment();
    const queryCountForOne = await countQueries(() => downloadRoute(collector));
    await Promise.all(Array.from({ length: 19 }, () => api.createVisit(route)));

    const queryCountForTwenty = await countQueries(() => downloadRoute(collector));

    expect([queryCountForOne, queryCountForTwenty]).toEqual([11, 11]);
  });

  it('reports a date with no route', async () => {
    const { collector } = await api.createAssignment({ date: '2027-01-08' });

    const response = await collector.client.get('/routes?date=2027-01-09');

    expect(response).toMatchObject(buildError(404, 'route_not_found'));
  });

  it.each(['', '08/01/2027', '2027-02-30', '0000-01-01'])('rejects the date %j', async (date) => {
    const collector = await api.createSignedInUser();

    const response = await collector.client.get('/routes').query({ date });

    expect(response).toMatchObject(buildError(400, 'validation_failed'));
  });

  it('requires collectorId from a supervisor', async () => {
    const { supervisor } = await api.createAssignment();

    const response = await supervisor.client.get(`/routes?date=${ROUTE_DATE}`);

    expect(response).toMatchObject(buildError(400, 'validation_failed'));
  });
});
