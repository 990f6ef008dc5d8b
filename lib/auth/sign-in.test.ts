import { ApiRequestError } from '@/lib/api/api-error';
import { COLLECTOR, PASSWORD } from '@/test/accounts';
import { buildCompany } from '@/test/factories';
import { createTestApp, signInAs } from '@/test/test-app';

import { getCredentialsKey } from './credential-storage';

const SECURE_STORE_VALUE_LIMIT = 2048;

jest.useFakeTimers();

it.each([
  { fault: 401, code: 'wrong_credentials' },
  { fault: 403, code: 'account_disabled' },
  { fault: 500, code: 'server_error' },
  { fault: 'drop', code: 'no_connection' },
  { fault: 'captive_portal', code: 'no_connection' },
] as const)(
  'reports $code when a first sign-in meets the fault $fault',
  async ({ fault, code }) => {
    const app = await createTestApp({ user: null });
    app.server.setFault(fault);

    await expect(signInAs(app, COLLECTOR)).rejects.toMatchObject({ code });
  },
);

it('does not fall back to the verifier when the server throttles', async () => {
  const app = await createTestApp();
  const error = new ApiRequestError('server_unavailable', 'HTTP status 429', 'too_many_attempts');
  app.services.api.adapter = () => Promise.reject(error);

  await expect(signInAs(app, COLLECTOR)).rejects.toMatchObject({ code: 'too_many_attempts' });
});

it('asks the server when the phone wrongly reports no connection', async () => {
  const app = await createTestApp({ user: null, deviceSettings: { reportedIsOnline: false } });

  await signInAs(app, COLLECTOR);

  expect(app.authStore.getState().status).toBe('signed_in');
});

it('does not store the password', async () => {
  const { services } = await createTestApp();

  const storedValue = await services.secureStore.getItem(getCredentialsKey(COLLECTOR.id));

  expect(storedValue).not.toContain(PASSWORD);
});

it('stays within the value limit of the secure store with long company details', async () => {
  const company = buildCompany({ complaintsContact: 'a'.repeat(3000) });
  const { services } = await createTestApp({ company });

  const storedValue = await services.secureStore.getItem(getCredentialsKey(COLLECTOR.id));

  expect(storedValue?.length).toBeLessThan(SECURE_STORE_VALUE_LIMIT);
});

it('keeps the biometric choice across sign-ins', async () => {
  const app = await createTestApp();
  await app.authStore.declineBiometrics();

  await signInAs(app, COLLECTOR);

  expect(app.authStore.getState().credentials?.biometricChoice).toBe('declined');
});
