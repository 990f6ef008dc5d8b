import { Module } from '@nestjs/common';
import { VisitsModule } from '../visits/visits.module.js';
import { LocationsController } from './locations.controller.js';
import { LocationsService } from './locations.service.js';

@Module({
  imports: [VisitsModule],
  controllers: [LocationsController],
  providers: [LocationsService],
})
export class LocationsModule {}
