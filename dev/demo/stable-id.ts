import { v5 as createNameBasedUuid } from 'uuid';

import { DEMO_EMAIL_DOMAIN } from './accounts';

/** Returns the same UUID for the same `keys`, so that a repeated load creates no duplicates. */
export function createStableId(...keys: string[]): string {
  return createNameBasedUuid([...keys, DEMO_EMAIL_DOMAIN].join('.'), createNameBasedUuid.DNS);
}
