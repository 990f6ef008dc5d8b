import { Body, Controller, HttpCode, HttpStatus, Param, Post } from '@nestjs/common';
import { ApiOkResponse } from '@nestjs/swagger';
import { CurrentCaller, Roles } from '../auth/access.decorators.js';
import type { Caller } from '../auth/caller.js';
import { uuidSchema } from '../common/field.schemas.js';
import { ApiErrors } from '../errors/api-errors.decorator.js';
import { ReassignmentService } from './reassignment.service.js';
import {
  type Reassignment,
  reassignmentSchema,
  type ReassignRequest,
  reassignRequestSchema,
} from './visits.schemas.js';

@Controller('visits')
export class VisitsController {
  constructor(private readonly reassignments: ReassignmentService) {}

  @Post(':id/reassign')
  @Roles('supervisor')
  @HttpCode(HttpStatus.OK)
  @ApiOkResponse({ standardSchema: reassignmentSchema })
  @ApiErrors(
    'validation_failed',
    'visit_not_found',
    'collector_not_found',
    'visit_already_visited',
    'visit_already_reassigned',
    'route_closed',
    'collector_inactive',
    'same_collector',
  )
  reassignVisit(
    @CurrentCaller() caller: Caller,
    @Param('id', { schema: uuidSchema }) visitId: string,
    @Body({ schema: reassignRequestSchema }) request: ReassignRequest,
  ): Promise<Reassignment> {
    return this.reassignments.reassignVisit(caller.id, visitId, request.collectorId);
  }
}
