import { Controller, Get, Query } from '@nestjs/common';
import { ApiOkResponse } from '@nestjs/swagger';
import { CurrentCaller, Roles } from '../auth/access.decorators.js';
import type { Caller } from '../auth/caller.js';
import { type DateQuery, dateQuerySchema } from '../common/field.schemas.js';
import { ApiErrors } from '../errors/api-errors.decorator.js';
import {
  type RouteBundle,
  routeBundleSchema,
  type RouteQuery,
  routeQuerySchema,
  type RouteStatusReport,
  routeStatusReportSchema,
} from './routes.schemas.js';
import { RoutesService } from './routes.service.js';

@Controller('routes')
export class RoutesController {
  constructor(private readonly routes: RoutesService) {}

  @Get()
  @Roles('collector', 'supervisor')
  @ApiOkResponse({ standardSchema: routeBundleSchema })
  @ApiErrors('validation_failed', 'route_not_found', 'collector_not_found')
  getRoute(
    @CurrentCaller() caller: Caller,
    @Query({ schema: routeQuerySchema }) query: RouteQuery,
  ): Promise<RouteBundle> {
    return this.routes.getRouteBundle(caller, query);
  }

  @Get('status')
  @Roles('collector')
  @ApiOkResponse({ standardSchema: routeStatusReportSchema })
  @ApiErrors('validation_failed', 'route_not_found')
  getRouteStatus(
    @CurrentCaller() caller: Caller,
    @Query({ schema: dateQuerySchema }) query: DateQuery,
  ): Promise<RouteStatusReport> {
    return this.routes.getOwnRoute(caller.id, query.date);
  }
}
