import { View } from 'react-native';

import { OUTCOME_STYLES } from '@/components/outcome-styles';
import { SyncStateChip } from '@/components/sync/SyncStateChip';
import { AppText } from '@/components/ui/AppText';
import { Card } from '@/components/ui/Card';
import { Chip, ChipRow } from '@/components/ui/Chip';
import { Icon } from '@/components/ui/Icon';
import { ListRow } from '@/components/ui/ListRow';
import { IconTile } from '@/components/ui/Tile';
import { spacing } from '@/constants/spacing';
import { useSession } from '@/context/session';
import { useTranslation } from '@/hooks/translation';
import { useIsNarrowWindow } from '@/hooks/window';
import type { StoredProcedure } from '@/lib/db/procedures';
import { formatMoney } from '@/lib/domain/money';
import type { PromiseFollowUp } from '@/lib/domain/promise-follow-up';

import { OfferSummary } from './OfferSummary';
import { ProcedurePhotos } from './ProcedurePhotos';
import { PromiseChip } from './PromiseFollowUp';
import { ReviewFlagChips } from './ReviewFlagChips';

interface ProcedureCardProps {
  procedure: StoredProcedure;
  /** Earlier visits' procedures show their sync state only while they are unsynced. */
  isOfCurrentVisit: boolean;
  /** Present when the procedure is the credit's latest promise. */
  followUp: PromiseFollowUp | null;
  onOpen?: (procedureId: string) => void;
}

export function ProcedureCard({
  procedure,
  isOfCurrentVisit,
  followUp,
  onOpen,
}: ProcedureCardProps) {
  const { t, formatDate, formatDateTime } = useTranslation();
  const { user } = useSession();
  const isNarrowWindow = useIsNarrowWindow();
  const { outcome, contactPerson, notes, promiseCents, promiseDate, offer, photos, syncState } =
    procedure;

  const author =
    procedure.collectorId === user.id ? t('credit.history.self') : procedure.collectorName;
  const isSynced = syncState === 'synced';
  const syncChip = (isOfCurrentVisit || !isSynced) && <SyncStateChip syncState={syncState} />;
  const unsyncedPhotoCount = photos.filter((photo) => photo.syncState !== 'synced').length;

  return (
    <Card>
      <ListRow
        isPadded={false}
        title={t(`terms.outcome.${outcome}`)}
        subtitle={`${formatDateTime(procedure.createdAt, user.timeZone)} · ${author}`}
        leading={<IconTile {...OUTCOME_STYLES[outcome]} />}
        trailing={onOpen ? <Icon name="chevron-forward" /> : !isNarrowWindow && syncChip}
        hitSlop={spacing.md}
        onPress={onOpen && (() => onOpen(procedure.id))}
      />
      {isNarrowWindow && !onOpen && syncChip && <ChipRow>{syncChip}</ChipRow>}
      {(notes !== '' || contactPerson !== null) && (
        <View>
          {contactPerson !== null && (
            <AppText variant="caption">
              {t('credit.history.contactPerson', { name: contactPerson })}
            </AppText>
          )}
          {notes !== '' && <AppText>{notes}</AppText>}
        </View>
      )}
      {promiseCents !== null && promiseDate !== null && (
        <ChipRow>
          <Chip
            tone="promise"
            label={t('credit.history.promise', {
              amount: formatMoney(promiseCents),
              date: formatDate(promiseDate, 'dayMonth'),
            })}
          />
          {followUp && <PromiseChip followUp={followUp} shouldShowDate={false} />}
        </ChipRow>
      )}
      {offer && <OfferSummary offer={offer} />}
      {photos.length > 0 && <ProcedurePhotos photos={photos} />}
      {isSynced && unsyncedPhotoCount > 0 && (
        <ChipRow>
          <Chip
            tone="warning"
            icon="cloud-upload-outline"
            label={t('credit.history.unsyncedPhotos', { count: unsyncedPhotoCount })}
          />
        </ChipRow>
      )}
      {procedure.reviewFlags.length > 0 && (
        <ChipRow>
          <ReviewFlagChips procedure={procedure} />
        </ChipRow>
      )}
    </Card>
  );
}
