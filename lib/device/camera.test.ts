import { camera } from './camera';

jest.mock('expo-image-picker', () => ({
  getCameraPermissionsAsync: jest.fn(),
  requestCameraPermissionsAsync: jest.fn(),
  launchCameraAsync: jest.fn(),
  getPendingResultAsync: jest.fn(),
}));

const picker = jest.requireMock('expo-image-picker');
const URI = 'file:///cache/ImagePicker/original.jpeg';
const RESULT = { canceled: false, assets: [{ uri: URI, width: 4000, height: 3000 }] };

it.each([
  ['granted', true, 'granted'],
  ['undetermined', true, 'undetermined'],
  ['denied', true, 'denied'],
  ['denied', false, 'blocked'],
])('reads status %s with canAskAgain %p as %s', async (status, canAskAgain, expected) => {
  picker.getCameraPermissionsAsync.mockResolvedValue({ status, canAskAgain });

  expect(await camera.getPermission()).toBe(expected);
});

it('returns the answer to the permission dialog', async () => {
  picker.requestCameraPermissionsAsync.mockResolvedValue({ status: 'granted' });

  expect(await camera.requestPermission()).toBe('granted');
});

it('returns the captured image', async () => {
  picker.launchCameraAsync.mockResolvedValue(RESULT);

  expect(await camera.captureImage()).toEqual({ uri: URI });
});

it('returns null when the user cancels', async () => {
  picker.launchCameraAsync.mockResolvedValue({ canceled: true, assets: null });

  expect(await camera.captureImage()).toBeNull();
});

it('recovers the image of an interrupted capture', async () => {
  picker.getPendingResultAsync.mockResolvedValue(RESULT);

  expect(await camera.recoverPendingImage()).toEqual({ uri: URI });
});

it('recovers nothing when no capture was interrupted', async () => {
  picker.getPendingResultAsync.mockResolvedValue(null);

  expect(await camera.recoverPendingImage()).toBeNull();
});

it('rejects when the interrupted capture failed', async () => {
  picker.getPendingResultAsync.mockResolvedValue({ code: 'ERR_PICK', message: 'No image' });

  await expect(camera.recoverPendingImage()).rejects.toThrow('ERR_PICK');
});
