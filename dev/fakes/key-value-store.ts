import type { KeyValueStore } from '@/lib/device/services';

export function createMemoryStore(): KeyValueStore {
  const values = new Map<string, string>();

  return {
    getItem: async (key) => values.get(key) ?? null,

    async setItem(key, value) {
      values.set(key, value);
    },

    async removeItem(key) {
      values.delete(key);
    },
  };
}
