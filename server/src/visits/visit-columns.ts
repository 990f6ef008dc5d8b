import { visits } from '../database/schema/index.js';

export const visitColumns = {
  id: visits.id,
  routeId: visits.routeId,
  creditId: visits.creditId,
  order: visits.order,
  status: visits.status,
  updatedAt: visits.updatedAt,
};
