import { Module } from '@nestjs/common';
import { CollectorsModule } from '../collectors/collectors.module.js';
import { ReassignmentService } from './reassignment.service.js';
import { VisitsController } from './visits.controller.js';
import { VisitsService } from './visits.service.js';

@Module({
  imports: [CollectorsModule],
  controllers: [VisitsController],
  providers: [VisitsService, ReassignmentService],
  exports: [VisitsService],
})
export class VisitsModule {}
