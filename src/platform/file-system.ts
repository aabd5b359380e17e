/**
 * Every location is a URI with no trailing slash. A child of `directory` is `${directory}/${name}`;
 * a name that the app did not generate needs `encodeURIComponent`.
 */
export interface FileSystem {
  /** Persistent app storage that is excluded from cloud backups. */
  readonly dataDirectory: string;
  /** The system can delete its contents while the app is not running. */
  readonly cacheDirectory: string;
  getAvailableBytes(): Promise<number>;
  exists(uri: string): Promise<boolean>;
  /** Creates missing parents too, and accepts an existing directory. */
  createDirectory(uri: string): Promise<void>;
  /** The names of the direct children. Empty when the directory is missing. */
  listNames(directoryUri: string): Promise<string[]>;
  getFileSize(uri: string): Promise<number>;
  /** Lowercase hexadecimal. The file's bytes do not pass through JavaScript. */
  calculateSha256(uri: string): Promise<string>;
  readBytes(uri: string): Promise<Uint8Array>;
  readBase64(uri: string): Promise<string>;
  readText(uri: string): Promise<string>;
  /** Creates or replaces the file. Its directory must exist. */
  writeText(uri: string, text: string): Promise<void>;
  /** Copies a file. Rejects when `destinationUri` exists or its directory does not. */
  copy(sourceUri: string, destinationUri: string): Promise<void>;
  /** Moves a file or a directory tree. Rejects when `destinationUri` exists or its directory does not. */
  move(sourceUri: string, destinationUri: string): Promise<void>;
  /** Deletes a file or a directory tree, and accepts a missing one. */
  delete(uri: string): Promise<void>;
  /** A source that an image view can load. */
  getImageUri(uri: string): string;
}
