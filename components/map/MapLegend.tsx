import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Card } from '@/components/ui/Card';
import { Icon, type IconName } from '@/components/ui/Icon';
import { VISIT_STATUS_STYLES } from '@/components/visit-styles';
import { colors } from '@/constants/colors';
import { radius, spacing } from '@/constants/spacing';
import { fonts } from '@/constants/typography';
import { useTranslation } from '@/hooks/translation';
import { zVisitStatus } from '@/lib/api/generated/zod.gen';
import type { RouteView } from '@/lib/db/route-view';

import { PIN_COLORS } from './Pin';

interface LegendEntryProps {
  label: string;
  color: string;
  icon?: IconName;
  isSquare?: boolean;
}

function LegendEntry({ label, color, icon, isSquare = false }: LegendEntryProps) {
  return (
    <View style={styles.entry}>
      <View style={[styles.swatch, isSquare && styles.square, { backgroundColor: color }]}>
        {icon && <Icon name={icon} size={10} color={colors.onPrimary} />}
      </View>
      <AppText variant="chip" style={styles.label}>
        {label}
      </AppText>
    </View>
  );
}

/** Lists only the kinds of pin that the route has, which leaves more of the map in view. */
export function MapLegend({ view: { visits, guaranteePins } }: { view: RouteView }) {
  const { t } = useTranslation();
  const hasGuarantees = guaranteePins.length > 0;
  const statuses = zVisitStatus.options.filter((status) =>
    visits.some((visit) => visit.point && visit.status === status),
  );

  if (statuses.length === 0 && !hasGuarantees) {
    return null;
  }

  return (
    <Card style={styles.legend}>
      {statuses.map((status) => (
        <LegendEntry
          key={status}
          label={t(`terms.visitStatus.${status}`)}
          color={PIN_COLORS[status]}
          icon={VISIT_STATUS_STYLES[status].icon}
        />
      ))}
      {hasGuarantees && (
        <LegendEntry isSquare label={t('map.guarantee')} color={PIN_COLORS.guarantee} />
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  legend: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-evenly',
    columnGap: spacing.sm,
    rowGap: 6,
    paddingHorizontal: spacing.sm,
    paddingVertical: spacing.md,
  },
  entry: { flexDirection: 'row', alignItems: 'center', gap: spacing.xs },
  swatch: {
    width: 14,
    height: 14,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.chip,
  },
  square: { borderRadius: 4 },
  label: { fontFamily: fonts.medium },
});
