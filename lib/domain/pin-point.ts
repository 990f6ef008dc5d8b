import type { Borrower, Guarantee } from '@/lib/api/generated';

import { createGeoPoint, type GeoPoint } from './distance';

interface Capture extends GeoPoint {
  accuracyM: number | null;
  capturedAt: string;
}

export function getRegisteredPoint(target: Borrower | Guarantee): GeoPoint | null {
  return 'registeredLat' in target
    ? createGeoPoint(target.registeredLat, target.registeredLng)
    : createGeoPoint(target.lat, target.lng);
}

export function getPinPoint(target: Borrower | Guarantee): GeoPoint | null {
  return createGeoPoint(target.capturedLat, target.capturedLng) ?? getRegisteredPoint(target);
}

/** Returns `target` with the newer of its own captured location and `capture`. */
export function applyCapture<Target extends Borrower | Guarantee>(
  target: Target,
  capture: Capture | undefined,
): Target {
  if (!capture || (target.capturedAt !== null && target.capturedAt > capture.capturedAt)) {
    return target;
  }

  return {
    ...target,
    capturedLat: capture.lat,
    capturedLng: capture.lng,
    capturedAccuracyM: capture.accuracyM,
    capturedAt: capture.capturedAt,
  };
}
