import { buildCredit, buildProcedure } from '@/test/factories';

import { findLatestPromise, getPromiseFollowUp } from './promise-follow-up';

const PROMISE = { localDate: '2027-01-05', promiseCents: 200_000, promiseDate: '2027-01-15' };
const LATER_DATE = '2027-01-20';

describe('the state of a promise of $2,000.00 for 15 January', () => {
  it.each([
    { today: '2027-01-14', paidCents: 0, state: 'upcoming' },
    { today: '2027-01-14', paidCents: 50_000, state: 'upcoming' },
    { today: '2027-01-14', paidCents: 200_000, state: 'kept' },
    { today: '2027-01-15', paidCents: 0, state: 'due_today' },
    { today: '2027-01-16', paidCents: 250_000, state: 'kept' },
    { today: '2027-01-16', paidCents: 199_999, state: 'partly_kept' },
    { today: '2027-01-16', paidCents: 0, state: 'broken' },
  ])('is $state on $today with $paidCents centavos paid', ({ today, paidCents, state }) => {
    const credit = buildCredit({ balanceAsOfDate: today });
    const payments = [{ date: '2027-01-10', paymentCents: paidCents }];

    expect(getPromiseFollowUp(PROMISE, { credit, payments }, today).state).toBe(state);
  });

  it.each([
    { balanceAsOfDate: '2027-01-14', state: 'unconfirmed' },
    { balanceAsOfDate: '2027-01-15', state: 'broken' },
  ])('is $state when unpaid in a balance as of $balanceAsOfDate', ({ balanceAsOfDate, state }) => {
    const credit = buildCredit({ balanceAsOfDate });

    expect(getPromiseFollowUp(PROMISE, { credit, payments: [] }, LATER_DATE).state).toBe(state);
  });
});

describe('the amount paid towards a promise recorded on 5 January for 15 January', () => {
  it.each([
    { date: '2027-01-04', expectedCents: 0 },
    { date: '2027-01-05', expectedCents: 50_000 },
    { date: '2027-01-15', expectedCents: 50_000 },
    { date: '2027-01-16', expectedCents: 0 },
  ])('is $expectedCents after a payment of 50000 on $date', ({ date, expectedCents }) => {
    const records = { credit: buildCredit(), payments: [{ date, paymentCents: 50_000 }] };

    expect(getPromiseFollowUp(PROMISE, records, LATER_DATE).paidCents).toBe(expectedCents);
  });

  it.each([
    { statement: 'lacks it', lineCents: [], expectedCents: 80_000 },
    { statement: 'has only another payment', lineCents: [30_000], expectedCents: 110_000 },
    { statement: 'has it', lineCents: [80_000], expectedCents: 80_000 },
    {
      statement: 'has it and another payment',
      lineCents: [30_000, 80_000],
      expectedCents: 110_000,
    },
    { statement: 'splits it in two lines', lineCents: [60_000, 20_000], expectedCents: 80_000 },
  ])(
    'counts the last payment once when the statement $statement',
    ({ lineCents, expectedCents }) => {
      const credit = buildCredit({ lastPaymentOn: '2027-01-10', lastPaymentCents: 80_000 });
      const payments = lineCents.map((paymentCents) => ({ date: '2027-01-10', paymentCents }));

      expect(getPromiseFollowUp(PROMISE, { credit, payments }, LATER_DATE).paidCents).toBe(
        expectedCents,
      );
    },
  );

  it('ignores a last payment from before the promise', () => {
    const credit = buildCredit({ lastPaymentOn: '2027-01-04', lastPaymentCents: 80_000 });

    expect(getPromiseFollowUp(PROMISE, { credit, payments: [] }, LATER_DATE).paidCents).toBe(0);
  });
});

describe('findLatestPromise', () => {
  it('finds the newest promise behind a newer procedure of another outcome', () => {
    const procedures = [
      buildProcedure({ outcome: 'absent' }),
      buildProcedure({ id: 'newer', outcome: 'promise', ...PROMISE }),
      buildProcedure({ id: 'older', outcome: 'promise', ...PROMISE }),
    ];

    expect(findLatestPromise(procedures)?.id).toBe('newer');
  });

  it('returns null without a promise', () => {
    expect(findLatestPromise([buildProcedure({ outcome: 'absent' })])).toBeNull();
  });
});
