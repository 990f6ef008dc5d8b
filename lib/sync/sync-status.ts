import { createStore, type StoreApi } from 'zustand';

import { logError } from '@/lib/device/error-log';
import type { KeyValueStore } from '@/lib/device/services';

export interface SyncStatus {
  isPaused: boolean;
  isOnline: boolean;
  /** True from the first upload of a drain to its last. */
  isUploading: boolean;
  /** The instant of the last successful upload, status pull or download. */
  lastSyncAt: string | null;
}

export type SyncStatusStore = StoreApi<SyncStatus & { recordSync: () => Promise<void> }>;

function getLastSyncKey(userId: string): string {
  return `lastSyncAt.${userId}`;
}

export function createSyncStatusStore(preferences: KeyValueStore, userId: string): SyncStatusStore {
  const store: SyncStatusStore = createStore((set) => ({
    isPaused: true,
    isOnline: true,
    isUploading: false,
    lastSyncAt: null,
    recordSync: () => {
      const lastSyncAt = new Date().toISOString();
      set({ lastSyncAt });

      return preferences.setItem(getLastSyncKey(userId), lastSyncAt).catch(logError);
    },
  }));

  preferences
    .getItem(getLastSyncKey(userId))
    .then((storedAt) => store.setState((state) => ({ lastSyncAt: state.lastSyncAt ?? storedAt })))
    .catch(logError);

  return store;
}

export function deleteLastSyncTime(preferences: KeyValueStore, userId: string): Promise<void> {
  return preferences.removeItem(getLastSyncKey(userId));
}
