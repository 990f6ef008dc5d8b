import { concurrently, type ConcurrentlyCommandInput } from 'concurrently';

import type { DevAddresses } from './addresses';
import { COMPANY_ENVIRONMENT } from '../demo/company';
import { EXPO_ENVIRONMENT } from '../expo-environment';
import { PREVIEW_DIRECTORY, ROOT_DIRECTORY, SERVER_DIRECTORY } from '../paths';
import { SetupError } from '../setup-error';

export function buildApiCommand({
  lanHost,
  apiPort,
  previewPort,
}: DevAddresses): ConcurrentlyCommandInput {
  const previewOrigins = ['localhost', '127.0.0.1', lanHost].map(
    (host) => `http://${host}:${previewPort}`,
  );

  return {
    name: 'api',
    command: 'node dist/main.js',
    cwd: SERVER_DIRECTORY,
    env: {
      ...COMPANY_ENVIRONMENT,
      LOG_LEVEL: 'warn',
      ...process.env,
      PORT: apiPort,
      CORS_ORIGINS: previewOrigins.join(),
    },
  };
}

export function buildBundlerCommands(addresses: DevAddresses): ConcurrentlyCommandInput[] {
  const { lanHost, apiPort, metroPort, previewPort } = addresses;

  return [
    {
      name: 'metro',
      command: `expo start --dev-client --port ${metroPort}`,
      cwd: ROOT_DIRECTORY,
      env: {
        ...EXPO_ENVIRONMENT,
        EXPO_PUBLIC_API_URL: `http://${lanHost}:${apiPort}`,
        REACT_NATIVE_PACKAGER_HOSTNAME: lanHost,
      },
    },
    {
      name: 'preview',
      command: `expo start --port ${previewPort}`,
      cwd: PREVIEW_DIRECTORY,
      env: { ...EXPO_ENVIRONMENT, EXPO_PUBLIC_API_URL: `http://localhost:${apiPort}` },
    },
  ];
}

/** Runs `commands` until Ctrl-C. All of them stop when one exits or when `finishStartup` rejects. */
export async function runProcesses(
  commands: ConcurrentlyCommandInput[],
  finishStartup: () => Promise<void>,
): Promise<void> {
  const processes = concurrently(commands, {
    prefix: 'name',
    killOthersOn: ['success', 'failure'],
  });
  const exit = processes.result.catch(() => {
    throw new SetupError('A process exited. Its output is above.');
  });

  try {
    await Promise.race([exit, finishStartup()]);
    await exit;
  } finally {
    processes.commands.forEach((command) => command.kill());
    await Promise.allSettled([exit]);
  }
}
