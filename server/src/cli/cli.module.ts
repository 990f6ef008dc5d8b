import { type DynamicModule, Module } from '@nestjs/common';
import type { Config } from '../config/config.js';
import { ConfigModule } from '../config/config.module.js';
import { DatabaseModule } from '../database/database.module.js';
import { ExportsModule } from '../exports/exports.module.js';
import { ImportsModule } from '../imports/imports.module.js';
import { RouteClosingService } from '../routes/route-closing.service.js';
import { UsersModule } from '../users/users.module.js';

@Module({
  imports: [DatabaseModule, UsersModule, ImportsModule, ExportsModule],
  providers: [RouteClosingService],
})
export class CliModule {
  static register(config: Config): DynamicModule {
    return { module: CliModule, imports: [ConfigModule.register(config)] };
  }
}
