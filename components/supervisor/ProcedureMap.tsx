import { StyleSheet, View } from 'react-native';

import { SquarePin } from '@/components/map/Pin';
import { AppText } from '@/components/ui/AppText';
import { Card } from '@/components/ui/Card';
import { Icon, type IconName } from '@/components/ui/Icon';
import { colors, tones } from '@/constants/colors';
import { spacing } from '@/constants/spacing';
import { useServices } from '@/context/services';
import { useTranslation } from '@/hooks/translation';
import type { ProcedureDetail } from '@/lib/db/procedure-detail';
import { createGeoPoint, type GeoPoint } from '@/lib/domain/distance';
import { getRegisteredPoint } from '@/lib/domain/pin-point';
import { isOffSite } from '@/lib/domain/review-flags';

interface PinDefinition {
  id: 'addressPin' | 'recordedPin';
  point: GeoPoint;
  icon: IconName;
  color: string;
}

function listPins({ procedure, borrower }: ProcedureDetail): PinDefinition[] {
  const addressPoint = getRegisteredPoint(borrower);
  const recordedPoint = createGeoPoint(procedure.lat, procedure.lng);
  const pins: PinDefinition[] = [];

  if (addressPoint) {
    pins.push({ id: 'addressPin', point: addressPoint, icon: 'home', color: colors.primary });
  }

  if (recordedPoint) {
    const color = tones[isOffSite(procedure.distanceM) ? 'danger' : 'info'].foreground;

    pins.push({ id: 'recordedPin', point: recordedPoint, icon: 'person', color });
  }

  return pins;
}

/** Renders nothing for a procedure without GPS, or in a build without a map. */
export function ProcedureMap({ detail }: { detail: ProcedureDetail }) {
  const { t } = useTranslation();
  const { MapView } = useServices();

  if (MapView === null || detail.procedure.lat === null) {
    return null;
  }

  const pins = listPins(detail);
  const points = pins.map(({ point }) => point);
  const markers = pins.map(({ id, point, icon, color }, index) => ({
    id,
    point,
    accessibilityLabel: t(`supervisor.procedure.${id}`),
    content: <SquarePin icon={icon} color={color} />,
    appearanceKey: color,
    zIndex: index,
  }));

  return (
    <Card style={styles.card}>
      <View style={styles.map}>
        <MapView
          markers={markers}
          initialPoints={points}
          dashedLine={points.length > 1 ? points : undefined}
          isInteractive={false}
        />
      </View>
      <View aria-hidden style={styles.legend}>
        {pins.map(({ id, icon, color }) => (
          <View key={id} style={styles.legendEntry}>
            <Icon name={icon} size={14} color={color} />
            <AppText variant="caption">{t(`supervisor.procedure.${id}`)}</AppText>
          </View>
        ))}
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: 0, padding: 0, overflow: 'hidden', borderColor: colors.border, borderWidth: 1 },
  map: { height: 180 },
  legend: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'center',
    columnGap: spacing.md,
    paddingVertical: spacing.sm,
  },
  legendEntry: { flexDirection: 'row', alignItems: 'center', gap: spacing.xs },
});
