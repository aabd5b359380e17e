import { NewerDatabaseError } from '@/database/migrations/migrate';
import type { FileSystem } from '@/platform/file-system';
import type { Platform } from '@/platform/platform';
import { getToday } from '@/services/current-time';
import { getPhotoDirectory } from '@/services/directories';
import type { ProgressOptions } from '@/services/progress';
import { openServiceContext } from '@/services/service-context';

import { restoreBackup } from './restore-backup';
import type { StagedBackup } from './stage-backup';

/** Exists only while a database has been moved to it and its photos have not. */
function getPendingDirectory(files: FileSystem): string {
  return `${files.dataDirectory}/unreadable-pending`;
}

export function isNewerDatabaseError(error: unknown): boolean {
  return error instanceof NewerDatabaseError;
}

/**
 * Moves the photos to the directory of a database that was just moved aside. It must precede any
 * removal of orphaned photos, because the new database refers to none of them.
 */
export async function finishMovingDatabaseAside({ files, clock, createUuid }: Platform): Promise<void> {
  const pendingDirectory = getPendingDirectory(files);
  if (!(await files.exists(pendingDirectory))) return;
  const photoDirectory = getPhotoDirectory(files);
  if (await files.exists(photoDirectory)) await files.move(photoDirectory, `${pendingDirectory}/photos`);
  await files.move(pendingDirectory, `${files.dataDirectory}/unreadable-${getToday(clock)}-${createUuid()}`);
}

/**
 * Restores `backup` to a new database when the current one cannot be opened. That one and its photos are kept
 * under another name. A later failure leaves the new database empty.
 */
export async function restoreOverUnreadableDatabase(
  platform: Platform,
  backup: StagedBackup,
  options: ProgressOptions = {},
): Promise<void> {
  // An earlier attempt can have failed between its two moves.
  await finishMovingDatabaseAside(platform);
  await platform.sqlite.moveDatabaseFiles(getPendingDirectory(platform.files));
  await finishMovingDatabaseAside(platform);

  const context = await openServiceContext(platform);
  try {
    await restoreBackup(context, backup, options);
  } finally {
    await context.database.destroy();
  }
}
