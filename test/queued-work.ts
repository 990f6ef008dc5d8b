import { COLLECTOR } from './accounts';
import { buildRouteBundle } from './factories';
import { recordProcedure, VISIT_ID } from './field-work';
import { createTestApp, getSession, type TestApp } from './test-app';

/** `COLLECTOR` is offline, with one procedure and `photoCount` photos in the queue. */
export async function createAppWithQueue(photoCount = 0): Promise<TestApp> {
  const app = await createTestApp({
    bundles: [buildRouteBundle(COLLECTOR, { visits: [{ id: VISIT_ID }] })],
    deviceSettings: { isOnline: false },
  });
  await recordProcedure(getSession(app), { photoCount });

  return app;
}
