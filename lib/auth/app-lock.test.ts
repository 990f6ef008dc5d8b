import { createTestApp, getOverlayKind, relaunchApp, type TestApp } from '@/test/test-app';

const MINUTE_MS = 60_000;
const LABELS = { prompt: 'Unlock', cancel: 'Cancel' };

let app: TestApp;

beforeEach(async () => {
  jest.useFakeTimers();
  app = await createTestApp({ deviceSettings: { isOnline: false, isBiometricAvailable: true } });
  app.authStore.startApp();
  await jest.advanceTimersByTimeAsync(0);
});

it('locks on a cold start', async () => {
  await relaunchApp(app);

  expect(getOverlayKind(app)).toBe('locked');
});

it.each([
  { cause: 'a Face ID prompt', lifecycleState: 'inactive', minutes: 6, expected: null },
  { cause: 'a permission dialog', lifecycleState: 'background', minutes: 0.2, expected: null },
  { cause: 'the camera', lifecycleState: 'background', minutes: 4.9, expected: null },
  { cause: 'another app', lifecycleState: 'background', minutes: 5, expected: 'locked' },
] as const)(
  'has the overlay $expected after $minutes min in $cause',
  ({ lifecycleState, minutes, expected }) => {
    app.device.setState({ lifecycleState });
    jest.advanceTimersByTime(minutes * MINUTE_MS);

    app.device.setState({ lifecycleState: 'active' });

    expect(getOverlayKind(app)).toBe(expected);
  },
);

it('does not add up separate periods in the background', () => {
  app.device.setState({ lifecycleState: 'background' });
  jest.advanceTimersByTime(3 * MINUTE_MS);
  app.device.setState({ lifecycleState: 'active' });

  app.device.setState({ lifecycleState: 'background' });
  jest.advanceTimersByTime(3 * MINUTE_MS);
  app.device.setState({ lifecycleState: 'active' });

  expect(getOverlayKind(app)).toBeNull();
});

it.each([
  { awakeMinutes: 0, clockShiftMinutes: 10 },
  { awakeMinutes: 0, clockShiftMinutes: -1 },
  { awakeMinutes: 6, clockShiftMinutes: -2 },
])(
  'locks after $awakeMinutes min of awake time and a clock shift of $clockShiftMinutes min',
  ({ awakeMinutes, clockShiftMinutes }) => {
    app.device.setState({ lifecycleState: 'background' });
    jest.advanceTimersByTime(awakeMinutes * MINUTE_MS);
    jest.setSystemTime(Date.now() + clockShiftMinutes * MINUTE_MS);

    app.device.setState({ lifecycleState: 'active' });

    expect(getOverlayKind(app)).toBe('locked');
  },
);

it('expires after 12 h in the foreground', () => {
  jest.advanceTimersByTime(12 * 60 * MINUTE_MS);

  expect(getOverlayKind(app)).toBe('expired');
});

it('expires when the screens mount 12 h after the background task opened the session', async () => {
  await relaunchApp(app);
  jest.setSystemTime(Date.now() + 12 * 60 * MINUTE_MS);

  app.authStore.startApp();

  expect(getOverlayKind(app)).toBe('expired');
});

it('does not unlock with biometrics that the user has not enabled', async () => {
  await relaunchApp(app);

  await app.authStore.unlockWithBiometrics(LABELS);

  expect(getOverlayKind(app)).toBe('locked');
});

it('does not renew an expired session with biometrics', async () => {
  await app.authStore.enableBiometrics(LABELS);
  jest.advanceTimersByTime(12 * 60 * MINUTE_MS);

  await app.authStore.unlockWithBiometrics(LABELS);

  expect(getOverlayKind(app)).toBe('expired');
});
