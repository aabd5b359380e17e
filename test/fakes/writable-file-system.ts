import type { FileSystem } from '@/platform/file-system';

/** What a stand-in needs to produce the files that a native library writes on the phone. */
export interface WritableFileSystem extends FileSystem {
  isDirectory(uri: string): Promise<boolean>;
  /** Creates missing parent directories too. */
  writeBytes(uri: string, bytes: Uint8Array): Promise<void>;
}

export function getFileName(uri: string): string {
  return decodeURIComponent(uri.slice(uri.lastIndexOf('/') + 1));
}
