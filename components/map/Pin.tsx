import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Icon, type IconName } from '@/components/ui/Icon';
import { GUARANTEE_ICONS, VISIT_STATUS_STYLES } from '@/components/visit-styles';
import { colors, shadows, tones } from '@/constants/colors';
import { radius, spacing } from '@/constants/spacing';
import { fonts } from '@/constants/typography';
import type { GuaranteeKind, VisitStatus } from '@/lib/api/generated';

export const PIN_COLORS: Record<VisitStatus | 'guarantee', string> = {
  pending: colors.primary,
  visited: tones.success.foreground,
  not_located: tones.danger.foreground,
  reassigned: colors.textSecondary,
  guarantee: tones.promise.foreground,
};

interface VisitPinProps {
  status: VisitStatus;
  /** Without a number, a pending visit's pin shows a person. */
  number?: number;
  isLarge?: boolean;
}

export function VisitPin({ status, number, isLarge = false }: VisitPinProps) {
  const icon = VISIT_STATUS_STYLES[status].icon ?? (number === undefined ? 'person' : undefined);

  return (
    <View style={styles.shadowArea}>
      <View style={[styles.pin, isLarge && styles.large, { backgroundColor: PIN_COLORS[status] }]}>
        {icon ? (
          <Icon name={icon} size={isLarge ? 20 : 16} color={colors.onPrimary} />
        ) : (
          <AppText
            variant="caption"
            color={colors.onPrimary}
            allowFontScaling={false}
            style={styles.number}
          >
            {number}
          </AppText>
        )}
      </View>
    </View>
  );
}

export function SquarePin({ icon, color }: { icon: IconName; color: string }) {
  return (
    <View style={styles.shadowArea}>
      <View style={[styles.pin, styles.square, { backgroundColor: color }]}>
        <Icon name={icon} size={16} color={colors.onPrimary} />
      </View>
    </View>
  );
}

export function GuaranteePin({ kind }: { kind: GuaranteeKind }) {
  return <SquarePin icon={GUARANTEE_ICONS[kind]} color={PIN_COLORS.guarantee} />;
}

/** A guarantee is often at the borrower's address. The stem lifts its pin above the visit's. */
export function RaisedGuaranteePin({ kind }: { kind: GuaranteeKind }) {
  return (
    <View style={styles.raised}>
      <View style={styles.stem} />
      <GuaranteePin kind={kind} />
    </View>
  );
}

const styles = StyleSheet.create({
  // Android clips a marker to its view, so the shadow needs padding.
  shadowArea: { padding: 10 },
  pin: {
    minWidth: 28,
    height: 28,
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: 3,
    borderColor: colors.card,
    borderWidth: 2,
    borderRadius: radius.sheet,
    boxShadow: shadows.pin,
  },
  large: { minWidth: 38, height: 38 },
  square: { borderRadius: radius.tile },
  number: { fontFamily: fonts.bold },
  // A marker is centred on its point, so the stem ends at half of this height.
  raised: { height: 108, alignItems: 'center' },
  stem: {
    position: 'absolute',
    top: spacing.xl,
    bottom: '50%',
    width: 3,
    borderRadius: 2,
    backgroundColor: PIN_COLORS.guarantee,
  },
});
