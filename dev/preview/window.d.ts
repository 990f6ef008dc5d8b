import type { DeviceServices } from '@/lib/device/services';

import type { FakeDevice } from '../fakes/device';

declare global {
  interface Window {
    /** The controls of the preview, for end-to-end tests. */
    fakeDevice: FakeDevice;
    /** The services of the app, whose storage the benchmarks fill with data. */
    deviceServices: DeviceServices;
  }
}
