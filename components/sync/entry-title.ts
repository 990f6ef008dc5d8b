import type { QueueEntry } from '@/lib/db/queue-view';
import type { Translator } from '@/lib/i18n/translator';

export function getEntryTitle(
  { outcome, photo, guaranteeId }: QueueEntry,
  t: Translator['t'],
): string {
  if (outcome) {
    return t('sync.procedureTitle', { outcome: t(`terms.outcome.${outcome}`).toLowerCase() });
  }

  if (photo) {
    return t(`sync.photoTitle.${photo.tag}`);
  }

  return t(guaranteeId === null ? 'sync.locationTitle.borrower' : 'sync.locationTitle.guarantee');
}
