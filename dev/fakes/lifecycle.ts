import type { LifecycleService } from '@/lib/device/services';

import { watchDeviceValue, type FakeDevice } from './device';

export function createFakeLifecycle(device: FakeDevice): LifecycleService {
  return {
    getState: () => device.getState().lifecycleState,
    watchState: (onChange) => watchDeviceValue(device, (state) => state.lifecycleState, onChange),
  };
}
