import type { FileSystem } from '@/platform/file-system';
import type { ShareSheet } from '@/platform/share-sheet';

/** FakePrinter's "PDF" holds HTML, so sharing one opens the browser's print dialog, which can save a real PDF. */
export function addPrintDialog(shareSheet: ShareSheet, files: FileSystem): ShareSheet {
  return {
    async shareFile(uri, mimeType) {
      if (mimeType !== 'application/pdf') return shareSheet.shareFile(uri, mimeType);
      const frame = document.createElement('iframe');
      frame.style.cssText = 'position: fixed; visibility: hidden';
      frame.srcdoc = await files.readText(uri);
      frame.addEventListener('load', () => {
        frame.contentWindow?.addEventListener('afterprint', () => frame.remove());
        frame.contentWindow?.print();
      });
      document.body.append(frame);
    },
  };
}
