import type { SystemService } from '@/lib/device/services';

import type { FakeDevice } from './device';

export function createFakeSystem(device: FakeDevice): SystemService {
  return {
    appVersion: '1.0.0',
    getLanguageCode: () => device.getState().languageCode,

    async openAppSettings() {
      device.setState((state) => ({ settingsOpenCount: state.settingsOpenCount + 1 }));
    },

    async enablePrivacyScreen() {
      device.setState({ isPrivacyScreenEnabled: true });
    },

    async clearCaches() {
      device.setState((state) => ({ cacheClearCount: state.cacheClearCount + 1 }));
    },
  };
}
