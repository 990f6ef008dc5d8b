import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { ListRow } from '@/components/ui/ListRow';
import { tones } from '@/constants/colors';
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
    <ListRow accessible title={line.concept} subtitle={formatDate(line.date)} trailing={amounts} />
  );
}

const styles = StyleSheet.create({
  amounts: { alignItems: 'flex-end' },
});
