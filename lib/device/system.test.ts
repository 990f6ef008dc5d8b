import { File, Paths } from 'expo-file-system';
import { Image } from 'expo-image';
import { Platform } from 'react-native';

import { system } from './system';

jest.mock('expo-crypto', () => ({ randomUUID: () => crypto.randomUUID() }));
jest.mock('expo-image', () => ({
  Image: { clearMemoryCache: jest.fn(), clearDiskCache: jest.fn() },
}));
jest.mock('expo-screen-capture');

const screenCapture = jest.requireMock('expo-screen-capture');

afterEach(() => {
  jest.restoreAllMocks();
  jest.clearAllMocks();
});

it('blurs the app fully in the iOS app switcher', async () => {
  jest.replaceProperty(Platform, 'OS', 'ios');

  await system.enablePrivacyScreen();

  expect(screenCapture.enableAppSwitcherProtectionAsync).toHaveBeenCalledWith(1);
});

it('protects each Android activity under a key of its own', async () => {
  jest.replaceProperty(Platform, 'OS', 'android');

  await system.enablePrivacyScreen();
  await system.enablePrivacyScreen();

  const keys = screenCapture.preventScreenCaptureAsync.mock.calls.flat();
  expect(new Set(keys).size).toBe(2);
});

it.each(['ImagePicker', 'ImageManipulator', 'Print'])('clears the %s cache', async (directory) => {
  const file = new File(Paths.cache, directory, 'borrower-data');
  file.create({ intermediates: true });

  await system.clearCaches();

  expect(file.exists).toBe(false);
});

it('clears the downloaded photos', async () => {
  await system.clearCaches();

  expect(Image.clearDiskCache).toHaveBeenCalled();
});
