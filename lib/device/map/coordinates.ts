import type { LatLng, Region } from 'react-native-maps';

import type { GeoPoint } from '@/lib/domain/distance';

import { computeMapBounds } from './bounds';

export function convertToLatLng({ lat, lng }: GeoPoint): LatLng {
  return { latitude: lat, longitude: lng };
}

export function computeRegion(points: GeoPoint[]): Region {
  const { center, latSpan, lngSpan } = computeMapBounds(points);

  return { ...convertToLatLng(center), latitudeDelta: latSpan, longitudeDelta: lngSpan };
}

/** Always returns two corners, because Android throws when it fits an empty list. */
export function computeCorners(points: GeoPoint[]): LatLng[] {
  const { center, latSpan, lngSpan } = computeMapBounds(points);

  return [
    { latitude: center.lat - latSpan / 2, longitude: center.lng - lngSpan / 2 },
    { latitude: center.lat + latSpan / 2, longitude: center.lng + lngSpan / 2 },
  ];
}
