import { useImperativeHandle, useState, type ReactNode } from 'react';
import { Pressable, StyleSheet, View } from 'react-native';
import Svg, { Circle, Polyline } from 'react-native-svg';

import { DASHED_LINE, mapColors, POSITION_Z_INDEX } from '@/constants/map';
import { PositionDot } from '@/lib/device/map/PositionDot';
import type { MapViewProps } from '@/lib/device/services';
import type { GeoPoint } from '@/lib/domain/distance';

import { StreetGrid } from './StreetGrid';
import { useMapGestures } from './gestures';
import { fitViewport, projectPoint, type Vector, type Viewport } from './viewport';

// Jest runs no layout, so the map keeps this size there.
const INITIAL_SIZE = { width: 390, height: 600 };

export function FakeMapView({
  ref,
  markers,
  initialPoints,
  userFix,
  dashedLine,
  insets = { top: 0, bottom: 0 },
  isInteractive = true,
}: MapViewProps) {
  const [size, setSize] = useState(INITIAL_SIZE);
  const [fittedPoints, setFittedPoints] = useState(initialPoints);
  const [movedViewport, setMovedViewport] = useState<Viewport | null>(null);

  const frame = { ...size, ...insets };
  const viewport = movedViewport ?? fitViewport(fittedPoints, frame);
  const getPosition = (point: GeoPoint) => projectPoint(point, viewport, frame);
  const gestureProps = useMapGestures((update) =>
    setMovedViewport((current) => update(current ?? viewport)),
  );

  useImperativeHandle(ref, () => ({
    fitToPoints(points) {
      setFittedPoints(points);
      setMovedViewport(null);
    },
  }));

  return (
    <View
      style={styles.map}
      onLayout={(event) => setSize(event.nativeEvent.layout)}
      {...(isInteractive && gestureProps)}
    >
      <Svg width={size.width} height={size.height} style={StyleSheet.absoluteFill} aria-hidden>
        <StreetGrid viewport={viewport} frame={frame} />
        {userFix && (
          <Circle
            cx={getPosition(userFix).x}
            cy={getPosition(userFix).y}
            r={(userFix.accuracyM ?? 0) / viewport.metersPerPixel}
            fill={mapColors.accuracyCircle}
          />
        )}
        {dashedLine && (
          <Polyline
            points={dashedLine
              .map(getPosition)
              .map(({ x, y }) => `${x},${y}`)
              .join(' ')}
            fill="none"
            stroke={mapColors.dashedLine}
            strokeWidth={DASHED_LINE.width}
            strokeDasharray={DASHED_LINE.pattern}
          />
        )}
      </Svg>

      {userFix && (
        <Anchor position={getPosition(userFix)} zIndex={POSITION_Z_INDEX}>
          <PositionDot />
        </Anchor>
      )}
      {markers.map((marker) => (
        <Anchor key={marker.id} position={getPosition(marker.point)} zIndex={marker.zIndex}>
          <Pressable
            role={marker.onPress ? 'button' : 'img'}
            aria-label={marker.accessibilityLabel}
            onPress={marker.onPress}
          >
            <MarkerSnapshot key={marker.appearanceKey} content={marker.content} />
          </Pressable>
        </Anchor>
      ))}
    </View>
  );
}

/** Keeps its first `content`, as a native marker does, so that a stale `appearanceKey` shows. */
function MarkerSnapshot({ content }: { content: ReactNode }) {
  const [firstContent] = useState(content);

  return firstContent;
}

interface AnchorProps {
  position: Vector;
  zIndex?: number;
  children: ReactNode;
}

/** Centres `children` on `position`. */
function Anchor({ position, zIndex, children }: AnchorProps) {
  return (
    <View style={[styles.anchor, { left: position.x, top: position.y, zIndex }]}>{children}</View>
  );
}

const styles = StyleSheet.create({
  map: { flex: 1, overflow: 'hidden', userSelect: 'none' },
  anchor: {
    position: 'absolute',
    pointerEvents: 'box-none',
    transform: [{ translateX: '-50%' }, { translateY: '-50%' }],
  },
});
