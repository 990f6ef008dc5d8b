import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { PassThrough, Readable } from 'node:stream';
import { text } from 'node:stream/consumers';
import { sql } from 'drizzle-orm';
import { afterAll, beforeEach } from 'vitest';
import { runCli } from '../../src/cli/run-cli.js';
import { type Config, SERVER_DIRECTORY } from '../../src/config/config.js';
import { setUpDatabase } from '../support/database.js';

export type TestDatabase = Awaited<ReturnType<typeof setUpDatabase>>;

export function getSamplePath(kind: string) {
  return join(SERVER_DIRECTORY, 'samples', `${kind}.csv`);
}

export async function setUpDirectory() {
  const directory = await mkdtemp(join(tmpdir(), 'aldaba-cli-'));
  afterAll(() => rm(directory, { recursive: true }));

  return directory;
}

export function createCommandRunner(config: Config, workingDirectory: string) {
  /** Splits `commandLine` at spaces, except within double quotes. */
  return async function runCommand(commandLine: string, input = '') {
    const args = [...commandLine.matchAll(/"([^"]*)"|\S+/g)].map((match) => match[1] ?? match[0]);
    const stdout = new PassThrough();
    const stderr = new PassThrough();

    const exitCode = await runCli(args, {
      loadConfig: () => config,
      workingDirectory,
      stdin: Readable.from(input),
      stdout,
      stderr,
    });

    return { exitCode, stdout: await text(stdout.end()), stderr: await text(stderr.end()) };
  };
}

/** Gives the test file a CLI whose database is emptied before each test. */
export async function setUpCli(sharedDatabase?: TestDatabase) {
  const { db, config } = sharedDatabase ?? (await setUpDatabase());
  const directory = await setUpDirectory();

  beforeEach(async () => {
    await db.execute(sql`truncate users, borrowers, solution_products cascade`);
  });

  return { db, config, directory, runCommand: createCommandRunner(config, directory) };
}
