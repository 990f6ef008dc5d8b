import { hasUnsyncedProcedures } from '@/lib/db/queue-counts';
import { storeRouteBundle } from '@/lib/db/routes';

import type { SyncContext } from './sync-context';

/** `blocked`: the route has an unsynced procedure, so the user must sync first. */
export type DownloadResult = 'downloaded' | 'blocked';

export async function downloadRoute(context: SyncContext, date: string): Promise<DownloadResult> {
  const { user, database, api, status, signal } = context;

  if (await hasUnsyncedProcedures(database, { collectorId: user.id, date })) {
    return 'blocked';
  }

  await storeRouteBundle(database, await api.getRoute({ date }, signal));
  await status.getState().recordSync();

  return 'downloaded';
}
