import { StyleSheet, View } from 'react-native';

import { OfferSummary } from '@/components/credit/OfferSummary';
import { AppText } from '@/components/ui/AppText';
import { DetailRow } from '@/components/ui/DetailRow';
import { Icon } from '@/components/ui/Icon';
import { ListRow } from '@/components/ui/ListRow';
import { RowGroup } from '@/components/ui/RowGroup';
import { IconTile } from '@/components/ui/Tile';
import { spacing } from '@/constants/spacing';
import { useOpenVisit } from '@/hooks/open-visit';
import { useTranslation } from '@/hooks/translation';
import type { ProcedureDetail } from '@/lib/db/procedure-detail';
import { formatMoney } from '@/lib/domain/money';

/** The borrower, and what the collector entered in the form. */
export function ProcedureResultCard({ detail }: { detail: ProcedureDetail }) {
  const { t, formatDate } = useTranslation();
  const openVisit = useOpenVisit();
  const { procedure, borrower, isVisitStored } = detail;
  const { creditId, visitId, contactPerson, promiseCents, promiseDate, notes, offer } = procedure;

  return (
    <RowGroup>
      <ListRow
        title={borrower.fullName}
        subtitle={t('supervisor.procedure.credit', { creditId })}
        leading={<IconTile icon="person" />}
        trailing={isVisitStored && <Icon name="chevron-forward" />}
        onPress={isVisitStored ? () => openVisit(visitId) : undefined}
      />
      {contactPerson !== null && (
        <DetailRow label={t('procedure.contactPerson')} value={contactPerson} />
      )}
      {promiseCents !== null && (
        <DetailRow label={t('procedure.promiseAmount')} value={formatMoney(promiseCents)} />
      )}
      {promiseDate !== null && (
        <DetailRow label={t('procedure.promiseDate')} value={formatDate(promiseDate)} />
      )}
      {notes !== '' && <AppText style={styles.row}>{notes}</AppText>}
      {offer && (
        <View style={styles.row}>
          <OfferSummary offer={offer} />
        </View>
      )}
    </RowGroup>
  );
}

const styles = StyleSheet.create({
  row: { paddingVertical: spacing.md },
});
