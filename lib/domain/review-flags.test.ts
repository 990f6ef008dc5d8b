import { computeReview } from './review-flags';

const ADDRESS = { lat: 19.4, lng: -99.15 };
const METRES_PER_DEGREE = 111_194.93;

const INPUT = {
  fix: { ...ADDRESS, isMocked: false },
  registeredPoint: ADDRESS,
  promiseCents: null,
  balanceCents: 1_000_000,
  localTime: '12:00',
  contactHours: { start: '08:00', end: '21:00' },
};

it.each([
  { offsetM: 300.4, distanceM: 300, reviewFlags: [] },
  { offsetM: 300.6, distanceM: 301, reviewFlags: ['off_site'] },
])('raises $reviewFlags at $offsetM m from the address', ({ offsetM, ...expected }) => {
  const fix = { ...INPUT.fix, lat: ADDRESS.lat + offsetM / METRES_PER_DEGREE };

  expect(computeReview({ ...INPUT, fix })).toEqual(expected);
});

it('raises no_gps without a fix', () => {
  expect(computeReview({ ...INPUT, fix: null })).toEqual({
    distanceM: null,
    reviewFlags: ['no_gps'],
  });
});

it('has no distance and no flag without registered coordinates', () => {
  expect(computeReview({ ...INPUT, registeredPoint: null })).toEqual({
    distanceM: null,
    reviewFlags: [],
  });
});

it('raises mock_location for a mocked fix', () => {
  expect(computeReview({ ...INPUT, fix: { ...ADDRESS, isMocked: true } }).reviewFlags).toEqual([
    'mock_location',
  ]);
});

it.each([
  [1_000_000, []],
  [1_000_001, ['promise_exceeds_balance']],
])('for a promise of %i on a balance of 1000000, raises %j', (promiseCents, expectedFlags) => {
  expect(computeReview({ ...INPUT, promiseCents }).reviewFlags).toEqual(expectedFlags);
});

it.each([
  ['07:59', ['outside_contact_hours']],
  ['08:00', []],
  ['20:59', []],
  ['21:00', ['outside_contact_hours']],
])('at %s raises %j', (localTime, expectedFlags) => {
  expect(computeReview({ ...INPUT, localTime }).reviewFlags).toEqual(expectedFlags);
});
