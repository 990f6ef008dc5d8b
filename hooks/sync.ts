import { useQuery } from '@tanstack/react-query';
import { useStore } from 'zustand';

import { useShowToast } from '@/components/ui/Toast';
import { useSession } from '@/context/session';
import { createQueryKey } from '@/lib/db/query-client';
import { countUnsyncedWork } from '@/lib/db/queue-counts';
import { discardFailedItem } from '@/lib/db/queue-discard';
import { listQueueEntries } from '@/lib/db/queue-view';
import { getStartOfDate } from '@/lib/domain/dates';
import type { SyncStatus } from '@/lib/sync/sync-status';

import { useToday } from './clock';
import { useSaveMutation } from './save-mutation';
import { useTranslation } from './translation';

export function useSyncStatus<Value>(selectValue: (status: SyncStatus) => Value): Value {
  return useStore(useSession().syncEngine.status, selectValue);
}

export function useUnsyncedWorkQuery() {
  const { database } = useSession();

  return useQuery({
    queryKey: createQueryKey('queue', 'counts'),
    queryFn: () => countUnsyncedWork(database),
  });
}

/** The unsynced items and those that were synced today. */
export function useQueueQuery() {
  const { user, database } = useSession();
  const today = useToday();

  return useQuery({
    queryKey: createQueryKey('queue', 'entries', today),
    queryFn: () => listQueueEntries(database, getStartOfDate(today, user.timeZone)),
    // A list that is kept while its screen is covered would be drawn first, with outdated states.
    gcTime: 0,
  });
}

/** Sends one item now, or every unsynced item without `itemId`. Pending until the sync ends. */
export function useRetryMutation(itemId?: string) {
  const { syncEngine } = useSession();
  const { t } = useTranslation();
  const showToast = useShowToast();

  return useSaveMutation(async () => {
    await syncEngine.retryItems(itemId);

    // Nothing else changes on the screen when the phone is offline.
    if (!syncEngine.status.getState().isOnline) {
      showToast('warning', t('sync.stillOffline'));
    }
  });
}

export function useDiscardItemMutation() {
  const session = useSession();

  return useSaveMutation((itemId: string) => discardFailedItem(session, itemId));
}
