import { useEffect, useEffectEvent, useRef, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { SquarePin } from '@/components/map/Pin';
import { AppText } from '@/components/ui/AppText';
import { Icon } from '@/components/ui/Icon';
import { colors, tones } from '@/constants/colors';
import { POSITION_Z_INDEX } from '@/constants/map';
import { radius, spacing } from '@/constants/spacing';
import { useServices } from '@/context/services';
import { useTranslation } from '@/hooks/translation';
import type { LocationFix, MapHandle, MapMarker } from '@/lib/device/services';
import type { GeoPoint } from '@/lib/domain/distance';

interface FixMapProps {
  fix: LocationFix | null;
  registeredPoint: GeoPoint | null;
  registeredPin: ReactElement;
  capturedPoint: GeoPoint | null;
}

/** Renders nothing in a build without a map. */
export function FixMap({ fix, registeredPoint, registeredPin, capturedPoint }: FixMapProps) {
  const { MapView } = useServices();
  const { t } = useTranslation();
  const mapRef = useRef<MapHandle>(null);

  const points = [fix, registeredPoint, capturedPoint].filter((point) => point !== null);
  const fitToPoints = useEffectEvent(() => mapRef.current?.fitToPoints(points));
  // Four decimals are about 11 m, so the map ignores most GPS jitter.
  const fixCell = fix && `${fix.lat.toFixed(4)},${fix.lng.toFixed(4)}`;

  useEffect(() => fitToPoints(), [fixCell]);

  if (MapView === null) {
    return null;
  }

  const markers = [
    {
      id: 'registered',
      point: registeredPoint,
      accessibilityLabel: t('location.registeredPin'),
      content: registeredPin,
    },
    {
      id: 'captured',
      point: capturedPoint,
      accessibilityLabel: t('location.capturedPin'),
      content: <SquarePin icon="location" color={tones.success.foreground} />,
    },
  ].flatMap<MapMarker>(({ point, ...marker }) =>
    point ? { ...marker, point, appearanceKey: marker.id, zIndex: POSITION_Z_INDEX + 1 } : [],
  );

  if (points.length === 0) {
    return (
      <View style={[styles.frame, styles.placeholder]}>
        <Icon name="locate" size={40} color={colors.textSecondary} />
        <AppText color={colors.textSecondary} style={styles.placeholderText}>
          {t('location.mapPlaceholder')}
        </AppText>
      </View>
    );
  }

  return (
    <View style={styles.frame}>
      <MapView
        ref={mapRef}
        markers={markers}
        initialPoints={points}
        userFix={fix}
        isInteractive={false}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  frame: {
    flexGrow: 1,
    minHeight: 176,
    overflow: 'hidden',
    backgroundColor: colors.track,
    borderColor: colors.border,
    borderWidth: 1,
    borderRadius: radius.summary,
  },
  placeholder: {
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    padding: spacing.lg,
  },
  placeholderText: { textAlign: 'center' },
});
