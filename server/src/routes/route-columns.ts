import { sql } from 'drizzle-orm';
import { routes } from '../database/schema/index.js';
import type { RouteStatus } from './routes.schemas.js';

export const routeColumns = {
  id: routes.id,
  collectorId: routes.collectorId,
  date: routes.date,
  downloadedAt: routes.downloadedAt,
  closesAt: routes.closesAt,
  // There is no ELSE, so that the status is null where an outer join finds no route.
  status: sql<RouteStatus>`case
    when ${routes.closesAt} <= now() then 'closed'
    when ${routes.downloadedAt} is not null then 'downloaded'
    when ${routes.id} is not null then 'assigned'
  end`,
};
