import type { FileSystem } from '@/platform/file-system';
import type { ShareSheet } from '@/platform/share-sheet';

import { getFileName } from './writable-file-system';

export interface SharedFile {
  uri: string;
  name: string;
  mimeType: string;
  /** The content at the time of sharing. */
  bytes: Uint8Array;
}

export class FakeShareSheet implements ShareSheet {
  readonly sharedFiles: SharedFile[] = [];

  constructor(private readonly files: FileSystem) {}

  async shareFile(uri: string, mimeType: string): Promise<void> {
    this.sharedFiles.push({ uri, name: getFileName(uri), mimeType, bytes: await this.files.readBytes(uri) });
  }

  getLastSharedFile(): SharedFile {
    const sharedFile = this.sharedFiles.at(-1);
    if (!sharedFile) throw new Error('No file was shared');
    return sharedFile;
  }
}
