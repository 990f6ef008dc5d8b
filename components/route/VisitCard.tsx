import { memo } from 'react';
import { StyleSheet, View } from 'react-native';

import { PromiseChip } from '@/components/credit/PromiseFollowUp';
import { AppText } from '@/components/ui/AppText';
import { Card } from '@/components/ui/Card';
import { Chip, ChipRow } from '@/components/ui/Chip';
import { TextTile } from '@/components/ui/Tile';
import { spacing } from '@/constants/spacing';
import { fonts } from '@/constants/typography';
import { useTranslation } from '@/hooks/translation';
import { useIsNarrowWindow } from '@/hooks/window';
import type { VisitSummary } from '@/lib/db/route-view';
import type { GeoPoint } from '@/lib/domain/distance';
import { formatMoney } from '@/lib/domain/money';
import { getPromiseFollowUp } from '@/lib/domain/promise-follow-up';

import { DaysPastDueChip, VisitStatusChip } from './VisitChips';
import { formatVisitAddress } from './visit-address';

interface VisitCardProps {
  visit: VisitSummary;
  number: number;
  isNext: boolean;
  today: string;
  position: GeoPoint | null;
  onOpen: (visitId: string) => void;
}

export const VisitCard = memo(function VisitCard({
  visit,
  number,
  isNext,
  today,
  position,
  onOpen,
}: VisitCardProps) {
  const { t } = useTranslation();
  const isNarrow = useIsNarrowWindow();
  const { borrower, credit, latestPromise } = visit;
  const statusChip = <VisitStatusChip status={visit.status} />;

  return (
    <Card onPress={() => onOpen(visit.id)} style={styles.card}>
      <View style={styles.heading}>
        <TextTile text={String(number)} tone={isNext ? 'primary' : 'neutral'} />
        <View style={styles.fill}>
          <View style={styles.nameRow}>
            <AppText variant="item" style={styles.name}>
              {borrower.fullName}
            </AppText>
            {!isNarrow && statusChip}
          </View>
          <AppText variant="caption">{formatVisitAddress(visit, position, t)}</AppText>
        </View>
      </View>
      <ChipRow>
        {isNarrow && statusChip}
        <DaysPastDueChip dayCount={credit.daysPastDue} />
        {latestPromise && (
          <PromiseChip followUp={getPromiseFollowUp(latestPromise, visit, today)} />
        )}
        {visit.hasDraft && <Chip tone="info" icon="create" label={t('route.card.draft')} />}
        {visit.notice === 'received' && <Chip tone="info" label={t('route.card.received')} />}
        <AppText variant="item" style={styles.balance}>
          {formatMoney(credit.balanceCents)}
        </AppText>
      </ChipRow>
    </Card>
  );
});

const styles = StyleSheet.create({
  card: { gap: 10, paddingVertical: 14 },
  heading: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  fill: { flex: 1 },
  nameRow: { flexDirection: 'row', alignItems: 'flex-start', gap: spacing.sm },
  name: { flex: 1, alignSelf: 'center' },
  balance: { marginLeft: 'auto', fontFamily: fonts.bold },
});
