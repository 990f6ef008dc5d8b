import fc from 'fast-check';

import { computePathLengthM, optimizeVisitOrder } from './route-order';

const ORIGIN = { lat: 19.4, lng: -99.15 };
const DEGREES_PER_KM = 1 / 111.195;

const waypointLists = fc.array(
  fc.record({
    lat: fc.integer({ min: 19_300, max: 19_500 }).map((value) => value / 1000),
    lng: fc.integer({ min: -99_250, max: -99_050 }).map((value) => value / 1000),
  }),
  { maxLength: 30, size: 'max' },
);

function buildWaypoint(northKm: number) {
  return { northKm, lat: ORIGIN.lat + northKm * DEGREES_PER_KM, lng: ORIGIN.lng };
}

describe('optimizeVisitOrder', () => {
  it.each([
    { title: 'returns no waypoint for none', northKms: [], expected: [] },
    { title: 'orders waypoints on a line outwards', northKms: [3, 1, 2], expected: [1, 2, 3] },
    { title: 'keeps waypoints that share a point', northKms: [2, 1, 2], expected: [1, 2, 2] },
    {
      title: 'skips the nearest waypoint when that is shorter',
      northKms: [1, 5, -2],
      expected: [-2, 1, 5],
    },
  ])('$title', ({ northKms, expected }) => {
    const path = optimizeVisitOrder(ORIGIN, northKms.map(buildWaypoint));

    expect(path.map(({ northKm }) => northKm)).toEqual(expected);
  });

  it('leaves its argument unchanged', () => {
    const waypoints = [3, 1, 2].map(buildWaypoint);

    optimizeVisitOrder(ORIGIN, waypoints);

    expect(waypoints.map(({ northKm }) => northKm)).toEqual([3, 1, 2]);
  });

  it('returns each waypoint once', () => {
    const property = fc.property(waypointLists, (waypoints) => {
      const indexes = optimizeVisitOrder(ORIGIN, waypoints).map((waypoint) =>
        waypoints.indexOf(waypoint),
      );

      expect(indexes.sort((first, second) => first - second)).toEqual([...waypoints.keys()]);
    });

    fc.assert(property, { seed: 1 });
  });

  it('never lengthens the given path', () => {
    const property = fc.property(waypointLists, (waypoints) => {
      const lengthM = computePathLengthM(ORIGIN, optimizeVisitOrder(ORIGIN, waypoints));

      expect(lengthM).toBeLessThanOrEqual(computePathLengthM(ORIGIN, waypoints));
    });

    fc.assert(property, { seed: 1 });
  });
});

describe('computePathLengthM', () => {
  it('adds the edges from the origin, with no return', () => {
    expect(computePathLengthM(ORIGIN, [3, 1].map(buildWaypoint))).toBeCloseTo(5000, 0);
  });
});
