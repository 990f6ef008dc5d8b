import { setImmediate as flushPromises } from 'node:timers/promises';

import { openSettings } from 'expo-linking';
import { Platform } from 'react-native';

import { logError } from './error-log';
import { location } from './location';

jest.mock('./error-log');
jest.mock('expo-linking', () => ({ openSettings: jest.fn() }));
jest.mock('expo-location');

const expoLocation = jest.requireMock('expo-location');
const GRANTED = { status: 'granted', granted: true };
const BLOCKED = { status: 'denied', granted: false, canAskAgain: false };
const subscription = { remove: jest.fn() };

beforeEach(() => {
  jest.restoreAllMocks();
  jest.clearAllMocks();
  expoLocation.hasServicesEnabledAsync.mockResolvedValue(true);
  expoLocation.watchPositionAsync.mockResolvedValue(subscription);
});

describe('access', () => {
  it.each([
    [{ ...GRANTED, android: { accuracy: 'fine' } }, 'granted'],
    [{ ...GRANTED, android: { accuracy: 'coarse' } }, 'approximate'],
    [{ ...GRANTED, ios: { accuracy: 'full' } }, 'granted'],
    [{ ...GRANTED, ios: { accuracy: 'reduced' } }, 'approximate'],
    [{ ...BLOCKED, ios: { accuracy: 'reduced' } }, 'blocked'],
  ])('reads the permission %j as %s', async (permission, expected) => {
    expoLocation.getForegroundPermissionsAsync.mockResolvedValue(permission);

    expect(await location.getAccess()).toBe(expected);
  });

  it('reports that location is switched off, although iOS calls that a denial', async () => {
    expoLocation.hasServicesEnabledAsync.mockResolvedValue(false);
    expoLocation.requestForegroundPermissionsAsync.mockResolvedValue(BLOCKED);

    expect(await location.requestAccess()).toBe('services_disabled');
  });
});

describe('promptToEnableServices', () => {
  it('resolves when the user declines the Android dialog', async () => {
    jest.replaceProperty(Platform, 'OS', 'android');
    expoLocation.enableNetworkProviderAsync.mockRejectedValue(
      Object.assign(new Error(), { code: 'ERR_LOCATION_SETTINGS_UNSATISFIED' }),
    );

    await expect(location.promptToEnableServices()).resolves.toBeUndefined();
  });

  it('opens the settings on iOS', async () => {
    jest.replaceProperty(Platform, 'OS', 'ios');

    await location.promptToEnableServices();

    expect(openSettings).toHaveBeenCalled();
  });
});

describe('watchFixes', () => {
  it.each([
    [true, true],
    [undefined, false],
  ])('delivers a position with mocked %p as a fix with isMocked %p', (mocked, isMocked) => {
    const onFix = jest.fn();
    location.watchFixes(onFix);
    const [, emitPosition] = expoLocation.watchPositionAsync.mock.lastCall;

    emitPosition({
      coords: { latitude: 19.4, longitude: -99.1, accuracy: 12 },
      timestamp: 5,
      mocked,
    });

    expect(onFix).toHaveBeenCalledWith({
      lat: 19.4,
      lng: -99.1,
      accuracyM: 12,
      timestampMs: 5,
      isMocked,
    });
  });

  it.each([
    ['android', 3_600_005],
    ['ios', 5],
  ] as const)('on %s, gives the second fix the timestamp %i', (platform, timestampMs) => {
    jest.replaceProperty(Platform, 'OS', platform);
    jest.spyOn(Date, 'now').mockReturnValue(3_600_005);
    const onFix = jest.fn();
    location.watchFixes(onFix);
    const [, emitPosition] = expoLocation.watchPositionAsync.mock.lastCall;

    emitPosition({ coords: {}, timestamp: 3 });
    emitPosition({ coords: {}, timestamp: 5 });

    expect(onFix).toHaveBeenLastCalledWith(expect.objectContaining({ timestampMs }));
  });

  it('drops a position with a negative accuracy', () => {
    const onFix = jest.fn();
    location.watchFixes(onFix);
    const [, emitPosition] = expoLocation.watchPositionAsync.mock.lastCall;

    emitPosition({ coords: { accuracy: -1 } });

    expect(onFix).not.toHaveBeenCalled();
  });

  it('asks for fixes while the phone does not move', () => {
    location.watchFixes(jest.fn());

    expect(expoLocation.watchPositionAsync.mock.lastCall[0].distanceInterval).toBe(0);
  });

  it('stops a watch that is cancelled before it has started', async () => {
    const unsubscribe = location.watchFixes(jest.fn());

    unsubscribe();
    await flushPromises();

    expect(subscription.remove).toHaveBeenCalled();
  });

  it('logs a watch that cannot start', async () => {
    const error = new Error('Not authorized to use location services');
    expoLocation.watchPositionAsync.mockRejectedValue(error);

    location.watchFixes(jest.fn());
    await flushPromises();

    expect(logError).toHaveBeenCalledWith(error);
  });
});
