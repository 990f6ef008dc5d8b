import { randomUUID } from 'node:crypto';

import { buildOffer } from '@/test/factories';
import { buildFix, recordLocation, recordProcedure, VISIT_ID } from '@/test/field-work';
import { createTestPhone, readRoute } from '@/test/test-phone';

const PROMISE = { outcome: 'promise', promiseCents: 200_000, promiseDate: '2027-01-15' } as const;

it('sets a visit’s status from its newest procedure', async () => {
  const phone = await createTestPhone();
  await recordProcedure(phone, { outcome: 'absent' });
  jest.advanceTimersByTime(1000);

  await recordProcedure(phone, { outcome: 'wrong_address' });

  expect((await readRoute(phone)).visits).toMatchObject([{ status: 'not_located' }]);
});

it('leaves a visit pending when its credit has only earlier history', async () => {
  const phone = await createTestPhone({ visits: [{ procedures: [{ outcome: 'contact' }] }] });

  expect((await readRoute(phone)).visits).toMatchObject([{ status: 'pending' }]);
});

it('totals only the latest promise of each visit of the route', async () => {
  const phone = await createTestPhone({ visits: [{ id: VISIT_ID }, { procedures: [PROMISE] }] });
  await recordProcedure(phone, { ...PROMISE, promiseCents: 100_000 });
  jest.advanceTimersByTime(1000);

  await recordProcedure(phone, { ...PROMISE, promiseCents: 50_000 });

  expect((await readRoute(phone)).totals).toMatchObject({ promisedCents: 50_000, promiseCount: 1 });
});

it.each([
  ['accepted', 1],
  ['considering', 0],
] as const)('counts an offer that is %s as %i agreements', async (response, expectedCount) => {
  const phone = await createTestPhone();

  await recordProcedure(phone, { outcome: 'contact', offer: buildOffer({ response }) });

  expect((await readRoute(phone)).totals.agreementCount).toBe(expectedCount);
});

it('gives a credit’s latest promise with the payments since its recording', async () => {
  const phone = await createTestPhone({
    visits: [
      {
        procedures: [
          { ...PROMISE, createdAt: '2026-12-22T17:00:00.000Z', promiseCents: 200_000 },
          { ...PROMISE, createdAt: '2026-11-01T17:00:00.000Z', promiseCents: 900_000 },
          { outcome: 'absent', createdAt: '2026-12-30T17:00:00.000Z' },
        ],
        statementLines: [
          { date: '2026-12-21', paymentCents: 10_000 },
          { date: '2026-12-22', paymentCents: 20_000 },
          { date: '2026-12-23', chargeCents: 30_000 },
        ],
      },
    ],
  });

  expect((await readRoute(phone)).visits).toMatchObject([
    {
      latestPromise: { localDate: '2026-12-22', promiseCents: 200_000 },
      payments: [{ date: '2026-12-22', paymentCents: 20_000 }],
    },
  ]);
});

it('moves a borrower’s pin to the captured point and keeps the registered one', async () => {
  const phone = await createTestPhone({
    visits: [{ id: VISIT_ID, borrower: { registeredLat: 19.1 } }],
  });

  await recordLocation(phone, { fix: buildFix({ lat: 19.2 }) });

  expect((await readRoute(phone)).visits).toMatchObject([
    { point: { lat: 19.2 }, borrower: { registeredLat: 19.1 } },
  ]);
});

it('prefers a newer capture from the server to the phone’s own', async () => {
  const borrower = {
    capturedLat: 19.3,
    capturedLng: -99.3,
    capturedAt: '2027-01-08T18:00:00.000Z',
  };
  const phone = await createTestPhone({ visits: [{ id: VISIT_ID, borrower }] });

  await recordLocation(phone, { fix: buildFix({ lat: 19.2 }) });

  expect((await readRoute(phone)).visits).toMatchObject([{ point: { lat: 19.3 } }]);
});

it('adds the pin of a guarantee once it is located', async () => {
  const guaranteeId = randomUUID();
  const phone = await createTestPhone({
    visits: [{ id: VISIT_ID, guarantees: [{ id: guaranteeId }, {}] }],
  });

  await recordLocation(phone, { guaranteeId, fix: buildFix({ lat: 19.2 }) });

  expect((await readRoute(phone)).guaranteePins).toMatchObject([
    { visitId: VISIT_ID, guarantee: { id: guaranteeId }, point: { lat: 19.2 } },
  ]);
});
