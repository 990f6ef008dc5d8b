import { ApiRequestError } from '@/lib/api/api-error';
import { getReviewList, storeReviewPage } from '@/lib/db/reviews';
import { storeRouteBundle, type RouteKey } from '@/lib/db/routes';
import type { ReviewStatus } from '@/lib/db/schema';
import { routeRefusalSchema, storeRouteLookup, storeTeamSummary } from '@/lib/db/team';

import type { SyncDependencies } from './sync-context';

export interface DownloadContext extends Pick<SyncDependencies, 'user' | 'database' | 'api'> {
  signal?: AbortSignal;
}

export async function downloadTeamSummary(
  { database, api, signal }: DownloadContext,
  date: string,
): Promise<void> {
  await storeTeamSummary(database, await api.getTeamSummary(date, signal));
}

export async function downloadCollectorRoute(
  { database, api, signal }: DownloadContext,
  { collectorId, date }: RouteKey,
): Promise<void> {
  const key = { collectorId, date };

  try {
    await storeRouteBundle(database, await api.getRoute(key, signal));
    await storeRouteLookup(database, key, { refusal: null });
  } catch (error) {
    const refusal =
      error instanceof ApiRequestError && routeRefusalSchema.safeParse(error.code).data;

    if (!refusal) {
      throw error;
    }

    await storeRouteLookup(database, key, { refusal });
  }
}

/** Downloads as many pages as the stored list has, so that the list keeps its scroll position. */
export async function downloadReviewList(
  { user, database, api, signal }: DownloadContext,
  status: ReviewStatus,
): Promise<void> {
  const storedCount = (await getReviewList(database, status))?.items.length ?? 0;
  let page = await api.listFlaggedProcedures({ status }, signal);

  while (page.nextCursor !== null && page.items.length < storedCount) {
    const nextPage = await api.listFlaggedProcedures({ status, cursor: page.nextCursor }, signal);

    page = { ...nextPage, items: [...page.items, ...nextPage.items] };
  }

  await storeReviewPage(database, { status, page, mode: 'replace', timeZone: user.timeZone });
}

export async function downloadReviewPage(
  { user, database, api }: DownloadContext,
  status: ReviewStatus,
  cursor: string,
): Promise<void> {
  const page = await api.listFlaggedProcedures({ status, cursor });

  await storeReviewPage(database, { status, page, mode: 'append', timeZone: user.timeZone });
}
