export interface GeoPoint {
  lat: number;
  lng: number;
}

const EARTH_RADIUS_M = 6_371_000;
const RADIANS_PER_DEGREE = Math.PI / 180;

/** Returns null unless both coordinates are present. */
export function createGeoPoint(lat: number | null, lng: number | null): GeoPoint | null {
  return lat === null || lng === null ? null : { lat, lng };
}

/** The haversine distance between two points, in metres. */
export function computeDistanceM(from: GeoPoint, to: GeoPoint): number {
  const latTerm = Math.sin(((to.lat - from.lat) * RADIANS_PER_DEGREE) / 2) ** 2;
  const lngTerm = Math.sin(((to.lng - from.lng) * RADIANS_PER_DEGREE) / 2) ** 2;
  const lngScale = Math.cos(from.lat * RADIANS_PER_DEGREE) * Math.cos(to.lat * RADIANS_PER_DEGREE);

  return 2 * EARTH_RADIUS_M * Math.asin(Math.min(1, Math.sqrt(latTerm + lngScale * lngTerm)));
}

/** Formats metres as `40 m` or `1.2 km`, with a non-breaking space. */
export function formatDistance(distanceM: number): string {
  const roundedM = Math.round(distanceM);

  return roundedM < 1000 ? `${roundedM}\u00A0m` : `${(roundedM / 1000).toFixed(1)}\u00A0km`;
}
