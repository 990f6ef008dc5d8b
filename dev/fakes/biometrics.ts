import type { BiometricService } from '@/lib/device/services';

import type { FakeDevice } from './device';

export function createFakeBiometrics(device: FakeDevice): BiometricService {
  return {
    isAvailable: async () => device.getState().isBiometricAvailable,

    async authenticateUser() {
      const { biometricPromptCount, isBiometricAvailable, isBiometricRecognized } =
        device.getState();
      device.setState({ biometricPromptCount: biometricPromptCount + 1 });

      return isBiometricAvailable && isBiometricRecognized;
    },
  };
}
