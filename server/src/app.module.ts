import { type DynamicModule, Module, StandardSchemaValidationPipe } from '@nestjs/common';
import { APP_FILTER, APP_PIPE } from '@nestjs/core';
import { AuthModule } from './auth/auth.module.js';
import { CollectorsModule } from './collectors/collectors.module.js';
import type { Config } from './config/config.js';
import { ConfigModule } from './config/config.module.js';
import { DatabaseModule } from './database/database.module.js';
import { ApiExceptionFilter } from './errors/api-exception.filter.js';
import { HealthController } from './health/health.controller.js';
import { LocationsModule } from './locations/locations.module.js';
import { PhotosModule } from './photos/photos.module.js';
import { ProceduresModule } from './procedures/procedures.module.js';
import { ReviewsModule } from './reviews/reviews.module.js';
import { RoutesModule } from './routes/routes.module.js';
import { VisitsModule } from './visits/visits.module.js';

@Module({
  imports: [
    DatabaseModule,
    AuthModule,
    CollectorsModule,
    LocationsModule,
    PhotosModule,
    ProceduresModule,
    ReviewsModule,
    RoutesModule,
    VisitsModule,
  ],
  controllers: [HealthController],
  providers: [
    { provide: APP_FILTER, useClass: ApiExceptionFilter },
    { provide: APP_PIPE, useValue: new StandardSchemaValidationPipe() },
  ],
})
export class AppModule {
  static register(config: Config): DynamicModule {
    return { module: AppModule, imports: [ConfigModule.register(config)] };
  }
}
