import { randomUUID } from 'expo-crypto';
import { getDocumentAsync } from 'expo-document-picker';
import { Platform } from 'react-native';

import type { DocumentPicker } from '@/platform/document-picker';
import type { FileSystem } from '@/platform/file-system';

async function copyToCache(files: FileSystem, contentUri: string): Promise<string> {
  const copyUri = `${files.cacheDirectory}/picked-document-${randomUUID()}`;
  try {
    await files.copy(contentUri, copyUri);
    return copyUri;
  } catch (error) {
    await files.delete(copyUri);
    throw error;
  }
}

export function createExpoDocumentPicker(files: FileSystem): DocumentPicker {
  return {
    async pickDocument() {
      // On Android the library copies on the main thread, so a large backup would cause an ANR.
      const copyToCacheDirectory = Platform.OS !== 'android';
      // Storage providers report unreliable MIME types, so every file is offered and the caller validates its content.
      const { assets } = await getDocumentAsync({ type: '*/*', copyToCacheDirectory });
      const asset = assets?.[0];
      if (!asset) return null;
      return {
        uri: copyToCacheDirectory ? asset.uri : await copyToCache(files, asset.uri),
        name: asset.name,
      };
    },
  };
}
