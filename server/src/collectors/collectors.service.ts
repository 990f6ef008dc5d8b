import { Inject, Injectable } from '@nestjs/common';
import { and, count, desc, eq, exists, inArray, max, ne, type SQL, sql } from 'drizzle-orm';
import type { Database } from '../database/database.js';
import { DATABASE } from '../database/database.module.js';
import { offers, procedures, routes, users, visits } from '../database/schema/index.js';
import { ApiException } from '../errors/api-exception.js';
import { REVIEW_CONDITIONS } from '../reviews/review-conditions.js';
import { routeColumns } from '../routes/route-columns.js';
import type { TeamSummary } from './collectors.schemas.js';

export interface TeamMember {
  id: string;
  active: boolean;
  timeZone: string;
}

@Injectable()
export class CollectorsService {
  constructor(@Inject(DATABASE) private readonly db: Database) {}

  async getTeamMember(supervisorId: string, collectorId: string): Promise<TeamMember> {
    const [collector] = await this.db
      .select({ id: users.id, active: users.active, timeZone: users.timeZone })
      .from(users)
      .where(and(eq(users.id, collectorId), eq(users.supervisorId, supervisorId)));

    if (collector === undefined) {
      throw new ApiException('collector_not_found');
    }

    return collector;
  }

  async getTeamSummary(supervisorId: string, date: string): Promise<TeamSummary> {
    const collectors = await this.db
      .select({
        id: users.id,
        fullName: users.fullName,
        active: users.active,
        routeStatus: routeColumns.status,
        downloadedAt: routes.downloadedAt,
        assignedCount: countVisits(ne(visits.status, 'reassigned')),
        visitedCount: countVisits(inArray(visits.status, ['visited', 'not_located'])),
        notLocatedCount: countVisits(eq(visits.status, 'not_located')),
        pendingCount: countVisits(eq(visits.status, 'pending')),
        ...buildProcedureTotals(this.db),
      })
      .from(users)
      .leftJoin(routes, and(eq(routes.collectorId, users.id), eq(routes.date, date)))
      .leftJoin(visits, eq(visits.routeId, routes.id))
      .where(eq(users.supervisorId, supervisorId))
      .groupBy(users.id, routes.id);

    // Sorted here because the database's collation may put "Ángel" after "Zoe".
    collectors.sort((first, second) => first.fullName.localeCompare(second.fullName, 'es'));

    return { date, collectors };
  }
}

function countVisits(condition: SQL): SQL<number> {
  return sql`count(*) filter (where ${condition})`.mapWith(Number);
}

/** Aggregates of correlated subqueries. A join with procedures would multiply the visit counts. */
function buildProcedureTotals(db: Database) {
  const isOfVisit = eq(procedures.visitId, visits.id);

  const latestPromiseCents = db
    .select({ promiseCents: procedures.promiseCents })
    .from(procedures)
    .where(and(isOfVisit, eq(procedures.outcome, 'promise')))
    .orderBy(desc(procedures.createdAt))
    .limit(1);

  const acceptedOffers = db
    .select({ id: offers.id })
    .from(procedures)
    .innerJoin(offers, eq(offers.procedureId, procedures.id))
    .where(and(isOfVisit, eq(offers.response, 'accepted')));

  const latestCreatedAt = db
    .select({ createdAt: max(procedures.createdAt) })
    .from(procedures)
    .where(isOfVisit);

  const pendingReviewCount = db
    .select({ count: count() })
    .from(procedures)
    .where(and(eq(procedures.collectorId, users.id), REVIEW_CONDITIONS.pending));

  return {
    promisedCents: sql`coalesce(sum(${latestPromiseCents}), 0)`.mapWith(Number),
    agreementCount: countVisits(exists(acceptedOffers)),
    flaggedCount: sql`${pendingReviewCount}`.mapWith(Number),
    lastProcedureAt: sql`max(${latestCreatedAt})`.mapWith(procedures.createdAt),
  };
}
