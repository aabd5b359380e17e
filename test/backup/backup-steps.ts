import { readBackupData } from '@/database/backup-queries';
import { listPhotoPaths } from '@/domain/backup/backup-data';
import { createBackup } from '@/services/backup/export-backup';
import { discardBackupFile, pickBackupFile } from '@/services/backup/pick-backup-file';
import { restoreBackup } from '@/services/backup/restore-backup';
import { stageBackup } from '@/services/backup/stage-backup';
import { getPhotoDirectory, getPhotoUri } from '@/services/directories';
import type { ProgressOptions } from '@/services/progress';
import type { ServiceContext } from '@/services/service-context';
import { createTestContext, type TestContext } from '@test/create-test-context';
import { createTestPlatform } from '@test/create-test-platform';

import { type SampleData, writePhotos } from './sample-data';

export async function createSampleContext(
  data: SampleData,
  platform = createTestPlatform(),
): Promise<TestContext> {
  await writePhotos(platform, data);
  return createTestContext(data, platform);
}

/** The backup file that another phone with `data` exports. */
export async function exportSample(data: SampleData, password?: string): Promise<Uint8Array> {
  const context = await createSampleContext(data);
  const { uri } = await createBackup(context, { password });
  return context.platform.files.readBytes(uri);
}

/** Every step of a restore, as the screen runs them. */
export async function restoreFile(
  context: TestContext,
  content: Uint8Array | string,
  options: ProgressOptions & { password?: string } = {},
): Promise<void> {
  const { platform } = context;
  platform.documentPicker.setNextDocument('backup.zip', content);
  const file = await pickBackupFile(platform);
  if (!file) throw new Error('The picker was cancelled');
  try {
    await restoreBackup(context, await stageBackup(platform, file, options), options);
  } finally {
    await discardBackupFile(platform, file);
  }
}

/** All stored data, with each photo's content in place of its name, which a restore changes. */
export async function readStoredState({ database, platform: { files } }: ServiceContext): Promise<object> {
  const data = await readBackupData(database);
  const entries = [];
  for (const { photoPath, ...entry } of data.entries) {
    entries.push({ ...entry, photo: photoPath && (await files.readBase64(getPhotoUri(files, photoPath))) });
  }
  const referencedPaths = new Set(listPhotoPaths(data));
  const storedPaths = await files.listNames(getPhotoDirectory(files));
  return { ...data, entries, orphanedPhotos: storedPaths.filter((path) => !referencedPaths.has(path)) };
}
