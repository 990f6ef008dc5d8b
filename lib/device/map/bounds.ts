import type { GeoPoint } from '@/lib/domain/distance';

// About 220 m. Without it a single point zooms the map in until no street is in view.
const MIN_SPAN_DEGREES = 0.002;

const MEXICO_CORNERS: GeoPoint[] = [
  { lat: 14.5, lng: -117.2 },
  { lat: 32.7, lng: -86.7 },
];

/** The space between a fitted point and the edge of the map, which keeps its marker whole. */
export const FIT_PADDING = 48;

export interface MapBounds {
  center: GeoPoint;
  latSpan: number;
  lngSpan: number;
}

function computeRange(values: number[]): { middle: number; span: number } {
  const min = Math.min(...values);
  const max = Math.max(...values);

  return { middle: (min + max) / 2, span: Math.max(max - min, MIN_SPAN_DEGREES) };
}

/** Returns the area that contains `points`, or all of Mexico when there are none. */
export function computeMapBounds(points: GeoPoint[]): MapBounds {
  const visiblePoints = points.length > 0 ? points : MEXICO_CORNERS;
  const lat = computeRange(visiblePoints.map((point) => point.lat));
  const lng = computeRange(visiblePoints.map((point) => point.lng));

  return { center: { lat: lat.middle, lng: lng.middle }, latSpan: lat.span, lngSpan: lng.span };
}
