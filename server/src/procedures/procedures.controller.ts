import { Body, Controller, Post } from '@nestjs/common';
import { ApiCreatedResponse } from '@nestjs/swagger';
import { CurrentCaller, Roles } from '../auth/access.decorators.js';
import type { Caller } from '../auth/caller.js';
import { ApiErrors } from '../errors/api-errors.decorator.js';
import {
  type Procedure,
  type ProcedureRequest,
  procedureRequestSchema,
  procedureSchema,
} from './procedures.schemas.js';
import { ProceduresService } from './procedures.service.js';

@Controller('procedures')
export class ProceduresController {
  constructor(private readonly procedures: ProceduresService) {}

  @Post()
  @Roles('collector')
  @ApiCreatedResponse({ standardSchema: procedureSchema })
  @ApiErrors(
    'validation_failed',
    'notes_required',
    'promise_date_out_of_range',
    'visit_not_found',
    'id_conflict',
    'payload_too_large',
  )
  createProcedure(
    @CurrentCaller() caller: Caller,
    @Body({ schema: procedureRequestSchema }) request: ProcedureRequest,
  ): Promise<Procedure> {
    return this.procedures.createProcedure(caller, request);
  }
}
