import { COLLECTOR, SECOND_COLLECTOR } from '@/test/accounts';
import { buildOffer, buildPhoto, buildProduct, buildRouteBundle } from '@/test/factories';
import { recordDraft, recordProcedure, VISIT_ID } from '@/test/field-work';
import { createTestPhone, readRoute, TODAY } from '@/test/test-phone';

import { getCreditDetail, listProducts } from './credits';
import { getProcedure } from './procedures';
import { getRouteView } from './route-view';
import { storeRouteBundle } from './routes';

it('reads back every part of a stored credit', async () => {
  const { database, bundle } = await createTestPhone({
    visits: [
      {
        id: VISIT_ID,
        borrower: { fullName: `O'Brien "Ñ" \\ 🏠'); drop table visits; --` },
        credit: { id: '0048213', balanceCents: 99_999_999_999 },
        statementLines: [{ concept: 'Segundo' }, { concept: 'Primero' }, { concept: '007' }],
        guarantees: [{ lat: 19.40123, lng: -99.15987 }],
        procedures: [
          {
            reviewFlags: ['off_site'],
            offer: buildOffer({ signature: [[{ x: 1, y: 2 }]] }),
            photos: [buildPhoto()],
          },
        ],
      },
    ],
  });

  expect(await getCreditDetail(database, VISIT_ID)).toMatchObject({
    credit: bundle.credits[0],
    borrower: bundle.borrowers[0],
    statementLines: bundle.statementLines,
    guarantees: bundle.guarantees,
    procedures: bundle.procedures,
  });
});

it.each([60, 600])('stores %i visits in at most 30 statements', async (visitCount) => {
  const { database, connection } = await createTestPhone({ isDownloaded: false });
  const visit = {
    statementLines: Array(12).fill({}),
    procedures: Array(3).fill({}),
    guarantees: [{}],
  };
  const bundle = buildRouteBundle(COLLECTOR, {
    visits: Array(visitCount).fill(visit),
    products: [buildProduct()],
  });
  const initialCount = connection.statements.length;

  await storeRouteBundle(database, bundle);

  expect(connection.statements.length - initialCount).toBeLessThanOrEqual(30);
});

it('replaces the products', async () => {
  const { database, bundle } = await createTestPhone({ products: [buildProduct()] });
  const products = [buildProduct({ maxDiscountPct: 12.5 })];

  await storeRouteBundle(database, { ...bundle, products });

  expect(await listProducts(database)).toEqual(products);
});

it('removes the statement lines and guarantees that the server no longer has', async () => {
  const { database, bundle } = await createTestPhone({
    visits: [{ id: VISIT_ID, statementLines: [{}], guarantees: [{}] }],
  });

  await storeRouteBundle(database, { ...bundle, statementLines: [], guarantees: [] });

  expect(await getCreditDetail(database, VISIT_ID)).toMatchObject({
    statementLines: [],
    guarantees: [],
  });
});

it('replaces a route that has a new id for the same date', async () => {
  const phone = await createTestPhone();
  const bundle = buildRouteBundle(COLLECTOR);

  await storeRouteBundle(phone.database, bundle);

  expect(await readRoute(phone)).toMatchObject({
    route: { id: bundle.route.id },
    visits: [{ id: bundle.visits[0]?.id }],
  });
});

it('keeps a visit that the server no longer has while it has a draft', async () => {
  const phone = await createTestPhone();
  await recordDraft(phone);

  await storeRouteBundle(phone.database, { ...phone.bundle, visits: [] });

  expect((await readRoute(phone)).visits).toMatchObject([{ id: VISIT_ID }]);
});

it('keeps the local file of a photo that comes back in a download', async () => {
  const phone = await createTestPhone();
  const id = await recordProcedure(phone, { photoCount: 1 });
  await phone.syncEngine.sync();

  await phone.syncEngine.downloadRoute(TODAY);

  expect((await getProcedure(phone.database, id))?.photos).toMatchObject([
    { fileName: expect.any(String) },
  ]);
});

it('keeps the routes of two collectors apart', async () => {
  const phone = await createTestPhone();
  const bundle = buildRouteBundle(SECOND_COLLECTOR, { visits: [{}, {}] });

  await storeRouteBundle(phone.database, bundle);

  expect((await readRoute(phone)).visits).toHaveLength(1);
  expect((await getRouteView(phone.database, bundle.route))?.visits).toHaveLength(2);
});
