import type { FileSystem } from '@/platform/file-system';

export function getPhotoDirectory(files: FileSystem): string {
  return `${files.dataDirectory}/photos`;
}

export function getPhotoUri(files: FileSystem, photoPath: string): string {
  return `${getPhotoDirectory(files)}/${photoPath}`;
}

/** Holds shared exports and work in progress. Each launch deletes it. */
export function getTemporaryDirectory(files: FileSystem): string {
  return `${files.cacheDirectory}/temporary`;
}
