import { useState } from 'react';

import { computeDistanceM, type GeoPoint } from '@/lib/domain/distance';

import type { LiveLocation } from './live-location';

const MIN_MOVEMENT_M = 15;

/**
 * The last known precise position. It ignores GPS jitter and outlasts a gap in the signal, so that
 * the distances in a list neither flicker nor change the height of its cards.
 */
export function useLastPosition({ fix, access }: LiveLocation): GeoPoint | null {
  const [position, setPosition] = useState<GeoPoint | null>(null);

  if (access !== 'granted') {
    return null;
  }

  if (fix && (!position || computeDistanceM(position, fix) >= MIN_MOVEMENT_M)) {
    setPosition(fix);
  }

  return position;
}
