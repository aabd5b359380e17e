import { ImageManipulator, SaveFormat } from 'expo-image-manipulator';
import { printToFileAsync } from 'expo-print';

import type { Printer } from '@/platform/printer';

const JPEG_QUALITY = 0.7;

export const expoPrinter: Printer = {
  async downscalePhoto(uri, maxSide) {
    // The bitmaps are released at once, because the garbage collector would let a whole report's accumulate.
    const context = ImageManipulator.manipulate(uri, { maxWidth: maxSide, maxHeight: maxSide });
    const image = await context.renderAsync().finally(() => context.release());
    const result = await image
      .saveAsync({ format: SaveFormat.JPEG, compress: JPEG_QUALITY })
      .finally(() => image.release());
    return result.uri;
  },

  async printToFile(html, { width, height, margin }) {
    const { uri } = await printToFileAsync({
      html,
      width,
      height,
      margins: { top: margin, right: margin, bottom: margin, left: margin },
      // Android's WebView would otherwise apply the system font scale to the page.
      textZoom: 100,
    });
    return uri;
  },
};
