import { StyleSheet } from 'react-native';

import { OUTCOME_STYLES } from '@/components/outcome-styles';
import { PhotoThumbnail } from '@/components/PhotoThumbnail';
import { ListRow } from '@/components/ui/ListRow';
import { IconTile, TILE_SIZE } from '@/components/ui/Tile';
import { useSession } from '@/context/session';
import { useTranslation } from '@/hooks/translation';
import type { QueueEntry } from '@/lib/db/queue-view';
import { getLocalDate, getLocalTime } from '@/lib/domain/dates';
import type { Translator } from '@/lib/i18n/translator';

import { getEntryTitle } from './entry-title';
import { SyncStateChip } from './SyncStateChip';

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

export function QueueEntryRow({ entry, isPadded }: { entry: QueueEntry; isPadded?: boolean }) {
  const translator = useTranslation();
  const { user } = useSession();

  return (
    <ListRow
      accessible
      title={getEntryTitle(entry, translator.t)}
      subtitle={`${entry.borrowerName} · ${getDetail(entry, user.timeZone, translator)}`}
      leading={<EntryTile entry={entry} />}
      trailing={<SyncStateChip syncState={entry.syncState} />}
      isPadded={isPadded}
    />
  );
}

const styles = StyleSheet.create({
  thumbnail: { width: TILE_SIZE },
});
