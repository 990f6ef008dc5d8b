import { Inject, Injectable } from '@nestjs/common';
import { and, eq, max } from 'drizzle-orm';
import { CollectorsService, type TeamMember } from '../collectors/collectors.service.js';
import {
  type Database,
  getOnlyRow,
  runTransaction,
  type Transaction,
} from '../database/database.js';
import { DATABASE } from '../database/database.module.js';
import { NOW } from '../database/schema/columns.js';
import { reassignments, routes, users, visits } from '../database/schema/index.js';
import { ApiException } from '../errors/api-exception.js';
import { buildClosingTime } from '../routes/closing-time.js';
import { routeColumns } from '../routes/route-columns.js';
import type { Route } from '../routes/routes.schemas.js';
import { visitColumns } from './visit-columns.js';
import type { Reassignment, Visit } from './visits.schemas.js';

@Injectable()
export class ReassignmentService {
  constructor(
    @Inject(DATABASE) private readonly db: Database,
    private readonly collectors: CollectorsService,
  ) {}

  async reassignVisit(
    supervisorId: string,
    visitId: string,
    collectorId: string,
  ): Promise<Reassignment> {
    const collector = await this.collectors.getTeamMember(supervisorId, collectorId);

    return runTransaction(this.db, async (transaction) => {
      await lockTeam(transaction, supervisorId);

      const { visit, route } = await lockTeamVisit(transaction, supervisorId, visitId);
      assertReassignable(visit, route, collector);

      const targetRoute = await upsertRoute(transaction, collector, route.date);
      if (targetRoute.status === 'closed') {
        throw new ApiException('route_closed', 'The route of collectorId is closed');
      }

      const previousVisit = await markReassigned(transaction, visit.id);
      const newVisit = await appendVisit(transaction, targetRoute, visit.creditId);
      await transaction
        .insert(reassignments)
        .values({ previousVisitId: previousVisit.id, newVisitId: newVisit.id, supervisorId });

      return { previousVisit, newVisit };
    });
  }
}

/** Serializes a team's reassignments. Two in opposite directions would otherwise deadlock. */
async function lockTeam(transaction: Transaction, supervisorId: string): Promise<void> {
  await transaction
    .select({ id: users.id })
    .from(users)
    .where(eq(users.id, supervisorId))
    .for('no key update');
}

/** While the lock is held, no procedure changes the visit and no import or closing its route. */
async function lockTeamVisit(transaction: Transaction, supervisorId: string, visitId: string) {
  const [row] = await transaction
    .select({ visit: visitColumns, route: routeColumns })
    .from(routes)
    .innerJoin(visits, eq(visits.routeId, routes.id))
    .innerJoin(users, eq(users.id, routes.collectorId))
    .where(and(eq(visits.id, visitId), eq(users.supervisorId, supervisorId)))
    .for('no key update', { of: [routes, visits] });

  if (row === undefined) {
    throw new ApiException('visit_not_found');
  }

  return row;
}

function assertReassignable(visit: Visit, route: Route, collector: TeamMember): void {
  if (visit.status === 'reassigned') {
    throw new ApiException('visit_already_reassigned');
  }

  if (visit.status !== 'pending') {
    throw new ApiException('visit_already_visited');
  }

  if (route.status === 'closed') {
    throw new ApiException('route_closed');
  }

  if (collector.id === route.collectorId) {
    throw new ApiException('same_collector');
  }

  if (!collector.active) {
    throw new ApiException('collector_inactive');
  }
}

function upsertRoute(
  transaction: Transaction,
  collector: TeamMember,
  date: string,
): Promise<Route> {
  const closesAt = buildClosingTime(date, collector.timeZone);

  // The update changes nothing: it locks and returns a route that already exists.
  return transaction
    .insert(routes)
    .values({ collectorId: collector.id, date, closesAt })
    .onConflictDoUpdate({ target: [routes.collectorId, routes.date], set: { date } })
    .returning(routeColumns)
    .then(getOnlyRow);
}

function markReassigned(transaction: Transaction, visitId: string): Promise<Visit> {
  return transaction
    .update(visits)
    .set({ status: 'reassigned', updatedAt: NOW })
    .where(eq(visits.id, visitId))
    .returning(visitColumns)
    .then(getOnlyRow);
}

async function appendVisit(
  transaction: Transaction,
  route: Route,
  creditId: string,
): Promise<Visit> {
  const { lastOrder } = await transaction
    .select({ lastOrder: max(visits.order) })
    .from(visits)
    .where(eq(visits.routeId, route.id))
    .then(getOnlyRow);

  return transaction
    .insert(visits)
    .values({ routeId: route.id, routeDate: route.date, creditId, order: (lastOrder ?? 0) + 1 })
    .returning(visitColumns)
    .then(getOnlyRow);
}
