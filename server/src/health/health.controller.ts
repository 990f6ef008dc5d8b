import { Controller, Get, Inject, Logger } from '@nestjs/common';
import { ApiOkResponse } from '@nestjs/swagger';
import { z } from 'zod';
import { Public } from '../auth/access.decorators.js';
import type { Database } from '../database/database.js';
import { DATABASE } from '../database/database.module.js';
import { ApiErrors } from '../errors/api-errors.decorator.js';
import { ApiException } from '../errors/api-exception.js';
import { redactError } from '../logging/redact-error.js';

const healthSchema = z.object({ status: z.literal('ok') }).meta({ id: 'Health' });

@Controller('health')
export class HealthController {
  private readonly logger = new Logger('Health');

  constructor(@Inject(DATABASE) private readonly db: Database) {}

  @Get()
  @Public()
  @ApiOkResponse({ standardSchema: healthSchema })
  @ApiErrors('database_unavailable')
  async getHealth(): Promise<z.output<typeof healthSchema>> {
    try {
      await this.db.execute('select 1');
    } catch (error) {
      this.logger.error('Database check failed', { error: redactError(error) });
      throw new ApiException('database_unavailable');
    }

    return { status: 'ok' };
  }
}
