import * as SecureStore from 'expo-secure-store';

import { secureStore } from './secure-store';

jest.mock('expo-secure-store', () => ({
  AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY: 1,
  getItemAsync: jest.fn(),
  setItemAsync: jest.fn(),
}));

it('stores an item that is readable while locked and stays on this phone', async () => {
  await secureStore.setItem('token', 'abc');

  expect(SecureStore.setItemAsync).toHaveBeenCalledWith('token', 'abc', {
    keychainAccessible: SecureStore.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY,
  });
});

it('does not report an unreadable item as absent', async () => {
  jest.mocked(SecureStore.getItemAsync).mockRejectedValue(new Error('Could not decrypt the value'));

  await expect(secureStore.getItem('token')).rejects.toThrow('Could not decrypt');
});
