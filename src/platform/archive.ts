export interface ArchiveEntry {
  /** As stored in the archive, so it is untrusted. Some Windows tools separate directories with a backslash. */
  path: string;
  /** Uncompressed, in bytes. */
  size: number;
  isEncrypted: boolean;
}

export interface ArchiveOptions {
  password?: string;
  /** Aborting rejects the operation and can leave partial output, which the caller deletes. */
  signal?: AbortSignal;
  /** `fraction` is 0 to 1. */
  onProgress?: (fraction: number) => void;
}

export type ArchiveErrorReason = 'corrupt' | 'wrong-password';

/** The archive or its password is at fault. Any other failure, such as a full disk, is a plain Error. */
export class ArchiveError extends Error {
  constructor(
    readonly reason: ArchiveErrorReason,
    cause: unknown,
  ) {
    super(`Cannot read the archive: ${reason}`, { cause });
    this.name = 'ArchiveError';
  }
}

/** Reads and writes zip files. Every location is a FileSystem URI. */
export interface Archive {
  /** Archives the contents of `sourceDirectory`. A password selects AES-256. */
  create(
    sourceDirectory: string,
    archiveUri: string,
    options: ArchiveOptions & { isCompressed: boolean },
  ): Promise<void>;
  /** The archive's files, without its directories. It needs no password and extracts nothing. */
  listEntries(archiveUri: string): Promise<ArchiveEntry[]>;
  /** Creates `destinationDirectory`, and never writes outside it. */
  extract(archiveUri: string, destinationDirectory: string, options?: ArchiveOptions): Promise<void>;
  /** The URI to which `extract` writes the entry with `entryPath`. */
  getExtractedUri(destinationDirectory: string, entryPath: string): string;
}
