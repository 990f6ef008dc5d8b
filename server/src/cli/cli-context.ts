import { clearLine, cursorTo } from 'node:readline';
import type { Readable, Writable } from 'node:stream';
import type { INestApplicationContext } from '@nestjs/common';
import { NestFactory } from '@nestjs/core';
import type { Config } from '../config/config.js';
import { DATABASE } from '../database/database.module.js';
import { assertDatabaseReady } from '../database/migrations.js';
import { CliModule } from './cli.module.js';

/** What a command takes from its process. */
export interface CliContext {
  /** Called once a command runs, so that --help needs no configuration. */
  loadConfig: () => Config;
  workingDirectory: string;
  stdin: Readable & { isTTY?: boolean };
  stdout: Writable;
  stderr: Writable & { isTTY?: boolean };
}

type Work<Result> = (application: INestApplicationContext) => PromiseLike<Result>;

export function printLine(context: CliContext, line: string): void {
  context.stdout.write(`${line}\n`);
}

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

/** Shows a status line while `work` runs, only when stderr is a terminal. */
export async function withProgress<Result>(
  { stderr }: CliContext,
  initialStatus: string,
  work: (onProgress: (status: string) => void) => Promise<Result>,
): Promise<Result> {
  function showStatus(status: string): void {
    if (!stderr.isTTY) return;

    clearLine(stderr, 0);
    cursorTo(stderr, 0);
    stderr.write(status);
  }

  showStatus(initialStatus);
  try {
    return await work(showStatus);
  } finally {
    showStatus('');
  }
}
