import { shareAsync } from 'expo-sharing';

import type { ShareSheet } from '@/platform/share-sheet';

// Android selects the receiving apps by MIME type, and iOS by uniform type identifier.
const TYPE_IDENTIFIERS = {
  'application/zip': 'public.zip-archive',
  'application/pdf': 'com.adobe.pdf',
  'text/csv': 'public.comma-separated-values-text',
};

export const expoShareSheet: ShareSheet = {
  shareFile: (uri, mimeType) => shareAsync(uri, { mimeType, UTI: TYPE_IDENTIFIERS[mimeType] }),
};
