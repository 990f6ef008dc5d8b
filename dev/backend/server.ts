import { existsSync } from 'node:fs';
import path from 'node:path';

import { execa } from 'execa';
import waitOn from 'wait-on';

import { SERVER_DIRECTORY } from '../paths';
import { SetupError } from '../setup-error';

const START_TIMEOUT_MS = 120_000;

/** A running API and its database. */
export interface BackendAddresses {
  apiUrl: string;
  databaseUrl: string;
}

export async function buildServer(): Promise<void> {
  if (!existsSync(path.join(SERVER_DIRECTORY, 'node_modules'))) {
    throw new SetupError("The server's packages are not installed. Run: npm ci --prefix server");
  }

  await execa('npm', ['run', 'build'], { cwd: SERVER_DIRECTORY });
}

/** Runs a command of the operator's CLI and returns its output. */
export async function runCli(databaseUrl: string, args: string[], input = ''): Promise<string> {
  const { stdout } = await execa('node', ['dist/cli.js', ...args], {
    cwd: SERVER_DIRECTORY,
    env: { ...process.env, DATABASE_URL: databaseUrl },
    input,
  });

  return stdout;
}

export async function waitForPorts(ports: number[]): Promise<void> {
  await waitOn({
    resources: ports.map((port) => `tcp:localhost:${port}`),
    timeout: START_TIMEOUT_MS,
  });
}
