/**
 * Logs a failure that has no screen to show it. Only the error's name is written in a release
 * build, because a message can contain SQL parameters, which are borrower data.
 */
export function logError(error: unknown): void {
  const errorName = error instanceof Error ? error.name : typeof error;

  console.warn(process.env.NODE_ENV === 'production' ? errorName : error);
}
