import type { FakeDevice } from '../fakes/device';

declare global {
  interface Window {
    /** The controls of the preview, for end-to-end tests. */
    fakeDevice: FakeDevice;
  }
}
