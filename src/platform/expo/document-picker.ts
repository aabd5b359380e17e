import { getDocumentAsync } from 'expo-document-picker';

import type { DocumentPicker } from '@/platform/document-picker';

export const expoDocumentPicker: DocumentPicker = {
  async pickDocument() {
    // Storage providers report unreliable MIME types, so every file is offered and the caller validates its content.
    const { assets } = await getDocumentAsync({ type: '*/*', copyToCacheDirectory: true });
    const asset = assets?.[0];
    return asset ? { uri: asset.uri, name: asset.name } : null;
  },
};
