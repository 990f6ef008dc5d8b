import type { PhotoFileStore } from '@/lib/device/services';

import type { Database } from './database';
import { photos } from './schema';

export interface PhotoStorage {
  database: Database;
  photoFiles: PhotoFileStore;
}

/**
 * Deletes the files that no row refers to. Rows are always deleted before their files, so an
 * interruption leaves an orphan for the next call and never a row without its file.
 */
export function deleteOrphanFiles({ database, photoFiles }: PhotoStorage): Promise<void> {
  return database.photoFileMutex.runExclusive(async () => {
    const rows = await database.read((db) =>
      db.selectDistinct({ fileName: photos.fileName }).from(photos),
    );
    const usedFileNames = new Set(rows.map(({ fileName }) => fileName));

    for (const fileName of await photoFiles.listFileNames()) {
      if (!usedFileNames.has(fileName)) {
        await photoFiles.deleteFile(fileName);
      }
    }
  });
}
