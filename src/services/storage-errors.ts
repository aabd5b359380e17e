/** SQLite, Android and iOS each report a full disk only in the error's message. */
export function isStorageFullError(error: unknown): boolean {
  return error instanceof Error && /disk is full|ENOSPC|no space left|enough space/i.test(error.message);
}

/** SQLITE_CORRUPT: the database opened, and a statement then reached a damaged page. */
export function isDatabaseCorruptError(error: Error): boolean {
  return error.message.includes('database disk image is malformed');
}
