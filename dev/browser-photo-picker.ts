import { MAX_PHOTO_DIMENSION, type PhotoPicker } from '@/platform/photo-picker';
import type { WritableFileSystem } from '@test/fakes/writable-file-system';

import { chooseBrowserFile } from './browser-file-transfer';

async function encodeJpeg(file: File): Promise<Uint8Array> {
  const bitmap = await createImageBitmap(file);
  const scale = Math.min(1, MAX_PHOTO_DIMENSION / Math.max(bitmap.width, bitmap.height));
  const canvas = new OffscreenCanvas(Math.round(bitmap.width * scale), Math.round(bitmap.height * scale));
  canvas.getContext('2d')?.drawImage(bitmap, 0, 0, canvas.width, canvas.height);
  const blob = await canvas.convertToBlob({ type: 'image/jpeg', quality: 0.8 });
  return new Uint8Array(await blob.arrayBuffer());
}

/** Both sources open the browser's file chooser. */
export function createBrowserPhotoPicker(
  files: WritableFileSystem,
  { isCameraDenied }: { isCameraDenied: boolean },
): PhotoPicker {
  return {
    async pickPhoto(source, destinationUri) {
      if (source === 'camera' && isCameraDenied) return 'permission-denied';
      const file = await chooseBrowserFile('image/*');
      if (!file) return 'cancelled';
      await files.writeBytes(destinationUri, await encodeJpeg(file));
      return 'picked';
    },
  };
}
