import { memo, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { PromiseChip } from '@/components/credit/PromiseFollowUp';
import { AppText } from '@/components/ui/AppText';
import { Card } from '@/components/ui/Card';
import { Chip, ChipRow } from '@/components/ui/Chip';
import { TextTile } from '@/components/ui/Tile';
import { Touchable } from '@/components/ui/Touchable';
import { spacing } from '@/constants/spacing';
import { fonts } from '@/constants/typography';
import { useTranslation } from '@/hooks/translation';
import { useIsNarrowWindow } from '@/hooks/window';
import type { VisitSummary } from '@/lib/db/route-view';
import type { GeoPoint } from '@/lib/domain/distance';
import { formatMoney } from '@/lib/domain/money';
import { getPromiseFollowUp } from '@/lib/domain/promise-follow-up';

import { DaysPastDueChip, OutcomeChip, VisitStatusChip } from './VisitChips';
import { VisitHeading } from './VisitHeading';
import { formatVisitAddress } from './visit-address';

interface VisitCardProps {
  visit: VisitSummary;
  number: number;
  isNext: boolean;
  today: string;
  position: GeoPoint | null;
  onOpen: (visitId: string) => void;
  renderFooter?: (visit: VisitSummary) => ReactNode;
}

export const VisitCard = memo(function VisitCard({
  visit,
  number,
  isNext,
  today,
  position,
  onOpen,
  renderFooter,
}: VisitCardProps) {
  const { t } = useTranslation();
  const isNarrowWindow = useIsNarrowWindow();
  const { borrower, credit, outcome, latestPromise } = visit;

  const statusChip = <VisitStatusChip status={visit.status} isCompact={!isNarrowWindow} />;
  const detailChips = (
    <ChipRow>
      <DaysPastDueChip dayCount={credit.daysPastDue} />
      {outcome !== null && outcome !== 'promise' && <OutcomeChip outcome={outcome} />}
      {latestPromise && <PromiseChip followUp={getPromiseFollowUp(latestPromise, visit, today)} />}
      {visit.hasDraft && <Chip tone="info" icon="create" label={t('route.card.draft')} />}
      {visit.notice === 'received' && <Chip tone="info" label={t('route.card.received')} />}
    </ChipRow>
  );

  // A narrow card moves each group of chips one row down, so that the name keeps its width.
  return (
    <Card style={styles.card}>
      <Touchable onPress={() => onOpen(visit.id)} style={styles.content}>
        <VisitHeading
          tile={<TextTile text={String(number)} tone={isNext ? 'primary' : 'neutral'} />}
          title={borrower.fullName}
          subtitle={formatVisitAddress(visit, position, t)}
          chip={!isNarrowWindow && statusChip}
        />
        <View style={styles.balanceRow}>
          {isNarrowWindow ? statusChip : <View style={styles.chips}>{detailChips}</View>}
          <AppText variant="item" style={styles.balance}>
            {formatMoney(credit.balanceCents)}
          </AppText>
        </View>
        {isNarrowWindow && detailChips}
      </Touchable>
      {renderFooter?.(visit)}
    </Card>
  );
});

const styles = StyleSheet.create({
  card: { gap: 0, paddingVertical: 0 },
  // The negative margin extends the touch target over the card's padding.
  content: {
    gap: 10,
    marginHorizontal: -spacing.lg,
    paddingHorizontal: spacing.lg,
    paddingVertical: 14,
  },
  balanceRow: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'space-between', gap: 6 },
  chips: { flex: 1 },
  balance: { marginTop: 2, fontFamily: fonts.bold },
});
