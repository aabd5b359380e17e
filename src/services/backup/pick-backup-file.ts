import { InvalidBackupError } from '@/domain/backup/backup-errors';
import { type BackupListing, parseBackupListing } from '@/domain/backup/backup-layout';
import { type ArchiveEntry, ArchiveError } from '@/platform/archive';
import type { Platform } from '@/platform/platform';
import { getTemporaryDirectory } from '@/services/directories';

import { deleteTemporaryFiles } from './storage';

/** A picked archive whose listing is valid. Nothing is extracted yet. */
export interface BackupFile {
  name: string;
  /** Holds the archive and its extracted files, until `discardBackupFile`. */
  stagingDirectory: string;
  archiveUri: string;
  listing: BackupListing;
  extractedBytes: number;
  isEncrypted: boolean;
}

async function listArchive({ files, archive }: Platform, archiveUri: string): Promise<ArchiveEntry[]> {
  if ((await files.getFileSize(archiveUri)) === 0) throw new InvalidBackupError('empty-file', 'size is 0');
  try {
    return await archive.listEntries(archiveUri);
  } catch (error) {
    throw error instanceof ArchiveError ? new InvalidBackupError('unreadable-archive', error.message) : error;
  }
}

/** Resolves to null when the user cancels the picker. */
export async function pickBackupFile(platform: Platform, signal?: AbortSignal): Promise<BackupFile | null> {
  const { files } = platform;
  const document = await platform.documentPicker.pickDocument();
  if (!document) return null;

  const stagingDirectory = `${getTemporaryDirectory(files)}/restore-${platform.createUuid()}`;
  const archiveUri = `${stagingDirectory}/backup.zip`;
  try {
    // In the temporary directory, the picker's copy is deleted even when the process dies.
    await files.createDirectory(stagingDirectory);
    await files.move(document.uri, archiveUri);
    const entries = await listArchive(platform, archiveUri);
    signal?.throwIfAborted();
    return {
      name: document.name,
      stagingDirectory,
      archiveUri,
      listing: parseBackupListing(entries),
      extractedBytes: entries.reduce((total, entry) => total + entry.size, 0),
      isEncrypted: entries.some((entry) => entry.isEncrypted),
    };
  } catch (error) {
    await deleteTemporaryFiles(files, document.uri);
    await deleteTemporaryFiles(files, stagingDirectory);
    throw error;
  }
}

export function discardBackupFile({ files }: Platform, file: BackupFile): Promise<void> {
  return deleteTemporaryFiles(files, file.stagingDirectory);
}
