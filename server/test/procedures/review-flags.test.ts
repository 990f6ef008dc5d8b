import { describe, expect, it } from 'vitest';
import { setUpApi } from '../support/api.js';
import { postProcedure } from '../support/requests.js';

const api = await setUpApi({ CONTACT_HOURS_START: '09:00', CONTACT_HOURS_END: '20:30' });
const { collector, route, visit } = await api.createAssignment();

async function createBorrowerVisit(overrides: Parameters<typeof api.createBorrower>[0]) {
  const borrower = await api.createBorrower(overrides);
  const credit = await api.createCredit({ borrowerId: borrower.id });

  return api.createVisit(route, { creditId: credit.id });
}

describe('review flags', () => {
  it.each([
    { lat: 19.4027, lng: -99.15, distanceM: 300, reviewFlags: [] },
    { lat: 19.40271, lng: -99.15, distanceM: 301, reviewFlags: ['off_site'] },
    { lat: 19.4, lng: -99.14, distanceM: 1049, reviewFlags: ['off_site'] },
    { lat: -19.4, lng: 80.85, distanceM: 20_015_087, reviewFlags: ['off_site'] },
  ])(
    'are $reviewFlags at $distanceM m from the registered address',
    async ({ lat, lng, ...expected }) => {
      const locatedVisit = await createBorrowerVisit({
        registeredLat: 19.4,
        registeredLng: -99.15,
      });

      const response = await postProcedure(collector, locatedVisit, { lat, lng });

      expect(response.body).toMatchObject(expected);
    },
  );

  it('never use a captured location in place of missing registered coordinates', async () => {
    const unlocatedVisit = await createBorrowerVisit({
      registeredLat: null,
      registeredLng: null,
      capturedLat: 25,
      capturedLng: -100,
    });

    const response = await postProcedure(collector, unlocatedVisit, { lat: 19.4, lng: -99.15 });

    expect(response.body).toMatchObject({ distanceM: null, reviewFlags: [] });
  });

  it('include no_gps when there is no fix', async () => {
    const response = await postProcedure(collector, visit, {
      lat: null,
      lng: null,
      accuracyM: null,
    });

    expect(response.body).toMatchObject({ distanceM: null, reviewFlags: ['no_gps'] });
  });

  it('include mock_location when the phone reports a mocked fix', async () => {
    const response = await postProcedure(collector, visit, { isMockLocation: true });

    expect(response.body.reviewFlags).toEqual(['mock_location']);
  });

  it.each([
    [[], 80_000],
    [['promise_exceeds_balance'], 80_001],
  ])(
    'are %j for a promise of %i against a balance of 80000',
    async (expectedFlags, promiseCents) => {
      const credit = await api.createCredit({ balanceCents: 80_000, pastDueCents: 0 });
      const creditVisit = await api.createVisit(route, { creditId: credit.id });

      const response = await postProcedure(collector, creditVisit, {
        outcome: 'promise',
        promiseCents,
        promiseDate: '2027-01-15',
      });

      expect(response.body.reviewFlags).toEqual(expectedFlags);
    },
  );

  it.each([
    [['outside_contact_hours'], '08:59:59-06:00'],
    [[], '09:00:00-06:00'],
    [[], '20:29:59-08:00'],
    [['outside_contact_hours'], '20:30:00-05:00'],
  ])('are %j at %s when contact hours are 09:00 to 20:30', async (expectedFlags, time) => {
    const response = await postProcedure(collector, visit, { createdAt: `2027-01-08T${time}` });

    expect(response.body.reviewFlags).toEqual(expectedFlags);
  });

  it('ignore the flags that the phone sends', async () => {
    const response = await postProcedure(collector, visit, {
      lat: 20,
      reviewFlags: [],
      distanceM: 0,
    });

    expect(response.body.reviewFlags).toEqual(['off_site']);
  });
});
