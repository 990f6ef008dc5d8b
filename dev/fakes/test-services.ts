import type { DeviceServices } from '@/lib/device/services';

import type { FakeDevice } from './device';
import { createFakeServices, type ApiConnection } from './services';
import { createSqlJsDatabases } from './sql-js-databases';

/** The services for Jest. They hold the stored data, so reuse them to simulate a restart. */
export function createTestServices(device: FakeDevice, api: ApiConnection): DeviceServices {
  return createFakeServices(device, { api, databases: createSqlJsDatabases(device) });
}
