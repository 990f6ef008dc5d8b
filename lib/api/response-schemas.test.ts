import { COLLECTOR } from '@/test/accounts';
import { buildProcedure, buildRouteBundle } from '@/test/factories';
import { createStubbedClient } from '@/test/stubbed-client';

describe('a review flag from a newer server', () => {
  const procedure = { ...buildProcedure(), reviewFlags: ['off_site', 'unknown_flag'] };
  const bundle = buildRouteBundle(COLLECTOR);

  it('is left out of an uploaded procedure', async () => {
    const response = await createStubbedClient(procedure).createProcedure(procedure);

    expect(response.reviewFlags).toEqual(['off_site']);
  });

  it('is left out of a route', async () => {
    const api = createStubbedClient({ ...bundle, procedures: [procedure] });

    const { procedures } = await api.getRoute({ date: bundle.route.date });

    expect(procedures).toMatchObject([{ reviewFlags: ['off_site'] }]);
  });

  it('is left out of the review list', async () => {
    const { visits, borrowers, route } = bundle;
    const item = { procedure, visit: visits[0], borrower: borrowers[0], routeDate: route.date };
    const api = createStubbedClient({ items: [item], nextCursor: null, totalCount: 1 });

    const { items } = await api.listFlaggedProcedures({ status: 'pending' });

    expect(items).toMatchObject([{ procedure: { reviewFlags: ['off_site'] } }]);
  });
});
