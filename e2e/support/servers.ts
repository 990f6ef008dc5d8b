import { once } from 'node:events';
import { createServer } from 'node:http';

import { execa } from 'execa';
import getPort from 'get-port';
import sirv from 'sirv';

import { waitForPorts } from '@/dev/backend/server';
import { COMPANY_ENVIRONMENT } from '@/dev/demo/company';
import { EXPO_ENVIRONMENT } from '@/dev/expo-environment';
import { PREVIEW_DIRECTORY, SERVER_DIRECTORY } from '@/dev/paths';

const HOST = '127.0.0.1';

interface RunningServer {
  url: string;
  stop: () => Promise<void>;
}

/** Writes the production build of the preview to `outputDirectory` and returns that path. */
export async function exportPreview(outputDirectory: string): Promise<string> {
  await execa('expo', ['export', '--platform', 'web', '--output-dir', outputDirectory], {
    cwd: PREVIEW_DIRECTORY,
    env: { ...process.env, ...EXPO_ENVIRONMENT },
    preferLocal: true,
  });

  return outputDirectory;
}

export async function startPreview(directory: string): Promise<RunningServer> {
  const port = await getPort();
  const server = createServer(sirv(directory, { single: true })).listen(port, HOST);
  await once(server, 'listening');

  return {
    url: `http://${HOST}:${port}`,
    async stop() {
      await once(server.close(), 'close');
    },
  };
}

export async function startApi(environment: Record<string, string>): Promise<RunningServer> {
  const port = await getPort();
  const apiProcess = execa('node', ['dist/main.js'], {
    cwd: SERVER_DIRECTORY,
    env: {
      ...process.env,
      ...COMPANY_ENVIRONMENT,
      LOG_LEVEL: 'error',
      PORT: String(port),
      ...environment,
    },
    stdout: 'inherit',
    stderr: 'inherit',
    reject: false,
  });
  const earlyExit = await Promise.race([apiProcess, waitForPorts([port])]);

  if (earlyExit) {
    throw new Error(
      `The API exited with code ${earlyExit.exitCode} before it listened on port ${port}`,
    );
  }

  return {
    url: `http://${HOST}:${port}`,
    async stop() {
      apiProcess.kill();
      await apiProcess;
    },
  };
}
