import { Inject, Injectable } from '@nestjs/common';
import { and, eq, gt, sql } from 'drizzle-orm';
import { type Database, runTransaction } from '../database/database.js';
import { DATABASE } from '../database/database.module.js';
import { NOW } from '../database/schema/columns.js';
import { routes } from '../database/schema/index.js';
import { LOCK_ROUTES } from './lock-routes.js';

@Injectable()
export class RouteClosingService {
  constructor(@Inject(DATABASE) private readonly db: Database) {}

  /** Closes the open routes of `date`, or only one collector's, and returns how many it closed. */
  closeRoutes(date: string, collectorId?: string): Promise<number> {
    return runTransaction(this.db, async (transaction) => {
      await transaction.execute(LOCK_ROUTES);

      const closedRoutes = await transaction
        .update(routes)
        // The column would round to the nearest millisecond, which can lie in the future.
        .set({ closesAt: sql`date_trunc('milliseconds', now())` })
        .where(
          and(
            eq(routes.date, date),
            gt(routes.closesAt, NOW),
            collectorId === undefined ? undefined : eq(routes.collectorId, collectorId),
          ),
        )
        .returning({ id: routes.id });

      return closedRoutes.length;
    });
  }
}
