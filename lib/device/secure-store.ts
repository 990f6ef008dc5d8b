import * as SecureStore from 'expo-secure-store';

import type { KeyValueStore } from './services';

// The background task reads these items while the phone is locked. No backup restores them to
// another phone.
const OPTIONS = { keychainAccessible: SecureStore.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY };

/**
 * Android reads an item as null when its Keystore key is lost for good. A failure that can pass,
 * such as the iOS keychain before the first unlock, rejects.
 */
export const secureStore: KeyValueStore = {
  getItem: (key) => SecureStore.getItemAsync(key, OPTIONS),
  setItem: (key, value) => SecureStore.setItemAsync(key, value, OPTIONS),
  removeItem: (key) => SecureStore.deleteItemAsync(key, OPTIONS),
};
