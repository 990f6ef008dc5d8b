import type { BrowserContext, ConsoleMessage } from '@playwright/test';

import { getRunAddresses } from './run-addresses';

const REFUSED_REQUEST_PATTERN = /^Failed to load resource: (net::|.* status of 4)/;

/** Chromium logs each 4xx response and each dropped request, also those that the app handles. */
function isRefusedApiRequest(message: ConsoleMessage): boolean {
  return (
    message.location().url.startsWith(getRunAddresses().apiUrl) &&
    REFUSED_REQUEST_PATTERN.test(message.text())
  );
}

/** Appends each uncaught exception and unexpected console error of `context` to `errors`. */
export function collectPageErrors(context: BrowserContext, errors: string[]): void {
  context.on('weberror', (webError) =>
    errors.push(webError.error().stack ?? String(webError.error())),
  );
  context.on('console', (message) => {
    if (message.type() === 'error' && !isRefusedApiRequest(message)) {
      errors.push(`${message.text()} (${message.location().url})`);
    }
  });
}
