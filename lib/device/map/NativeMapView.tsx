import { useEffect, useImperativeHandle, useMemo, useRef, useState } from 'react';
import { PixelRatio, Platform, StyleSheet, View } from 'react-native';
import MapView, { Circle, Polyline } from 'react-native-maps';

import { colors } from '@/constants/colors';
import { DASHED_LINE, mapColors, POSITION_Z_INDEX } from '@/constants/map';
import type { MapViewProps } from '@/lib/device/services';

import { PositionDot } from './PositionDot';
import { StaticMarker } from './StaticMarker';
import { FIT_PADDING } from './bounds';
import { computeCorners, computeRegion, convertToLatLng } from './coordinates';

const EDGE_PADDING = {
  top: FIT_PADDING,
  right: FIT_PADDING,
  bottom: FIT_PADDING,
  left: FIT_PADDING,
};

// Android measures a dash pattern in physical pixels.
const DASH_PATTERN = DASHED_LINE.pattern.map((length) =>
  Platform.OS === 'android' ? PixelRatio.getPixelSizeForLayoutSize(length) : length,
);

// The map is view only. Android's toolbar would offer directions in another app.
const VIEW_ONLY_PROPS = {
  toolbarEnabled: false,
  poiClickEnabled: false,
  showsPointsOfInterests: false,
  showsMyLocationButton: false,
  showsIndoors: false,
  moveOnMarkerPress: false,
  rotateEnabled: false,
  pitchEnabled: false,
};

export function NativeMapView({
  ref,
  markers,
  initialPoints,
  userFix,
  dashedLine,
  insets = { top: 0, bottom: 0 },
  isInteractive = true,
}: MapViewProps) {
  const mapRef = useRef<MapView>(null);
  const [initialRegion] = useState(() => computeRegion(initialPoints));
  const [fitRequest, setFitRequest] = useState({ points: initialPoints, isAnimated: false });
  const [isMapReady, setIsMapReady] = useState(false);
  const [hasSize, setHasSize] = useState(false);

  useImperativeHandle(ref, () => ({
    fitToPoints: (points) => setFitRequest({ points, isAnimated: true }),
  }));

  useEffect(() => {
    // Android drops a fit before the map is ready, and throws on one before it has a size.
    if (isMapReady && hasSize) {
      mapRef.current?.fitToCoordinates(computeCorners(fitRequest.points), {
        edgePadding: EDGE_PADDING,
        animated: fitRequest.isAnimated,
      });
    }
  }, [fitRequest, isMapReady, hasSize]);

  // Each fix renders this component, and must not render the markers.
  const markerElements = useMemo(
    () =>
      markers.map((marker) => (
        <StaticMarker
          key={`${marker.id}:${marker.appearanceKey}`}
          coordinate={convertToLatLng(marker.point)}
          zIndex={marker.zIndex}
          onPress={marker.onPress}
        >
          <View
            accessible
            role={marker.onPress ? 'button' : 'img'}
            aria-label={marker.accessibilityLabel}
          >
            {marker.content}
          </View>
        </StaticMarker>
      )),
    [markers],
  );

  return (
    <View style={[styles.map, !isInteractive && styles.inert]}>
      <MapView
        ref={mapRef}
        testID="map"
        style={styles.map}
        userInterfaceStyle="light"
        initialRegion={initialRegion}
        mapPadding={{ ...insets, left: 0, right: 0 }}
        onMapReady={() => setIsMapReady(true)}
        onLayout={({ nativeEvent }) => setHasSize(nativeEvent.layout.height > 0)}
        {...VIEW_ONLY_PROPS}
      >
        {dashedLine && (
          <Polyline
            coordinates={dashedLine.map(convertToLatLng)}
            strokeColor={mapColors.dashedLine}
            strokeWidth={DASHED_LINE.width}
            lineDashPattern={DASH_PATTERN}
            lineCap="butt"
          />
        )}
        {userFix && (
          <>
            <Circle
              center={convertToLatLng(userFix)}
              radius={userFix.accuracyM ?? 0}
              fillColor={mapColors.accuracyCircle}
              strokeColor={colors.transparent}
            />
            <StaticMarker coordinate={convertToLatLng(userFix)} zIndex={POSITION_Z_INDEX}>
              <PositionDot />
            </StaticMarker>
          </>
        )}
        {markerElements}
      </MapView>
    </View>
  );
}

const styles = StyleSheet.create({
  map: { flex: 1 },
  inert: { pointerEvents: 'none' },
});
