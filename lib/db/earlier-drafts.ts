import { eq, ne } from 'drizzle-orm';

import type { Database } from './database';
import { borrowers, credits, drafts, routes, visits } from './schema';

/** Lists the drafts whose visits are not on the route of `today`, oldest route first. */
export function listEarlierDrafts(database: Database, today: string) {
  return database.read((db) =>
    db
      .select({ visitId: visits.id, routeDate: routes.date, borrowerName: borrowers.fullName })
      .from(drafts)
      .innerJoin(visits, eq(visits.id, drafts.visitId))
      .innerJoin(routes, eq(routes.id, visits.routeId))
      .innerJoin(credits, eq(credits.id, visits.creditId))
      .innerJoin(borrowers, eq(borrowers.id, credits.borrowerId))
      .where(ne(routes.date, today))
      .orderBy(routes.date, visits.order),
  );
}
