import type { KeyValueStore } from '@/lib/device/services';

import type { FakeDevice } from './device';

// expo-secure-store refuses any other key.
const KEY_PATTERN = /^[\w.-]+$/;

export function createFakeSecureStore(device: FakeDevice, storage: KeyValueStore): KeyValueStore {
  function assertValidKey(key: string): void {
    if (!KEY_PATTERN.test(key)) {
      throw new Error(`key must match ${KEY_PATTERN}, received "${key}"`);
    }
  }

  return {
    async getItem(key) {
      assertValidKey(key);

      if (!device.getState().isSecureStoreReadable) {
        throw new Error('User interaction is not allowed.');
      }

      return storage.getItem(key);
    },

    async setItem(key, value) {
      assertValidKey(key);
      await storage.setItem(key, value);
    },

    async removeItem(key) {
      assertValidKey(key);
      await storage.removeItem(key);
    },
  };
}
