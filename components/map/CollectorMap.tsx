import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { LocationAccessBanner } from '@/components/location/LocationAccessBanner';
import { useLastPosition } from '@/hooks/last-position';
import { useLiveLocation } from '@/hooks/live-location';
import type { RouteView } from '@/lib/db/route-view';

import { RouteMap } from './RouteMap';

/** The route map with the collector's position, drawn behind the status bar. */
export function CollectorMap({ view }: { view: RouteView }) {
  const insets = useSafeAreaInsets();
  const location = useLiveLocation();
  const position = useLastPosition(location);
  const isAccessLimited = location.access !== null && location.access !== 'granted';

  return (
    <RouteMap
      view={view}
      userFix={location.fix}
      position={position}
      topInset={insets.top}
      banner={isAccessLimited && <LocationAccessBanner location={location} />}
    />
  );
}
