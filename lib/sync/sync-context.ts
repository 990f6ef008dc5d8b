import type { ApiClient } from '@/lib/api/client';
import type { User } from '@/lib/api/generated';
import type { Database } from '@/lib/db/database';
import type { DeviceServices, PhotoFileStore } from '@/lib/device/services';

import type { SyncStatusStore } from './sync-status';

export interface SyncDependencies extends Pick<
  DeviceServices,
  'connectivity' | 'lifecycle' | 'preferences'
> {
  user: User;
  database: Database;
  api: ApiClient;
  photoFiles: PhotoFileStore;
}

/** What each step of a sync receives from the engine. */
export interface SyncContext extends SyncDependencies {
  status: SyncStatusStore;
  /** Aborted when the engine stops. */
  signal: AbortSignal;
}
