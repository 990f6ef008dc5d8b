import { Module } from '@nestjs/common';
import { CollectorsModule } from '../collectors/collectors.module.js';
import { PortfolioModule } from '../portfolio/portfolio.module.js';
import { ProceduresModule } from '../procedures/procedures.module.js';
import { VisitsModule } from '../visits/visits.module.js';
import { RoutesController } from './routes.controller.js';
import { RoutesService } from './routes.service.js';

@Module({
  imports: [CollectorsModule, PortfolioModule, ProceduresModule, VisitsModule],
  controllers: [RoutesController],
  providers: [RoutesService],
})
export class RoutesModule {}
