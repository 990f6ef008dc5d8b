import { QueryObserver } from '@tanstack/react-query';

import { recordProcedure, VISIT_ID } from '@/test/field-work';
import { createTestPhone, readRoute } from '@/test/test-phone';

import { createQueryClient, createQueryKey } from './query-client';

/** Observes a route of two visits while a procedure is saved for the first. */
async function observeSave() {
  const phone = await createTestPhone({ visits: [{ id: VISIT_ID }, {}] });
  const observer = new QueryObserver(createQueryClient(phone.database), {
    queryKey: createQueryKey('routes', 'observed'),
    queryFn: () => readRoute(phone),
  });
  observer.subscribe(jest.fn());
  const visitsBefore = (await observer.refetch()).data?.visits;

  await recordProcedure(phone);
  await jest.advanceTimersByTimeAsync(0);

  return { visitsBefore, visitsAfter: observer.getCurrentResult().data?.visits };
}

it('refreshes a query after a write to its topic', async () => {
  const { visitsAfter } = await observeSave();

  expect(visitsAfter).toMatchObject([{ status: 'visited' }, { status: 'pending' }]);
});

it('keeps the identity of a visit that did not change', async () => {
  const { visitsBefore, visitsAfter } = await observeSave();

  expect(visitsAfter?.[1]).toBe(visitsBefore?.[1]);
});

it('refreshes a query whose first fetch is in flight during the write', async () => {
  const phone = await createTestPhone();
  const observer = new QueryObserver(createQueryClient(phone.database), {
    queryKey: createQueryKey('routes', 'observed'),
    queryFn: async () => {
      const route = await readRoute(phone);
      await new Promise((resolve) => setTimeout(resolve, 1000));

      return route;
    },
  });
  observer.subscribe(jest.fn());

  await recordProcedure(phone);
  await jest.advanceTimersByTimeAsync(2000);

  expect(observer.getCurrentResult().data?.visits).toMatchObject([{ status: 'visited' }]);
});
