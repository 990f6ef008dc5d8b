import { findRoute, storeRouteBundle, storeRouteStatus } from '@/lib/db/routes';
import { getLocalDate } from '@/lib/domain/dates';

import type { SyncContext } from './sync-context';

/** Updates today's route, if the collector has downloaded it, and merges in any new visit. */
export async function pullRouteStatus(context: SyncContext): Promise<void> {
  const { user, database, api, status, signal } = context;
  const date = getLocalDate(Date.now(), user.timeZone);

  // Requested without a stored route too, because this is how the app learns of a disabled account.
  const report = await api.getRouteStatus(date, signal);

  if (!(await database.read((db) => findRoute(db, { collectorId: user.id, date })))) {
    return;
  }

  const { hasMissingVisits } = await storeRouteStatus(database, report);

  if (hasMissingVisits) {
    await storeRouteBundle(database, await api.getRoute({ date }, signal));
  }

  await status.getState().recordSync();
}
