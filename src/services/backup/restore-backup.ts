import { replaceAllData } from '@/database/backup-queries';
import { listReferencedPhotoPaths } from '@/database/photo-queries';
import { updateSettings } from '@/database/settings-repository';
import { replacePhotoPaths } from '@/domain/backup/backup-data';
import { commitWrite } from '@/services/commit-write';
import { getPhotoDirectory, getPhotoUri } from '@/services/directories';
import {
  createStage,
  type ProgressOptions,
  reportProgress,
  yieldAndReportProgress,
} from '@/services/progress';
import { runInBackground } from '@/services/run-in-background';
import type { ServiceContext } from '@/services/service-context';

import { deleteUnusedRestorePhotos, writeRestoreJournal } from './restore-journal';
import type { StagedBackup } from './stage-backup';

/** Moves the images beside the current photos under unused names, and returns the new name of each. */
async function addImagesToPhotoDirectory(
  context: ServiceContext,
  backup: StagedBackup,
  options: ProgressOptions,
): Promise<Map<string, string>> {
  const { files, createUuid } = context.platform;
  const images = Array.from(backup.imageUris, ([photoPath, uri]) => ({
    uri,
    photoPath,
    newPhotoPath: createUuid() + photoPath.slice(photoPath.lastIndexOf('.')),
  }));
  const currentPhotoPaths = await listReferencedPhotoPaths(context.database);
  await writeRestoreJournal(files, [...currentPhotoPaths, ...images.map((image) => image.newPhotoPath)]);

  await files.createDirectory(getPhotoDirectory(files));
  for (const [index, { uri, newPhotoPath }] of images.entries()) {
    reportProgress(options, index / images.length);
    await files.move(uri, getPhotoUri(files, newPhotoPath));
  }
  return new Map(images.map((image) => [image.photoPath, image.newPhotoPath]));
}

/** On a new phone nothing has asked yet, and the restored reminders would fail. A refusal does not stop a restore. */
async function requestPermissionForReminders(
  { platform }: ServiceContext,
  { data }: StagedBackup,
): Promise<void> {
  if (!data.reminders.some(({ state }) => state === 'scheduled' || state === 'failed')) return;
  await runInBackground('request notification permission', () => platform.notifications.requestPermission());
}

/**
 * Replaces all stored data, and consumes the images of `backup`. The commit is the only step that changes what the
 * app shows. The old and the new photos both exist at that moment, so after a failure or a process death at any
 * step the database refers to one complete set. The journal then leads to the deletion of the other set.
 */
export async function restoreBackup(
  context: ServiceContext,
  backup: StagedBackup,
  options: ProgressOptions = {},
): Promise<void> {
  const deleteUnusedPhotos = (): Promise<void> => deleteUnusedRestorePhotos(context);
  await requestPermissionForReminders(context, backup);
  // An earlier restore can have left its journal.
  await deleteUnusedPhotos();
  try {
    const newPhotoPaths = await addImagesToPhotoDirectory(context, backup, createStage(options, 0, 0.3));
    await commitWrite(context, async (transaction) => {
      await replaceAllData(transaction, replacePhotoPaths(backup.data, newPhotoPaths), (fraction) =>
        yieldAndReportProgress(createStage(options, 0.3, 1), fraction),
      );
      await updateSettings(transaction, { onboarded: true, lastBackupAt: backup.manifest.exportedAt });
      reportProgress(options, 1);
    });
  } finally {
    // The unused photos can fill gigabytes, so a failure is retried now as well as at the next launch.
    await runInBackground('delete unused photos', () => deleteUnusedPhotos().catch(deleteUnusedPhotos));
  }
}
