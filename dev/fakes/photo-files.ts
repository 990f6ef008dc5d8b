import type { PhotoFileStore } from '@/lib/device/services';

import type { FakeDevice } from './device';

/** The data URI of each photo, by `userId/fileName`. */
export interface PhotoFiles {
  keys(): Iterable<string>;
  get(path: string): string | undefined;
  set(path: string, dataUri: string): void;
  delete(path: string): void;
}

function decodeDataUri(dataUri: string): Uint8Array<ArrayBuffer> {
  const base64 = dataUri.slice(dataUri.indexOf(',') + 1);

  return Uint8Array.from(atob(base64), (character) => character.charCodeAt(0));
}

export function createFakePhotoFileStore(
  device: FakeDevice,
  files: PhotoFiles,
  userId: string,
): PhotoFileStore {
  const directory = `${userId}/`;
  const listPaths = () => [...files.keys()].filter((path) => path.startsWith(directory));

  return {
    async saveImage({ uri }) {
      if (device.getState().isDiskFull) {
        throw new Error('write failed: ENOSPC (No space left on device)');
      }

      const fileName = `${crypto.randomUUID()}.jpg`;
      files.set(directory + fileName, uri);

      return { fileName, sizeBytes: decodeDataUri(uri).length };
    },

    getFileUri: (fileName) => files.get(directory + fileName) ?? 'data:,',

    appendFileToForm(form, fieldName, fileName) {
      const dataUri = files.get(directory + fileName);

      if (dataUri === undefined) {
        throw new Error(`Photo file ${fileName} does not exist`);
      }

      form.append(fieldName, new Blob([decodeDataUri(dataUri)], { type: 'image/jpeg' }), fileName);
    },

    listFileNames: async () => listPaths().map((path) => path.slice(directory.length)),

    async deleteFile(fileName) {
      files.delete(directory + fileName);
    },

    async deleteAllFiles() {
      listPaths().forEach((path) => files.delete(path));
    },
  };
}
