import type { Route, RouteBundle, RouteStatusReport, User } from '@/lib/api/generated';
import { getRouteStatus } from '@/lib/domain/route-status';

import type { FakeData } from './data';
import { getRow, HttpError, type Call } from './endpoint';

export function listTeam({ data, account }: Call): User[] {
  return data.accounts
    .map(({ user }) => user)
    .filter(({ supervisorId }) => supervisorId === account.user.id);
}

export function findRoute(
  data: FakeData,
  collectorId: string,
  date: string | undefined,
): Route | undefined {
  return data.routes.find((route) => route.collectorId === collectorId && route.date === date);
}

function getRequestedRoute(call: Call): Route {
  const { data, account, query } = call;
  const collector =
    account.user.role === 'collector'
      ? account.user
      : getRow(listTeam(call), query.collectorId, 'collector');
  const route = findRoute(data, collector.id, query.date);

  if (!route) {
    throw new HttpError(404, 'route_not_found');
  }

  return route;
}

export function getStatusReport(call: Call): RouteStatusReport {
  const route = getRequestedRoute(call);

  return {
    route: { ...route, status: getRouteStatus(route, Date.now()) },
    visits: call.data.visits.filter(({ routeId }) => routeId === route.id),
  };
}

export function getRouteBundle(call: Call): RouteBundle {
  const { data, account } = call;

  if (account.user.role === 'collector') {
    getRequestedRoute(call).downloadedAt ??= new Date().toISOString();
  }

  const { route, visits } = getStatusReport(call);
  const creditIds = new Set(visits.map(({ creditId }) => creditId));
  const credits = data.credits.filter(({ id }) => creditIds.has(id));
  const isOnRoute = ({ creditId }: { creditId: string }) => creditIds.has(creditId);

  return {
    route,
    visits,
    credits,
    borrowers: credits.map(({ borrowerId }) => getRow(data.borrowers, borrowerId, 'borrower')),
    statementLines: data.statementLines.filter(isOnRoute),
    guarantees: data.guarantees.filter(isOnRoute),
    procedures: data.procedures.filter(isOnRoute),
    products: data.products,
  };
}
