/** SQLite, Android and iOS each report a full disk only in the error's message. */
export function isStorageFullError(error: unknown): boolean {
  return error instanceof Error && /disk is full|ENOSPC|no space left|enough space/i.test(error.message);
}
