import { FlatList, StyleSheet, View } from 'react-native';

import { CardCell } from '@/components/ui/CardCell';
import { ListRow } from '@/components/ui/ListRow';
import { screenContentStyle } from '@/components/ui/Screen';
import { Section } from '@/components/ui/Section';
import { IconTile } from '@/components/ui/Tile';
import { spacing } from '@/constants/spacing';
import { useTranslation } from '@/hooks/translation';
import type { CreditDetail } from '@/lib/db/credits';

import { BalanceCard } from './BalanceCard';
import { StatementLineRow } from './StatementLineRow';

export function AccountTab({ detail: { credit, statementLines } }: { detail: CreditDetail }) {
  const { t } = useTranslation();

  const header = (
    <View style={styles.header}>
      <BalanceCard credit={credit} />
      <Section title={t('credit.account.statement')} />
    </View>
  );

  const emptyState = (
    <CardCell isFirst isLast>
      <ListRow
        title={t('credit.account.empty.title')}
        subtitle={t('credit.account.empty.message')}
        leading={<IconTile icon="receipt-outline" />}
      />
    </CardCell>
  );

  return (
    <FlatList
      focusable
      data={[...statementLines].reverse()}
      renderItem={({ item, index }) => (
        <CardCell isFirst={index === 0} isLast={index === statementLines.length - 1}>
          <StatementLineRow line={item} />
        </CardCell>
      )}
      ListHeaderComponent={header}
      ListEmptyComponent={emptyState}
      contentContainerStyle={[screenContentStyle, styles.content]}
    />
  );
}

const styles = StyleSheet.create({
  content: { gap: 0 },
  header: { gap: spacing.lg },
});
