import { memo } from 'react';
import { StyleSheet, View } from 'react-native';

import { PhotoThumbnail } from '@/components/PhotoThumbnail';
import { OUTCOME_STYLES } from '@/components/outcome-styles';
import { ListRow } from '@/components/ui/ListRow';
import { IconTile, TILE_SIZE } from '@/components/ui/Tile';
import { spacing } from '@/constants/spacing';
import { useSession } from '@/context/session';
import { useTranslation } from '@/hooks/translation';
import { useIsNarrowWindow } from '@/hooks/window';
import type { QueueEntry } from '@/lib/db/queue-view';
import { getLocalDate, getLocalTime } from '@/lib/domain/dates';
import type { Translator } from '@/lib/i18n/translator';

import { SyncStateChip } from './SyncStateChip';
import { getEntryTitle } from './entry-title';

const BYTES_PER_KB = 1000;

function EntryTile({ entry }: { entry: QueueEntry }) {
  if (entry.photo) {
    return <PhotoThumbnail photo={entry.photo} style={styles.thumbnail} />;
  }

  if (entry.outcome) {
    return <IconTile {...OUTCOME_STYLES[entry.outcome]} />;
  }

  return <IconTile icon="location" />;
}

function getDetail(entry: QueueEntry, timeZone: string, { t, formatDateTime }: Translator): string {
  if (entry.retryAtMs !== null) {
    return t('sync.nextRetry', { time: getLocalTime(entry.retryAtMs, timeZone) });
  }

  if (entry.photo?.sizeBytes) {
    return `${Math.ceil(entry.photo.sizeBytes / BYTES_PER_KB)}\u00A0KB`;
  }

  const isFromToday =
    getLocalDate(entry.createdAt, timeZone) === getLocalDate(Date.now(), timeZone);

  return isFromToday
    ? getLocalTime(entry.createdAt, timeZone)
    : formatDateTime(entry.createdAt, timeZone);
}

interface QueueEntryRowProps {
  entry: QueueEntry;
  isPadded?: boolean;
}

export const QueueEntryRow = memo(function QueueEntryRow({
  entry,
  isPadded = true,
}: QueueEntryRowProps) {
  const translator = useTranslation();
  const { user } = useSession();
  const isNarrowWindow = useIsNarrowWindow();
  const chip = <SyncStateChip syncState={entry.syncState} />;

  return (
    <View accessible style={isPadded && styles.padded}>
      <ListRow
        title={getEntryTitle(entry, translator.t)}
        subtitle={`${entry.borrowerName} · ${getDetail(entry, user.timeZone, translator)}`}
        leading={<EntryTile entry={entry} />}
        trailing={!isNarrowWindow && chip}
        isPadded={false}
      />
      {isNarrowWindow && <View style={styles.chipLine}>{chip}</View>}
    </View>
  );
});

const styles = StyleSheet.create({
  padded: { paddingVertical: spacing.md },
  thumbnail: { width: TILE_SIZE },
  chipLine: { alignItems: 'flex-start', marginLeft: TILE_SIZE + spacing.md, marginTop: spacing.sm },
});
