import { Inject, Injectable } from '@nestjs/common';
import { and, eq, sql } from 'drizzle-orm';
import type { Database } from '../database/database.js';
import { DATABASE } from '../database/database.module.js';
import { borrowers, credits, routes, visits } from '../database/schema/index.js';
import { ApiException } from '../errors/api-exception.js';
import { visitColumns } from './visit-columns.js';
import type { Visit } from './visits.schemas.js';

/** What field work on a visit is checked against. */
export interface OwnVisit {
  creditId: string;
  borrowerId: string;
  balanceCents: number;
  registeredLocation: { lat: number | null; lng: number | null };
}

@Injectable()
export class VisitsService {
  private readonly routeVisitsQuery;
  private readonly ownVisitQuery;

  constructor(@Inject(DATABASE) db: Database) {
    this.routeVisitsQuery = db
      .select(visitColumns)
      .from(visits)
      .where(eq(visits.routeId, sql.placeholder('routeId')))
      .orderBy(visits.order, visits.id)
      .prepare('find_route_visits');

    this.ownVisitQuery = db
      .select({
        creditId: credits.id,
        borrowerId: credits.borrowerId,
        balanceCents: credits.balanceCents,
        registeredLocation: { lat: borrowers.registeredLat, lng: borrowers.registeredLng },
      })
      .from(visits)
      .innerJoin(routes, eq(routes.id, visits.routeId))
      .innerJoin(credits, eq(credits.id, visits.creditId))
      .innerJoin(borrowers, eq(borrowers.id, credits.borrowerId))
      .where(
        and(
          eq(visits.id, sql.placeholder('visitId')),
          eq(routes.collectorId, sql.placeholder('collectorId')),
        ),
      )
      .prepare('find_own_visit');
  }

  findRouteVisits(routeId: string): Promise<Visit[]> {
    return this.routeVisitsQuery.execute({ routeId });
  }

  /** Neither a reassignment nor the route's age matters: field work can arrive at any time. */
  async getOwnVisit(collectorId: string, visitId: string): Promise<OwnVisit> {
    const [visit] = await this.ownVisitQuery.execute({ collectorId, visitId });
    if (visit === undefined) {
      throw new ApiException('visit_not_found');
    }

    return visit;
  }
}
