import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Card } from '@/components/ui/Card';
import { tones } from '@/constants/colors';
import { spacing } from '@/constants/spacing';
import { useTranslation } from '@/hooks/translation';
import { useIsNarrowWindow } from '@/hooks/window';
import type { LocationFix } from '@/lib/device/services';
import { computeDistanceM, formatDistance, type GeoPoint } from '@/lib/domain/distance';
import { isSignalWeak } from '@/lib/domain/fix-quality';

interface MetricCardProps {
  label: string;
  value: string | null;
  color?: string;
}

function MetricCard({ label, value, color }: MetricCardProps) {
  const isNarrowWindow = useIsNarrowWindow();

  return (
    <Card accessible style={styles.card}>
      <AppText variant="label">{label}</AppText>
      <AppText variant={isNarrowWindow ? 'heading' : 'title'} color={color}>
        {value ?? '—'}
      </AppText>
    </Card>
  );
}

interface FixMetricsProps {
  fix: LocationFix | null;
  registeredPoint: GeoPoint | null;
  distanceLabel: string;
}

export function FixMetrics({ fix, registeredPoint, distanceLabel }: FixMetricsProps) {
  const { t } = useTranslation();
  const accuracyM = fix?.accuracyM ?? null;

  return (
    <View style={styles.row}>
      <MetricCard
        label={t('location.accuracy')}
        value={accuracyM === null ? null : `±\u00A0${formatDistance(accuracyM)}`}
        color={isSignalWeak(accuracyM) ? tones.warning.foreground : undefined}
      />
      {registeredPoint && (
        <MetricCard
          label={distanceLabel}
          value={fix && formatDistance(computeDistanceM(fix, registeredPoint))}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
  card: { flexGrow: 1, minWidth: '45%', gap: 0, paddingVertical: 14 },
});
