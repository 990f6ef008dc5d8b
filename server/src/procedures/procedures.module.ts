import { Module } from '@nestjs/common';
import { PortfolioModule } from '../portfolio/portfolio.module.js';
import { VisitsModule } from '../visits/visits.module.js';
import { ProcedureReaderService } from './procedure-reader.service.js';
import { ProcedureWriterService } from './procedure-writer.service.js';
import { ProceduresController } from './procedures.controller.js';
import { ProceduresService } from './procedures.service.js';

@Module({
  imports: [PortfolioModule, VisitsModule],
  controllers: [ProceduresController],
  providers: [ProceduresService, ProcedureReaderService, ProcedureWriterService],
  exports: [ProcedureReaderService],
})
export class ProceduresModule {}
