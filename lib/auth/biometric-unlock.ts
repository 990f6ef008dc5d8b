import type { BiometricService } from '@/lib/device/services';

import type { AuthRuntime } from './auth-state';
import { updateCredentials } from './credential-storage';

export type BiometricLabels = Parameters<BiometricService['authenticateUser']>[0];

/** Lifts the lock only. An expired session still needs the password. */
export async function unlockWithBiometrics(
  { services, store }: AuthRuntime,
  labels: BiometricLabels,
): Promise<void> {
  const isEnabled = store.getState().credentials?.biometricChoice === 'enabled';

  if (isEnabled && (await services.biometrics.authenticateUser(labels))) {
    store.setState({ isLocked: false });
  }
}

/** Changes nothing unless the phone recognizes the user. */
export async function enableBiometrics(
  runtime: AuthRuntime,
  labels: BiometricLabels,
): Promise<void> {
  if (await runtime.services.biometrics.authenticateUser(labels)) {
    await updateCredentials(runtime, { biometricChoice: 'enabled' });
  }
}
