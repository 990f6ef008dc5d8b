import { useEffect, useState } from 'react';
import { Marker, type MapMarkerProps } from 'react-native-maps';

const CENTER_ANCHOR = { x: 0.5, y: 0.5 };
const FIRST_DRAW_TIMEOUT_MS = 500;

/**
 * Android copies a marker's view to a bitmap for as long as it tracks changes, which makes the map
 * lag. This marker stops tracking after its first draw. Change its `key` to draw it again.
 */
export function StaticMarker(markerProps: MapMarkerProps) {
  const [isTracking, setIsTracking] = useState(true);

  useEffect(() => {
    const timeoutId = setTimeout(() => setIsTracking(false), FIRST_DRAW_TIMEOUT_MS);

    return () => clearTimeout(timeoutId);
  }, []);

  return <Marker anchor={CENTER_ANCHOR} tracksViewChanges={isTracking} {...markerProps} />;
}
