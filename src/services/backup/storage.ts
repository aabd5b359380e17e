import { InsufficientStorageError } from '@/domain/backup/backup-errors';
import { BYTES_PER_MEGABYTE } from '@/domain/backup/backup-layout';
import type { FileSystem } from '@/platform/file-system';
import { runInBackground } from '@/services/run-in-background';

/** Covers file system overhead, and what other apps write in the meantime. */
const RESERVED_BYTES = 20 * BYTES_PER_MEGABYTE;

export async function assertFreeSpace(files: FileSystem, requiredBytes: number): Promise<void> {
  const missingBytes = requiredBytes + RESERVED_BYTES - (await files.getAvailableBytes());
  if (missingBytes > 0) throw new InsufficientStorageError(missingBytes);
}

/** Never rejects: the next launch deletes whatever remains. */
export function deleteTemporaryFiles(files: FileSystem, uri: string): Promise<void> {
  return runInBackground('delete temporary backup files', () => files.delete(uri));
}
