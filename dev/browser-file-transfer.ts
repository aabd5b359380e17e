import type { DocumentPicker } from '@/platform/document-picker';
import type { ShareSheet } from '@/platform/share-sheet';
import { getFileName } from '@test/fakes/writable-file-system';

import type { BrowserFileSystem } from './browser-file-system';

/** Downloads the shared file. */
export function createBrowserShareSheet(files: BrowserFileSystem): ShareSheet {
  return {
    async shareFile(uri, mimeType) {
      const link = document.createElement('a');
      link.href = URL.createObjectURL(new Blob([files.getBlob(uri)], { type: mimeType }));
      link.download = getFileName(uri);
      link.click();
    },
  };
}

/** Opens the browser's file chooser. Resolves to null when the user cancels. */
export function chooseBrowserFile(accept = ''): Promise<File | null> {
  return new Promise((resolve) => {
    const input = document.createElement('input');
    input.type = 'file';
    input.accept = accept;
    input.addEventListener('change', () => resolve(input.files?.[0] ?? null));
    input.addEventListener('cancel', () => resolve(null));
    input.click();
  });
}

export function createBrowserDocumentPicker(files: BrowserFileSystem): DocumentPicker {
  return {
    async pickDocument() {
      const file = await chooseBrowserFile();
      if (!file) return null;
      const uri = `${files.cacheDirectory}/DocumentPicker/${crypto.randomUUID()}`;
      await files.writeBytes(uri, new Uint8Array(await file.arrayBuffer()));
      return { uri, name: file.name };
    },
  };
}
