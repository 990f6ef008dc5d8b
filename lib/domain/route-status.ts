import type { Route, RouteStatus } from '@/lib/api/generated';

const RETENTION_MS = 7 * 24 * 60 * 60 * 1000;

export type RouteTimes = Pick<Route, 'closesAt' | 'downloadedAt'>;

export function getRouteStatus(route: RouteTimes, nowMs: number): RouteStatus {
  if (Date.parse(route.closesAt) <= nowMs) {
    return 'closed';
  }

  return route.downloadedAt === null ? 'assigned' : 'downloaded';
}

/** The data of a route that closed at or before the returned instant is due for deletion. */
export function getRetentionCutoff(nowMs: number): string {
  return new Date(nowMs - RETENTION_MS).toISOString();
}
