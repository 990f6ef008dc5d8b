import type { KeyValueStore } from '@/lib/device/services';

import type { PhotoFiles } from '../fakes/photo-files';

const PHOTO_PREFIX = 'aldaba.photos.';

export function createBrowserStore(prefix: string): KeyValueStore {
  return {
    getItem: async (key) => localStorage.getItem(prefix + key),
    setItem: async (key, value) => localStorage.setItem(prefix + key, value),
    removeItem: async (key) => localStorage.removeItem(prefix + key),
  };
}

export const browserPhotoFiles: PhotoFiles = {
  keys: () =>
    Object.keys(localStorage)
      .filter((key) => key.startsWith(PHOTO_PREFIX))
      .map((key) => key.slice(PHOTO_PREFIX.length)),
  get: (path) => localStorage.getItem(PHOTO_PREFIX + path) ?? undefined,
  set: (path, dataUri) => localStorage.setItem(PHOTO_PREFIX + path, dataUri),
  delete: (path) => localStorage.removeItem(PHOTO_PREFIX + path),
};
