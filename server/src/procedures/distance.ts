const EARTH_RADIUS_M = 6_371_000;
const RADIANS_PER_DEGREE = Math.PI / 180;

interface OptionalCoordinates {
  lat: number | null;
  lng: number | null;
}

/** The haversine distance in whole metres, or null when either point is unknown. */
export function computeDistanceM(
  from: OptionalCoordinates,
  to: OptionalCoordinates,
): number | null {
  if (from.lat === null || from.lng === null || to.lat === null || to.lng === null) {
    return null;
  }

  const fromLat = from.lat * RADIANS_PER_DEGREE;
  const toLat = to.lat * RADIANS_PER_DEGREE;
  const lngDelta = (to.lng - from.lng) * RADIANS_PER_DEGREE;
  const haversine =
    Math.sin((toLat - fromLat) / 2) ** 2 +
    Math.cos(fromLat) * Math.cos(toLat) * Math.sin(lngDelta / 2) ** 2;

  // Rounding error can lift the haversine of antipodal points above 1, where asin is NaN.
  return Math.round(2 * EARTH_RADIUS_M * Math.asin(Math.sqrt(Math.min(haversine, 1))));
}
