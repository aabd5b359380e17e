import { readBackupData } from '@/database/backup-queries';
import {
  type BackupData,
  countBackupData,
  listPhotoPaths,
  replacePhotoPaths,
} from '@/domain/backup/backup-data';
import {
  DATA_PATH,
  getImagePath,
  IMAGE_DIRECTORY_NAME,
  MANIFEST_PATH,
  parseBackupListing,
} from '@/domain/backup/backup-layout';
import { APPLICATION_ID, type BackupManifest, FORMAT_VERSION } from '@/domain/backup/backup-manifest';
import { parseBackupData } from '@/domain/backup/parse-backup-data';
import type { FileSystem } from '@/platform/file-system';
import type { Platform } from '@/platform/platform';
import { getTimestamp, getToday } from '@/services/current-time';
import { getPhotoUri, getTemporaryDirectory } from '@/services/directories';
import {
  createStage,
  type ProgressOptions,
  reportProgress,
  yieldAndReportProgress,
} from '@/services/progress';
import { runInBackground } from '@/services/run-in-background';
import type { ServiceContext } from '@/services/service-context';
import { saveSettings } from '@/services/settings/settings';

import { assertFreeSpace, deleteTemporaryFiles } from './storage';

export interface CreatedBackup {
  uri: string;
  fileName: string;
  manifest: BackupManifest;
  /** Entries that were exported without their photo, because its file is missing. */
  missingPhotoCount: number;
}

interface Snapshot {
  data: BackupData;
  dataText: string;
  photoBytes: number;
  missingPhotoCount: number;
}

async function createSnapshot(context: ServiceContext, options: ProgressOptions): Promise<Snapshot> {
  const { files } = context.platform;
  // Validating as a restore does guarantees that an exported backup can be restored.
  const storedData = await parseBackupData(await readBackupData(context.database), (fraction) =>
    yieldAndReportProgress(options, fraction),
  );

  const photoPaths = listPhotoPaths(storedData);
  const existingPhotoPaths = new Map<string, string>();
  let photoBytes = 0;
  for (const photoPath of photoPaths) {
    const photoUri = getPhotoUri(files, photoPath);
    if (!(await files.exists(photoUri))) continue;
    existingPhotoPaths.set(photoPath, photoPath);
    photoBytes += await files.getFileSize(photoUri);
  }

  const data = replacePhotoPaths(storedData, existingPhotoPaths);
  const missingPhotoCount = photoPaths.length - existingPhotoPaths.size;
  return { data, dataText: JSON.stringify(data), photoBytes, missingPhotoCount };
}

/** Writes data.json and the images, and returns their checksums. */
async function writeContent(
  files: FileSystem,
  { data, dataText }: Snapshot,
  { directory, ...options }: ProgressOptions & { directory: string },
): Promise<BackupManifest['checksums']> {
  await files.createDirectory(`${directory}/${IMAGE_DIRECTORY_NAME}`);
  await files.writeText(`${directory}/${DATA_PATH}`, dataText);
  const checksums: BackupManifest['checksums'] = {
    [DATA_PATH]: await files.calculateSha256(`${directory}/${DATA_PATH}`),
  };

  const photoPaths = listPhotoPaths(data);
  for (const [index, photoPath] of photoPaths.entries()) {
    reportProgress(options, index / photoPaths.length);
    const imagePath = getImagePath(photoPath);
    await files.copy(getPhotoUri(files, photoPath), `${directory}/${imagePath}`);
    checksums[imagePath] = await files.calculateSha256(`${directory}/${imagePath}`);
  }
  return checksums;
}

/** The native libraries can skip a file that they fail to read, and still report success. */
async function assertArchiveIsComplete(
  platform: Platform,
  uri: string,
  manifest: BackupManifest,
): Promise<void> {
  const listing = parseBackupListing(await platform.archive.listEntries(uri));
  const missingPath = Object.keys(manifest.checksums).find((path) => !listing.has(path));
  if (missingPath) throw new Error(`The created archive lacks ${missingPath}`);
}

/** Writes a backup file to the temporary directory. It stays there until the next export or launch. */
export async function createBackup(
  context: ServiceContext,
  options: ProgressOptions & { password?: string } = {},
): Promise<CreatedBackup> {
  const { platform } = context;
  const { files } = platform;
  const exportsDirectory = `${getTemporaryDirectory(files)}/backup-exports`;
  // The name is unique because a cancelled native operation can still be writing to the previous directory.
  const outputDirectory = `${exportsDirectory}/${platform.createUuid()}`;
  const directory = `${outputDirectory}/content`;
  const fileName = `pattern-calendar-backup-${getToday(platform.clock)}.zip`;
  const uri = `${outputDirectory}/${fileName}`;

  await deleteTemporaryFiles(files, exportsDirectory);
  try {
    const exportedAt = getTimestamp(platform.clock);
    const snapshot = await createSnapshot(context, createStage(options, 0, 0.2));
    // The content exists twice: as files and in the archive.
    await assertFreeSpace(files, 2 * (snapshot.dataText.length + snapshot.photoBytes));
    const manifest: BackupManifest = {
      application: APPLICATION_ID,
      formatVersion: FORMAT_VERSION,
      exportedAt,
      appVersion: platform.appVersion,
      counts: countBackupData(snapshot.data),
      checksums: await writeContent(files, snapshot, { ...createStage(options, 0.2, 0.6), directory }),
    };
    await files.writeText(`${directory}/${MANIFEST_PATH}`, JSON.stringify(manifest, null, 2));
    await platform.archive.create(directory, uri, {
      ...createStage(options, 0.6, 1),
      password: options.password?.normalize('NFC'),
      // JPEG files do not shrink, so compressing a backup that is mostly photos only costs time.
      isCompressed: snapshot.photoBytes < 10 * snapshot.dataText.length,
    });
    await assertArchiveIsComplete(platform, uri, manifest);
    await deleteTemporaryFiles(files, directory);
    reportProgress(options, 1);
    return { uri, fileName, manifest, missingPhotoCount: snapshot.missingPhotoCount };
  } catch (error) {
    await deleteTemporaryFiles(files, outputDirectory);
    throw error;
  }
}

/** The share sheet does not report whether the file was saved, so this records only that it was created. */
export async function shareBackup(context: ServiceContext, backup: CreatedBackup): Promise<void> {
  await context.platform.shareSheet.shareFile(backup.uri, 'application/zip');
  await runInBackground('save lastBackupAt', () =>
    saveSettings(context, { lastBackupAt: backup.manifest.exportedAt }),
  );
}
