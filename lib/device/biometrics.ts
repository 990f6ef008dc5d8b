import { authenticateAsync, isEnrolledAsync } from 'expo-local-authentication';

import type { BiometricService } from './services';

export const biometrics: BiometricService = {
  isAvailable: isEnrolledAsync,

  async authenticateUser(labels) {
    const result = await authenticateAsync({
      promptMessage: labels.prompt,
      cancelLabel: labels.cancel,
      // The alternative is the account's password, never the phone's PIN.
      disableDeviceFallback: true,
      // An empty label hides the fallback button on iOS.
      fallbackLabel: '',
    });

    return result.success;
  },
};
