import { Platform } from 'react-native';

import { isMapAvailable } from './availability';

jest.mock('expo-constants', () => ({ expoConfig: {} }));

afterEach(() => jest.restoreAllMocks());

it.each([
  ['android', true, true],
  ['android', false, false],
  ['ios', false, true],
] as const)('on %s with hasGoogleMapsKey %p returns %p', (platform, hasGoogleMapsKey, expected) => {
  jest.replaceProperty(Platform, 'OS', platform);
  jest.requireMock('expo-constants').expoConfig.extra = { hasGoogleMapsKey };

  expect(isMapAvailable()).toBe(expected);
});
