import { randomUUID } from 'node:crypto';

import type {
  CollectorSummary,
  FlaggedProcedurePage,
  Procedure,
  Reassignment,
  Route,
  TeamSummary,
  User,
} from '@/lib/api/generated';
import { zReassignRequest, zTeamSummary } from '@/lib/api/generated/zod.gen';
import { computeDayTotals } from '@/lib/domain/day-totals';
import { getRouteStatus } from '@/lib/domain/route-status';
import { countVisits, isVisited } from '@/lib/domain/visit-status';

import type { FakeData } from './data';
import { getRow, HttpError, type Call } from './endpoint';
import { findRoute, listTeam } from './routes';

const DEFAULT_PAGE_SIZE = 20;

/** Lists the team's procedures, oldest first. */
function listTeamProcedures(call: Call): Procedure[] {
  const collectorIds = listTeam(call).map(({ id }) => id);

  return call.data.procedures
    .filter(({ collectorId }) => collectorIds.includes(collectorId))
    .sort((first, second) => first.createdAt.localeCompare(second.createdAt));
}

function listFlagged(call: Call, { isReviewed }: { isReviewed: boolean }): Procedure[] {
  return listTeamProcedures(call).filter(
    ({ reviewFlags, reviewedAt }) => reviewFlags.length > 0 && (reviewedAt !== null) === isReviewed,
  );
}

function summarizeCollector(call: Call, { id, fullName, active }: User): CollectorSummary {
  const route = findRoute(call.data, id, call.query.date);
  const visits = call.data.visits.filter(({ routeId }) => routeId === route?.id);
  const procedures = listTeamProcedures(call).filter(({ visitId }) =>
    visits.some((visit) => visit.id === visitId),
  );
  const { promisedCents, agreementCount } = computeDayTotals(
    procedures.map((procedure) => ({
      ...procedure,
      offerResponse: procedure.offer?.response ?? null,
    })),
  );

  return {
    id,
    fullName,
    active,
    routeStatus: route ? getRouteStatus(route, Date.now()) : null,
    downloadedAt: route?.downloadedAt ?? null,
    ...countVisits(visits),
    promisedCents,
    agreementCount,
    flaggedCount: listFlagged(call, { isReviewed: false }).filter(
      ({ collectorId }) => collectorId === id,
    ).length,
    lastProcedureAt: procedures.at(-1)?.createdAt ?? null,
  };
}

export function getTeamSummary(call: Call): TeamSummary {
  return {
    date: zTeamSummary.shape.date.parse(call.query.date),
    collectors: listTeam(call).map((collector) => summarizeCollector(call, collector)),
  };
}

export function getFlaggedPage(call: Call): FlaggedProcedurePage {
  const { data, query } = call;
  const procedures = listFlagged(call, { isReviewed: query.status === 'reviewed' }).reverse();
  const startIndex = Number(query.cursor ?? 0);
  const endIndex = startIndex + Number(query.limit ?? DEFAULT_PAGE_SIZE);

  const items = procedures.slice(startIndex, endIndex).map((procedure) => {
    const visit = getRow(data.visits, procedure.visitId, 'visit');
    const { borrowerId } = getRow(data.credits, procedure.creditId, 'credit');
    const borrower = getRow(data.borrowers, borrowerId, 'borrower');

    return {
      procedure,
      visit,
      borrower,
      routeDate: getRow(data.routes, visit.routeId, 'route').date,
    };
  });

  return {
    items,
    nextCursor: endIndex < procedures.length ? String(endIndex) : null,
    totalCount: procedures.length,
  };
}

export function reviewProcedure(call: Call): Procedure {
  const procedure = getRow(listTeamProcedures(call), call.pathId, 'procedure');

  procedure.reviewedAt ??= new Date().toISOString();
  procedure.reviewedByName ??= call.account.user.fullName;

  return procedure;
}

function createRoute(data: FakeData, collectorId: string, { date, closesAt }: Route): Route {
  const route: Route = {
    id: randomUUID(),
    collectorId,
    date,
    closesAt,
    downloadedAt: null,
    status: 'assigned',
  };
  data.routes.push(route);

  return route;
}

export function reassignVisit(call: Call): Reassignment {
  const { data } = call;
  const team = listTeam(call);
  const visit = getRow(data.visits, call.pathId, 'visit');
  const route = getRow(data.routes, visit.routeId, 'route');
  const owner = getRow(team, route.collectorId, 'visit');
  const target = getRow(team, zReassignRequest.parse(call.body).collectorId, 'collector');

  const conflicts = {
    visit_already_reassigned: visit.status === 'reassigned',
    visit_already_visited: isVisited(visit.status),
    route_closed: getRouteStatus(route, Date.now()) === 'closed',
    same_collector: target.id === owner.id,
    collector_inactive: !target.active,
  };
  const [conflictCode] = Object.entries(conflicts).find(([, isConflict]) => isConflict) ?? [];

  if (conflictCode) {
    throw new HttpError(409, conflictCode);
  }

  const targetRoute = findRoute(data, target.id, route.date) ?? createRoute(data, target.id, route);
  const order = data.visits.filter(({ routeId }) => routeId === targetRoute.id).length + 1;
  const newVisit = { ...visit, id: randomUUID(), routeId: targetRoute.id, order };

  data.visits.push(newVisit);
  visit.status = 'reassigned';

  return { previousVisit: visit, newVisit };
}
