import which from 'which';

import { SetupError } from '@/dev/setup-error';

const EXECUTABLE_CANDIDATES = [
  'chromium',
  'chromium-browser',
  'google-chrome',
  'google-chrome-stable',
  '/snap/bin/chromium',
  '/Applications/Chromium.app/Contents/MacOS/Chromium',
  '/Applications/Google Chrome.app/Contents/MacOS/Google Chrome',
  'C:\\Program Files\\Google\\Chrome\\Application\\chrome.exe',
];

export const CHROMIUM_ARGUMENTS = [
  '--disable-background-networking',
  '--disable-component-update',
  '--disable-quic',
  '--disable-sync',
  '--host-resolver-rules=MAP * ~NOTFOUND, EXCLUDE 127.0.0.1',
];

export function findChromium(): string {
  const configuredPath = process.env.CHROMIUM_PATH;
  const candidates = configuredPath ? [configuredPath] : EXECUTABLE_CANDIDATES;
  const executablePath = candidates
    .map((candidate) => which.sync(candidate, { nothrow: true }))
    .find((resolvedPath) => resolvedPath !== null);

  if (executablePath === undefined) {
    throw new SetupError(
      `Chromium was not found. Install it, or set CHROMIUM_PATH to its executable. Tried: ${candidates.join(', ')}`,
    );
  }

  return executablePath;
}
