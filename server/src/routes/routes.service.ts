import { Inject, Injectable } from '@nestjs/common';
import { and, eq, isNull, sql } from 'drizzle-orm';
import type { Caller } from '../auth/caller.js';
import { CollectorsService } from '../collectors/collectors.service.js';
import type { Database } from '../database/database.js';
import { DATABASE } from '../database/database.module.js';
import { NOW } from '../database/schema/columns.js';
import { routes } from '../database/schema/index.js';
import { ApiException } from '../errors/api-exception.js';
import { PortfolioService } from '../portfolio/portfolio.service.js';
import { ProcedureReaderService } from '../procedures/procedure-reader.service.js';
import { VisitsService } from '../visits/visits.service.js';
import { isWithinRetention } from './retention.js';
import { routeColumns } from './route-columns.js';
import type { Route, RouteBundle, RouteQuery, RouteStatusReport } from './routes.schemas.js';

@Injectable()
export class RoutesService {
  private readonly queries;

  constructor(
    @Inject(DATABASE) db: Database,
    private readonly collectors: CollectorsService,
    private readonly portfolio: PortfolioService,
    private readonly procedures: ProcedureReaderService,
    private readonly visits: VisitsService,
  ) {
    this.queries = prepareQueries(db);
  }

  async getRouteBundle(caller: Caller, query: RouteQuery): Promise<RouteBundle> {
    const report =
      caller.role === 'supervisor'
        ? await this.getTeamRoute(caller.id, query)
        : await this.downloadOwnRoute(caller.id, query);

    // Reading by these ids keeps the bundle consistent if a visit is added meanwhile.
    const creditIds = report.visits.map((visit) => visit.creditId);
    const [portfolio, procedures] = await Promise.all([
      this.portfolio.getPortfolio(creditIds),
      this.procedures.findCreditHistory(creditIds),
    ]);

    return { ...report, ...portfolio, procedures };
  }

  async getOwnRoute(collectorId: string, date: string): Promise<RouteStatusReport> {
    const [route] = await this.queries.retainedRoute.execute({ collectorId, date });

    return this.buildReport(route);
  }

  private async downloadOwnRoute(
    callerId: string,
    { date, collectorId = callerId }: RouteQuery,
  ): Promise<RouteStatusReport> {
    if (collectorId !== callerId) {
      throw new ApiException('forbidden');
    }

    // An import may replace a route's visits until it is downloaded, so the mark comes first.
    await this.queries.markDownloaded.execute({ collectorId, date });

    return this.getOwnRoute(collectorId, date);
  }

  private async getTeamRoute(
    supervisorId: string,
    { date, collectorId }: RouteQuery,
  ): Promise<RouteStatusReport> {
    if (collectorId === undefined) {
      throw new ApiException('validation_failed', 'collectorId is required for a supervisor');
    }

    const collector = await this.collectors.getTeamMember(supervisorId, collectorId);
    const [route] = await this.queries.route.execute({ collectorId: collector.id, date });

    return this.buildReport(route);
  }

  private async buildReport(route: Route | undefined): Promise<RouteStatusReport> {
    if (route === undefined) {
      throw new ApiException('route_not_found');
    }

    return { route, visits: await this.visits.findRouteVisits(route.id) };
  }
}

function prepareQueries(db: Database) {
  const isRequestedRoute = and(
    eq(routes.collectorId, sql.placeholder('collectorId')),
    eq(routes.date, sql.placeholder('date')),
  );

  return {
    route: db.select(routeColumns).from(routes).where(isRequestedRoute).prepare('find_route'),

    retainedRoute: db
      .select(routeColumns)
      .from(routes)
      .where(and(isRequestedRoute, isWithinRetention))
      .prepare('find_retained_route'),

    markDownloaded: db
      .update(routes)
      .set({ downloadedAt: NOW })
      .where(and(isRequestedRoute, isWithinRetention, isNull(routes.downloadedAt)))
      .prepare('mark_route_downloaded'),
  };
}
