const STORAGE_FULL_PATTERNS = [
  // SQLITE_FULL.
  /database or disk is full/,
  // A file write on Android, and the POSIX error beneath one on iOS.
  /ENOSPC|No space left on device/,
  // NSFileWriteOutOfSpaceError. Expo passes on only its description, in the app's language.
  /enough space|out of space|suficiente espacio|espacio suficiente/,
];

export function isStorageFullError(error: unknown): boolean {
  if (!(error instanceof Error)) {
    return false;
  }

  // Only the root cause is matched, because Drizzle's message quotes the user's notes.
  if (error.cause instanceof Error) {
    return isStorageFullError(error.cause);
  }

  return STORAGE_FULL_PATTERNS.some((pattern) => pattern.test(error.message));
}
