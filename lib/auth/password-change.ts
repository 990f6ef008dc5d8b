import type { PasswordChangeRequest } from '@/lib/api/generated';

import { getOpenSession, type AuthRuntime } from './auth-state';
import { updateCredentials } from './credential-storage';
import { createPasswordVerifier } from './password-verifier';

export async function changePassword(
  runtime: AuthRuntime,
  request: PasswordChangeRequest,
): Promise<void> {
  await getOpenSession(runtime.store.getState()).api.changePassword(request);

  const verifier = await createPasswordVerifier(request.newPassword, runtime.services.random);
  await updateCredentials(runtime, { verifier, failedAttemptCount: 0 });
}
