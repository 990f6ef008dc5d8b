import { Controller, Get, HttpCode, HttpStatus, Param, Post, Query } from '@nestjs/common';
import { ApiOkResponse } from '@nestjs/swagger';
import { CurrentCaller, Roles } from '../auth/access.decorators.js';
import type { Caller } from '../auth/caller.js';
import { uuidSchema } from '../common/field.schemas.js';
import { ApiErrors } from '../errors/api-errors.decorator.js';
import { type Procedure, procedureSchema } from '../procedures/procedures.schemas.js';
import {
  type FlaggedProcedurePage,
  flaggedProcedurePageSchema,
  type FlaggedQuery,
  flaggedQuerySchema,
} from './reviews.schemas.js';
import { ReviewsService } from './reviews.service.js';

@Controller('procedures')
export class ReviewsController {
  constructor(private readonly reviews: ReviewsService) {}

  @Get('flagged')
  @Roles('supervisor')
  @ApiOkResponse({ standardSchema: flaggedProcedurePageSchema })
  @ApiErrors('validation_failed')
  listFlaggedProcedures(
    @CurrentCaller() caller: Caller,
    @Query({ schema: flaggedQuerySchema }) query: FlaggedQuery,
  ): Promise<FlaggedProcedurePage> {
    return this.reviews.listFlaggedProcedures(caller.id, query);
  }

  @Post(':id/review')
  @Roles('supervisor')
  @HttpCode(HttpStatus.OK)
  @ApiOkResponse({ standardSchema: procedureSchema })
  @ApiErrors('validation_failed', 'procedure_not_found')
  reviewProcedure(
    @CurrentCaller() caller: Caller,
    @Param('id', { schema: uuidSchema }) procedureId: string,
  ): Promise<Procedure> {
    return this.reviews.reviewProcedure(caller.id, procedureId);
  }
}
