import { defaultDatabaseDirectory } from 'expo-sqlite';

import type { FileSystem } from '@/platform/file-system';

import { BackupExclusion } from '../../../modules/backup-exclusion';

/** Keeps the database and the photos out of iCloud backups. File operations can reset the flag, so each launch sets it. */
export async function excludeDataFromCloudBackup(files: Pick<FileSystem, 'dataDirectory'>): Promise<void> {
  await Promise.all(
    [defaultDatabaseDirectory, files.dataDirectory].map((directory) =>
      BackupExclusion?.excludeDirectory(directory),
    ),
  );
}
