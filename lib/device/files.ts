import { Directory, Paths, type File } from 'expo-file-system';

export function deleteIfPresent(entry: File | Directory): void {
  if (entry.exists) {
    entry.delete();
  }
}

/** Deletes the output of an Expo module, which each writes to a cache directory of its own name. */
export function deleteModuleCache(moduleName: 'ImagePicker' | 'ImageManipulator' | 'Print'): void {
  deleteIfPresent(new Directory(Paths.cache, moduleName));
}
