import { Directory, File, Paths } from 'expo-file-system';

import type { FileSystem } from '@/platform/file-system';

function removeTrailingSlash(uri: string): string {
  return uri.replace(/\/$/, '');
}

// Paths.info would tell the two apart, but on Android it rejects a URI that contains a space.
function getFileOrDirectory(uri: string): File | Directory {
  const directory = new Directory(uri);
  return directory.exists ? directory : new File(uri);
}

export const expoFileSystem: FileSystem = {
  dataDirectory: removeTrailingSlash(Paths.document.uri),
  cacheDirectory: removeTrailingSlash(Paths.cache.uri),

  getAvailableBytes: async () => Paths.availableDiskSpace,
  exists: async (uri) => getFileOrDirectory(uri).exists,
  createDirectory: async (uri) => new Directory(uri).create({ intermediates: true, idempotent: true }),
  calculateSha256: async (uri) => new File(uri).digest('SHA-256'),
  readBytes: async (uri) => new File(uri).bytes(),
  readBase64: async (uri) => new File(uri).base64(),
  readText: async (uri) => new File(uri).text(),
  writeText: async (uri, text) => new File(uri).write(text),
  copy: async (sourceUri, destinationUri) => new File(sourceUri).copy(new File(destinationUri)),
  getImageUri: (uri) => uri,

  async listNames(directoryUri) {
    const directory = new Directory(directoryUri);
    return directory.exists ? directory.list().map((child) => child.name) : [];
  },

  async getFileSize(uri) {
    const file = new File(uri);
    // The library reports a missing file as an empty one.
    if (!file.exists) throw new Error(`No file exists at ${uri}`);
    return file.size;
  },

  async move(sourceUri, destinationUri) {
    const source = getFileOrDirectory(sourceUri);
    if (source instanceof File) return source.move(new File(destinationUri));
    const destination = new Directory(destinationUri);
    // The library would move the source into an existing directory.
    if (destination.exists) throw new Error(`destinationUri ${destinationUri} already exists`);
    return source.move(destination);
  },

  async delete(uri) {
    const target = getFileOrDirectory(uri);
    if (target.exists) target.delete();
  },
};
