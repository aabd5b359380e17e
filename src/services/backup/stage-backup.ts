import { type BackupData, countBackupData, listPhotoPaths } from '@/domain/backup/backup-data';
import { InvalidBackupError, type InvalidBackupReason } from '@/domain/backup/backup-errors';
import { DATA_PATH, getImagePath, MANIFEST_PATH } from '@/domain/backup/backup-layout';
import { type BackupCounts, type BackupManifest, parseBackupManifest } from '@/domain/backup/backup-manifest';
import { parseJson } from '@/domain/backup/field-schemas';
import { parseBackupData } from '@/domain/backup/parse-backup-data';
import { ArchiveError } from '@/platform/archive';
import type { Platform } from '@/platform/platform';
import {
  createStage,
  type ProgressOptions,
  reportProgress,
  yieldAndReportProgress,
} from '@/services/progress';

import type { BackupFile } from './pick-backup-file';
import { assertFreeSpace } from './storage';

/** The new rows and their indexes, in the write-ahead log and then in the database, relative to data.json. */
const DATABASE_BYTES_PER_JSON_BYTE = 4;

/** A backup that is extracted and wholly valid. */
export interface StagedBackup {
  manifest: BackupManifest;
  data: BackupData;
  /** The extracted file of each `photoPath` in `data`. */
  imageUris: ReadonlyMap<string, string>;
}

function getContentDirectory(file: BackupFile): string {
  return `${file.stagingDirectory}/content`;
}

function assertCountsMatch(expectedCounts: BackupCounts, actualCounts: BackupCounts): void {
  for (const name of ['types', 'entries', 'images'] as const) {
    if (expectedCounts[name] === actualCounts[name]) continue;
    const detail = `counts.${name} is ${expectedCounts[name]}, but ${DATA_PATH} has ${actualCounts[name]}`;
    throw new InvalidBackupError('count-mismatch', detail);
  }
}

async function readContent(
  platform: Platform,
  file: BackupFile,
  options: ProgressOptions,
): Promise<StagedBackup> {
  const { files, archive } = platform;
  const getUri = (path: string, reasonIfMissing: InvalidBackupReason): string => {
    const listedFile = file.listing.get(path);
    if (!listedFile) throw new InvalidBackupError(reasonIfMissing, `${path} is missing`);
    return archive.getExtractedUri(getContentDirectory(file), listedFile.path);
  };
  const manifest = parseBackupManifest(await files.readText(getUri(MANIFEST_PATH, 'not-a-backup')));
  const assertChecksumMatches = async (path: string, uri: string): Promise<void> => {
    if ((await files.calculateSha256(uri)) === manifest.checksums[path]) return;
    throw new InvalidBackupError('damaged-content', `SHA-256 of ${path} differs from the manifest`);
  };

  const dataUri = getUri(DATA_PATH, 'damaged-content');
  await assertChecksumMatches(DATA_PATH, dataUri);
  const data = await parseBackupData(parseJson(await files.readText(dataUri)), (fraction) =>
    yieldAndReportProgress(createStage(options, 0, 0.5), fraction),
  );
  assertCountsMatch(manifest.counts, countBackupData(data));

  const imageUris = new Map<string, string>();
  for (const photoPath of listPhotoPaths(data)) {
    reportProgress(createStage(options, 0.5, 1), imageUris.size / manifest.counts.images);
    const imageUri = getUri(getImagePath(photoPath), 'missing-image');
    await assertChecksumMatches(getImagePath(photoPath), imageUri);
    imageUris.set(photoPath, imageUri);
  }
  reportProgress(options, 1);
  return { manifest, data, imageUris };
}

/** Extracts and validates all of `file`, and changes no stored data. After a wrong password, call it again. */
export async function stageBackup(
  platform: Platform,
  file: BackupFile,
  options: ProgressOptions & { password?: string } = {},
): Promise<StagedBackup> {
  const databaseBytes = DATABASE_BYTES_PER_JSON_BYTE * (file.listing.get(DATA_PATH)?.size ?? 0);
  await assertFreeSpace(platform.files, file.extractedBytes + databaseBytes);
  try {
    await platform.archive.extract(file.archiveUri, getContentDirectory(file), {
      ...createStage(options, 0, 0.5),
      password: options.password?.normalize('NFC'),
    });
    return await readContent(platform, file, createStage(options, 0.5, 1));
  } catch (error) {
    // A disk that fills up truncates the extracted files, which must not be reported as a damaged backup.
    await assertFreeSpace(platform.files, 0);
    const isCorrupt = error instanceof ArchiveError && error.reason === 'corrupt';
    throw isCorrupt ? new InvalidBackupError('damaged-content', String(error.cause)) : error;
  }
}
