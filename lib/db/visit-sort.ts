import { eq } from 'drizzle-orm';

import type { VisitSort } from '@/lib/domain/visit-sort';

import type { Database } from './database';
import { routes } from './schema';

export function saveVisitSort(
  database: Database,
  routeId: string,
  visitSort: VisitSort,
): Promise<void> {
  return database.write(async (db, markChanged) => {
    await db.update(routes).set({ visitSort }).where(eq(routes.id, routeId));
    markChanged('routes');
  });
}
