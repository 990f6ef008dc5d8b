import type { INestApplicationContext } from '@nestjs/common';
import { NestFactory } from '@nestjs/core';
import { DATABASE } from '../database/database.module.js';
import { assertDatabaseReady } from '../database/migrations.js';
import type { CliContext } from './cli-context.js';
import { CliModule } from './cli.module.js';

type Work<Result> = (application: INestApplicationContext) => PromiseLike<Result>;

/** Like withApplication, but accepts a database that lacks migrations. */
export async function withUnmigratedApplication<Result>(context: CliContext, work: Work<Result>) {
  const application = await NestFactory.createApplicationContext(
    CliModule.register(context.loadConfig()),
    { logger: false, abortOnError: false },
  );

  try {
    return await work(application);
  } finally {
    await application.close();
  }
}

/** Runs `work` on the server's modules, then closes their database connections. */
export function withApplication<Result>(context: CliContext, work: Work<Result>) {
  return withUnmigratedApplication(context, async (application) => {
    await assertDatabaseReady(application.get(DATABASE));

    return work(application);
  });
}
