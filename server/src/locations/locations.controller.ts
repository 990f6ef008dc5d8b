import { Body, Controller, Post } from '@nestjs/common';
import { ApiCreatedResponse } from '@nestjs/swagger';
import { CurrentCaller, Roles } from '../auth/access.decorators.js';
import type { Caller } from '../auth/caller.js';
import { ApiErrors } from '../errors/api-errors.decorator.js';
import {
  type LocationReceipt,
  locationReceiptSchema,
  type LocationRequest,
  locationRequestSchema,
} from './locations.schemas.js';
import { LocationsService } from './locations.service.js';

@Controller('locations')
export class LocationsController {
  constructor(private readonly locations: LocationsService) {}

  @Post()
  @Roles('collector')
  @ApiCreatedResponse({ standardSchema: locationReceiptSchema })
  @ApiErrors('validation_failed', 'visit_not_found', 'guarantee_not_found', 'id_conflict')
  createLocation(
    @CurrentCaller() caller: Caller,
    @Body({ schema: locationRequestSchema }) request: LocationRequest,
  ): Promise<LocationReceipt> {
    return this.locations.createLocation(caller.id, request);
  }
}
