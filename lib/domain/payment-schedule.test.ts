import { buildPaymentSchedule, canSchedulePayments, groupPayments } from './payment-schedule';

const TERMS = { termMonths: 3, paymentCents: 33_334, totalCents: 100_000 };

describe('buildPaymentSchedule', () => {
  it('takes the rounding difference from the last payment', () => {
    const payments = buildPaymentSchedule(TERMS, '2027-01-15');

    expect(payments.map(({ amountCents }) => amountCents)).toEqual([33_334, 33_334, 33_332]);
  });

  it.each([
    ['2027-11-15', '2027-12-15', '2028-01-15'],
    ['2027-01-31', '2027-02-28', '2027-03-31'],
    ['2028-01-30', '2028-02-29', '2028-03-30'],
    ['2027-02-28', '2027-03-28', '2027-04-28'],
  ])('follows %s with %s and %s', (firstDate, secondDate, thirdDate) => {
    const payments = buildPaymentSchedule(TERMS, firstDate);

    expect(payments.map(({ date }) => date)).toEqual([firstDate, secondDate, thirdDate]);
  });

  it('has no payment when nothing is owed', () => {
    const terms = { termMonths: 1, paymentCents: 0, totalCents: 0 };

    expect(buildPaymentSchedule(terms, '2027-01-15')).toEqual([]);
  });
});

describe('canSchedulePayments', () => {
  it.each([
    { termMonths: 600, paymentCents: 100, totalCents: 60_000, expected: true },
    { termMonths: 1, paymentCents: 0, totalCents: 0, expected: true },
    { termMonths: 601, paymentCents: 100, totalCents: 60_100, expected: false },
    { termMonths: 3, paymentCents: 100, totalCents: 200, expected: false },
  ])(
    'is $expected for $termMonths payments of $paymentCents toward $totalCents',
    ({ expected, ...terms }) => {
      expect(canSchedulePayments(terms)).toBe(expected);
    },
  );
});

describe('groupPayments', () => {
  it('lists 60 payments one by one', () => {
    const terms = { termMonths: 60, paymentCents: 100, totalCents: 6000 };

    expect(groupPayments(buildPaymentSchedule(terms, '2027-11-15'))).toHaveLength(60);
  });

  it('groups 61 payments by calendar year and amount', () => {
    const terms = { termMonths: 61, paymentCents: 100, totalCents: 6099 };

    const groups = groupPayments(buildPaymentSchedule(terms, '2027-11-15'));

    expect(groups.map(({ last }) => last.number)).toEqual([2, 14, 26, 38, 50, 60, 61]);
  });
});
