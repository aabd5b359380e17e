import { Platform } from 'react-native';
import {
  DEFAULT_COMPRESSION,
  EncryptionMethods,
  ErrorCodes,
  listContents,
  NO_COMPRESSION,
  subscribe,
  unzip,
  unzipWithPassword,
  zip,
  zipWithPassword,
} from 'react-native-zip-archive';

import { type Archive, ArchiveError, type ArchiveOptions } from '@/platform/archive';

// The library uses ERR_UNZIP both for damaged input and for failed output. Only the message differs.
const WRITE_FAILURE_MESSAGE =
  /ENOSPC|No space left|enough space|failed to write|Could not create|Unable to create/i;
// With a password, iOS also uses ERR_WRONG_PASSWORD for an entry that accepted the password and is damaged.
const DAMAGED_ENTRY_MESSAGE = /^failed to (read|extract) zip entry/;

/** The library removes the scheme of a URI, but does not percent-decode it. */
function toFilePath(uri: string): string {
  return decodeURIComponent(uri.replace(/^file:\/\//, ''));
}

function throwReadError(error: Error & { code?: string }): never {
  const isUnrelatedToArchive =
    error.code === ErrorCodes.CANCELLED ||
    error.code === ErrorCodes.UNSUPPORTED ||
    WRITE_FAILURE_MESSAGE.test(error.message);
  if (isUnrelatedToArchive) throw error;
  const isWrongPassword =
    error.code === ErrorCodes.WRONG_PASSWORD && !DAMAGED_ENTRY_MESSAGE.test(error.message);
  throw new ArchiveError(isWrongPassword ? 'wrong-password' : 'corrupt', error);
}

async function runWithProgress(
  operation: () => Promise<string>,
  onProgress: ArchiveOptions['onProgress'],
): Promise<void> {
  const subscription = subscribe(({ progress }) => onProgress?.(progress));
  try {
    await operation();
  } finally {
    subscription.remove();
  }
}

export const expoArchive: Archive = {
  create(sourceDirectory, archiveUri, { password, isCompressed, signal, onProgress }) {
    // On iOS only the array form stops when it is cancelled. It adds the directory's contents without its name.
    const sourcePaths = [toFilePath(sourceDirectory)];
    const archivePath = toFilePath(archiveUri);
    const options = { signal, compressionLevel: isCompressed ? DEFAULT_COMPRESSION : NO_COMPRESSION };
    const encryptionMethod = EncryptionMethods.AES_256;
    return runWithProgress(
      () =>
        password
          ? zipWithPassword(sourcePaths, archivePath, password, { ...options, encryptionMethod })
          : zip(sourcePaths, archivePath, options),
      onProgress,
    );
  },

  async listEntries(archiveUri) {
    const entries = await listContents(toFilePath(archiveUri)).catch(throwReadError);
    return entries
      .filter((entry) => !entry.isDirectory)
      .map(({ path, size, isEncrypted }) => ({ path, size, isEncrypted }));
  },

  extract(archiveUri, destinationDirectory, { password, signal, onProgress } = {}) {
    const archivePath = toFilePath(archiveUri);
    const destinationPath = toFilePath(destinationDirectory);
    return runWithProgress(
      () =>
        password
          ? unzipWithPassword(archivePath, destinationPath, password, { signal })
          : unzip(archivePath, destinationPath, { signal }),
      onProgress,
    ).catch(throwReadError);
  },

  getExtractedUri(destinationDirectory, entryPath) {
    // Android treats a backslash as a separator, and iOS as part of the name.
    const segments = entryPath.split(Platform.OS === 'android' ? /[/\\]/ : '/');
    return [destinationDirectory, ...segments.map(encodeURIComponent)].join('/');
  },
};
