import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { tones } from '@/constants/colors';
import { spacing } from '@/constants/spacing';
import { useTranslation } from '@/hooks/translation';
import type { StatementLine } from '@/lib/api/generated';
import { formatMoney } from '@/lib/domain/money';

function formatBalanceChange(cents: number): string {
  return `${cents > 0 ? '+' : ''}${formatMoney(cents)}`;
}

export function StatementLineRow({ line }: { line: StatementLine }) {
  const { formatDate } = useTranslation();
  const { chargeCents, paymentCents } = line;

  const amounts = (
    <View style={styles.amounts}>
      {chargeCents !== 0 && <AppText variant="item">{formatBalanceChange(chargeCents)}</AppText>}
      {paymentCents !== 0 && (
        <AppText variant="item" color={tones.success.foreground}>
          {formatBalanceChange(-paymentCents)}
        </AppText>
      )}
      <AppText variant="caption">{formatMoney(line.runningBalanceCents)}</AppText>
    </View>
  );

  return (
    <View accessible style={styles.row}>
      <View style={styles.concept}>
        <AppText variant="item">{line.concept}</AppText>
        <AppText variant="caption">{formatDate(line.date)}</AppText>
      </View>
      {amounts}
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'flex-end',
    columnGap: spacing.md,
    paddingVertical: spacing.md,
  },
  // Amounts that leave the concept less than this width move to their own line.
  concept: { flexGrow: 1, flexBasis: 120 },
  amounts: { alignItems: 'flex-end' },
});
