import type { HapticsService } from '@/lib/device/services';

import type { FakeDevice } from './device';

export function createFakeHaptics(device: FakeDevice): HapticsService {
  return {
    playFeedback(kind) {
      device.setState((state) => ({ playedFeedback: [...state.playedFeedback, kind] }));
    },
  };
}
