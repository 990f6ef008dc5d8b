import { View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Card } from '@/components/ui/Card';
import { Divider } from '@/components/ui/Divider';
import { LargeAmount } from '@/components/ui/LargeAmount';
import { StatRow } from '@/components/ui/StatRow';
import { colors } from '@/constants/colors';
import { useTranslation } from '@/hooks/translation';
import type { Credit } from '@/lib/api/generated';
import { formatMoney } from '@/lib/domain/money';

export function BalanceCard({ credit }: { credit: Credit }) {
  const { t, formatDate } = useTranslation();
  const { pastDueCents, lastPaymentOn, lastPaymentCents } = credit;

  const pastDue = {
    label: t('credit.account.pastDue'),
    value: formatMoney(pastDueCents),
    valueColor: pastDueCents > 0 ? colors.onPrimaryDanger : colors.onPrimary,
  };
  const daysPastDue = {
    label: t('credit.account.daysPastDue'),
    value: t('credit.account.dayCount', { count: credit.daysPastDue }),
  };
  const lastPayment = {
    label:
      lastPaymentOn === null
        ? t('credit.account.lastPayment')
        : t('credit.account.paidOn', { date: formatDate(lastPaymentOn) }),
    value: lastPaymentCents === null ? t('credit.account.noRecord') : formatMoney(lastPaymentCents),
  };

  return (
    <Card variant="summary">
      <View accessible>
        <AppText variant="caption" color={colors.onPrimarySecondary}>
          {t('credit.account.balanceAsOf', { date: formatDate(credit.balanceAsOfDate) })}
        </AppText>
        <LargeAmount cents={credit.balanceCents} variant="display" color={colors.onPrimary} />
      </View>
      <Divider color={colors.onPrimaryControl} />
      <StatRow stats={[pastDue, daysPastDue, lastPayment]} />
    </Card>
  );
}
