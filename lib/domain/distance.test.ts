import { computeDistanceM, createGeoPoint, formatDistance } from './distance';

describe('computeDistanceM', () => {
  it('measures one degree of latitude as 111,195 m', () => {
    expect(computeDistanceM({ lat: 19, lng: -99 }, { lat: 20, lng: -99 })).toBeCloseTo(111_195, 0);
  });

  it('measures a degree of longitude at 60° north as about half of that', () => {
    expect(computeDistanceM({ lat: 60, lng: 0 }, { lat: 60, lng: 1 })).toBeCloseTo(55_597, 0);
  });
});

describe('createGeoPoint', () => {
  it('keeps a coordinate of zero', () => {
    expect(createGeoPoint(0, -99)).toEqual({ lat: 0, lng: -99 });
  });

  it('returns null when a coordinate is absent', () => {
    expect(createGeoPoint(19, null)).toBeNull();
  });
});

describe('formatDistance', () => {
  it.each([
    [40.4, '40\u00A0m'],
    [999.6, '1.0\u00A0km'],
    [1240, '1.2\u00A0km'],
  ])('formats %d m as %s', (distanceM, expected) => {
    expect(formatDistance(distanceM)).toBe(expected);
  });
});
