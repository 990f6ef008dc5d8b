import { authenticateAsync } from 'expo-local-authentication';

import { biometrics } from './biometrics';

jest.mock('expo-local-authentication', () => ({ authenticateAsync: jest.fn() }));

const LABELS = { prompt: 'Desbloquea Aldaba', cancel: 'Usar contraseña' };

beforeEach(() => {
  jest.mocked(authenticateAsync).mockResolvedValue({ success: true });
});

it('resolves to true when the user is recognized', async () => {
  expect(await biometrics.authenticateUser(LABELS)).toBe(true);
});

it.each(['user_cancel', 'lockout', 'not_enrolled'] as const)(
  'resolves to false on %s',
  async (error) => {
    jest.mocked(authenticateAsync).mockResolvedValue({ success: false, error });

    expect(await biometrics.authenticateUser(LABELS)).toBe(false);
  },
);

it("does not accept the phone's PIN", async () => {
  await biometrics.authenticateUser(LABELS);

  expect(authenticateAsync).toHaveBeenLastCalledWith(
    expect.objectContaining({ disableDeviceFallback: true }),
  );
});
