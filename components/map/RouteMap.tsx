import { useRef, useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { EmptyState } from '@/components/ui/EmptyState';
import { IconButton } from '@/components/ui/IconButton';
import { ScreenContent } from '@/components/ui/Screen';
import { SCREEN_GUTTER, spacing } from '@/constants/spacing';
import { useServices } from '@/context/services';
import { useTranslation } from '@/hooks/translation';
import { useIsShortWindow } from '@/hooks/window';
import type { RouteView } from '@/lib/db/route-view';
import type { LocationFix, MapHandle } from '@/lib/device/services';
import type { GeoPoint } from '@/lib/domain/distance';

import { MapLegend } from './MapLegend';
import { NextVisitCard } from './NextVisitCard';
import { limitInsets } from './map-insets';
import { useRouteMarkers } from './route-markers';

// A fit keeps its own padding around the pins, which the buttons can share.
const BUTTON_OVERLAP = 32;

interface RouteMapProps {
  view: RouteView;
  userFix?: LocationFix | null;
  /** The origin of the distance to the next visit. */
  position?: GeoPoint | null;
  /** The height of the status bar when the map is drawn behind it. */
  topInset?: number;
  /** On a short screen it replaces the legend. */
  banner?: ReactNode;
}

export function RouteMap({ view, userFix, position = null, topInset = 0, banner }: RouteMapProps) {
  const { t } = useTranslation();
  const { MapView } = useServices();
  const markers = useRouteMarkers(view);
  const mapRef = useRef<MapHandle>(null);
  const isShortWindow = useIsShortWindow();
  const [mapHeight, setMapHeight] = useState(0);
  const [topHeight, setTopHeight] = useState(0);
  const [bottomHeight, setBottomHeight] = useState(0);

  const routePoints = markers.map(({ point }) => point);
  const paddingTop = topInset + spacing.md;
  const nextVisitCard = <NextVisitCard view={view} position={position} />;

  if (!MapView) {
    return (
      <ScreenContent contentContainerStyle={{ paddingTop }}>
        <EmptyState
          icon="map-outline"
          title={t('map.unavailable.title')}
          message={t('map.unavailable.message')}
        />
        {nextVisitCard}
      </ScreenContent>
    );
  }

  return (
    <View
      style={styles.container}
      onLayout={({ nativeEvent }) => setMapHeight(nativeEvent.layout.height)}
    >
      <MapView
        ref={mapRef}
        markers={markers}
        initialPoints={routePoints}
        userFix={userFix}
        insets={limitInsets(
          { top: topHeight, bottom: Math.max(0, bottomHeight - BUTTON_OVERLAP) },
          mapHeight,
        )}
      />
      <View
        style={[styles.overlay, styles.top, { paddingTop }]}
        onLayout={({ nativeEvent }) => setTopHeight(nativeEvent.layout.height)}
      >
        {!(isShortWindow && banner) && <MapLegend view={view} />}
        {banner}
      </View>
      <View
        style={[styles.overlay, styles.bottom]}
        onLayout={({ nativeEvent }) => setBottomHeight(nativeEvent.layout.height)}
      >
        <View style={styles.buttons}>
          <IconButton
            icon="scan-outline"
            label={t('map.fitRoute')}
            onPress={() => mapRef.current?.fitToPoints(routePoints)}
          />
          {userFix && (
            <IconButton
              icon="locate"
              label={t('map.recenter')}
              onPress={() => mapRef.current?.fitToPoints([userFix])}
            />
          )}
        </View>
        {nextVisitCard}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  container: { flex: 1 },
  overlay: {
    position: 'absolute',
    left: SCREEN_GUTTER,
    right: SCREEN_GUTTER,
    gap: spacing.sm,
    pointerEvents: 'box-none',
  },
  top: { top: 0 },
  bottom: { bottom: 0, paddingBottom: spacing.md },
  buttons: { flexDirection: 'row-reverse', alignSelf: 'flex-end', gap: spacing.sm },
});
