import type { DocumentPicker, PickedDocument } from '@/platform/document-picker';

import type { WritableFileSystem } from './writable-file-system';

export class FakeDocumentPicker implements DocumentPicker {
  private nextDocument: { name: string; bytes: Uint8Array } | null = null;
  private pickCount = 0;

  constructor(private readonly files: WritableFileSystem) {}

  /** Sets the file that the user picks next. Without one, the user cancels. */
  setNextDocument(name: string, content: Uint8Array | string): void {
    const bytes = typeof content === 'string' ? new TextEncoder().encode(content) : content;
    this.nextDocument = { name, bytes };
  }

  async pickDocument(): Promise<PickedDocument | null> {
    if (!this.nextDocument) return null;
    const { name, bytes } = this.nextDocument;
    this.nextDocument = null;
    this.pickCount += 1;
    const uri = `${this.files.cacheDirectory}/DocumentPicker/${this.pickCount}`;
    await this.files.writeBytes(uri, bytes);
    return { uri, name };
  }
}
