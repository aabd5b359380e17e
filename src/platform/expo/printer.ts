import { printToFileAsync } from 'expo-print';

import type { Printer } from '@/platform/printer';

export const expoPrinter: Printer = {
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
