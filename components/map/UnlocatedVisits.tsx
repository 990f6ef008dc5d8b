import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Divider } from '@/components/ui/Divider';
import { Icon } from '@/components/ui/Icon';
import { ListRow } from '@/components/ui/ListRow';
import { RowGroup } from '@/components/ui/RowGroup';
import { Sheet } from '@/components/ui/Sheet';
import { TextLink } from '@/components/ui/TextLink';
import { TextTile } from '@/components/ui/Tile';
import { VISIT_STATUS_STYLES } from '@/components/visit-styles';
import { colors } from '@/constants/colors';
import { spacing } from '@/constants/spacing';
import { useOpenVisit } from '@/hooks/open-visit';
import { useTranslation } from '@/hooks/translation';
import type { NumberedVisit } from '@/hooks/visit-sort';
import { splitAddress } from '@/lib/domain/address';

/** Counts the assigned visits that have no pin, and lists them in a sheet. */
export function UnlocatedVisits({ sortedVisits }: { sortedVisits: NumberedVisit[] }) {
  const { t } = useTranslation();
  const openVisit = useOpenVisit();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const visits = sortedVisits.filter(({ visit }) => !visit.point && visit.status !== 'reassigned');

  function selectVisit(visitId: string): void {
    setIsSheetOpen(false);
    openVisit(visitId);
  }

  if (visits.length === 0) {
    return null;
  }

  return (
    <>
      <Divider />
      <View style={styles.row}>
        <Icon name="help-circle-outline" size={18} color={colors.textSecondary} />
        <AppText variant="caption" style={styles.count}>
          {t('map.unlocated.count', { count: visits.length })}
        </AppText>
        <TextLink label={t('map.unlocated.showList')} onPress={() => setIsSheetOpen(true)} />
      </View>
      {isSheetOpen && (
        <Sheet
          title={t('map.unlocated.title')}
          subtitle={t('map.unlocated.subtitle')}
          onClose={() => setIsSheetOpen(false)}
        >
          <RowGroup>
            {visits.map(({ visit: { id, borrower, status }, number }) => (
              <ListRow
                key={id}
                title={borrower.fullName}
                subtitle={`${splitAddress(borrower.addressText).street} · ${t(`terms.visitStatus.${status}`)}`}
                leading={<TextTile text={String(number)} tone={VISIT_STATUS_STYLES[status].tone} />}
                trailing={<Icon name="chevron-forward" />}
                onPress={() => selectVisit(id)}
              />
            ))}
          </RowGroup>
        </Sheet>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  count: { flex: 1 },
});
