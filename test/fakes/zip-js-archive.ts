import type { FileEntry } from '@zip.js/zip.js';

import { type Archive, type ArchiveEntry, ArchiveError, type ArchiveOptions } from '@/platform/archive';

import type { WritableFileSystem } from './writable-file-system';

const AES_256_STRENGTH = 3;

// Most tests never open an archive, so they do not pay for loading the library.
const loadZipJs = (): Promise<typeof import('@zip.js/zip.js')> => import('@zip.js/zip.js');

/** Reads and writes real zip files with zip.js. */
export class ZipJsArchive implements Archive {
  constructor(private readonly files: WritableFileSystem) {}

  async create(
    sourceDirectory: string,
    archiveUri: string,
    { password, isCompressed, signal, onProgress }: ArchiveOptions & { isCompressed: boolean },
  ): Promise<void> {
    const { Uint8ArrayReader, Uint8ArrayWriter, ZipWriter } = await loadZipJs();
    const writer = new ZipWriter(new Uint8ArrayWriter(), {
      password,
      encryptionStrength: AES_256_STRENGTH,
      level: isCompressed ? 6 : 0,
      useWebWorkers: false,
    });
    const paths = await this.listFilePaths(sourceDirectory);
    for (const [index, path] of paths.entries()) {
      if (signal?.aborted) throw new Error('Operation cancelled');
      const bytes = await this.files.readBytes(this.getExtractedUri(sourceDirectory, path));
      await writer.add(path, new Uint8ArrayReader(bytes));
      onProgress?.((index + 1) / paths.length);
    }
    await this.files.writeBytes(archiveUri, await writer.close());
  }

  async listEntries(archiveUri: string): Promise<ArchiveEntry[]> {
    const entries = await this.readFileEntries(archiveUri);
    return entries.map((entry) => ({
      path: entry.filename,
      size: entry.uncompressedSize,
      isEncrypted: entry.encrypted,
    }));
  }

  async extract(
    archiveUri: string,
    destinationDirectory: string,
    { password, signal, onProgress }: ArchiveOptions = {},
  ): Promise<void> {
    const { ERR_INVALID_PASSWORD, Uint8ArrayWriter } = await loadZipJs();
    const entries = await this.readFileEntries(archiveUri);
    await this.files.createDirectory(destinationDirectory);
    for (const [index, entry] of entries.entries()) {
      if (signal?.aborted) throw new Error('Operation cancelled');
      if (entry.filename.split(/[/\\]/).includes('..')) throw new ArchiveError('corrupt', entry.filename);
      // The CRC is not checked, because the app must not rely on the native libraries to check it.
      const bytes = await entry
        .getData(new Uint8ArrayWriter(), { password, checkCrc32: false, useWebWorkers: false })
        .catch((error: Error) => {
          throw new ArchiveError(
            error.message === ERR_INVALID_PASSWORD ? 'wrong-password' : 'corrupt',
            error,
          );
        });
      await this.files.writeBytes(this.getExtractedUri(destinationDirectory, entry.filename), bytes);
      onProgress?.((index + 1) / entries.length);
    }
  }

  getExtractedUri(destinationDirectory: string, entryPath: string): string {
    return [destinationDirectory, ...entryPath.split(/[/\\]/).map(encodeURIComponent)].join('/');
  }

  private async readFileEntries(archiveUri: string): Promise<FileEntry[]> {
    const { Uint8ArrayReader, ZipReader } = await loadZipJs();
    const reader = new ZipReader(new Uint8ArrayReader(await this.files.readBytes(archiveUri)));
    // The native libraries list an unsafe path too.
    const entries = await reader.getEntries({ filenameValidation: 'tolerant' }).catch((error: Error) => {
      throw new ArchiveError('corrupt', error);
    });
    return entries.filter((entry) => !entry.directory);
  }

  private async listFilePaths(directoryUri: string): Promise<string[]> {
    const paths: string[] = [];
    for (const name of await this.files.listNames(directoryUri)) {
      const uri = `${directoryUri}/${encodeURIComponent(name)}`;
      const childPaths = (await this.files.isDirectory(uri)) ? await this.listFilePaths(uri) : null;
      paths.push(...(childPaths ? childPaths.map((childPath) => `${name}/${childPath}`) : [name]));
    }
    return paths;
  }
}
