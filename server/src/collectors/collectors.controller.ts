import { Controller, Get, Query } from '@nestjs/common';
import { ApiOkResponse } from '@nestjs/swagger';
import { CurrentCaller, Roles } from '../auth/access.decorators.js';
import type { Caller } from '../auth/caller.js';
import { type DateQuery, dateQuerySchema } from '../common/field.schemas.js';
import { ApiErrors } from '../errors/api-errors.decorator.js';
import { type TeamSummary, teamSummarySchema } from './collectors.schemas.js';
import { CollectorsService } from './collectors.service.js';

@Controller('collectors')
export class CollectorsController {
  constructor(private readonly collectors: CollectorsService) {}

  @Get('summary')
  @Roles('supervisor')
  @ApiOkResponse({ standardSchema: teamSummarySchema })
  @ApiErrors('validation_failed')
  getTeamSummary(
    @CurrentCaller() caller: Caller,
    @Query({ schema: dateQuerySchema }) query: DateQuery,
  ): Promise<TeamSummary> {
    return this.collectors.getTeamSummary(caller.id, query.date);
  }
}
