import type { FileSystem } from '@/platform/file-system';
import { getPhotoDirectory, getPhotoUri } from '@/services/directories';

export async function writePhotoFiles(files: FileSystem, photoPaths: readonly string[]): Promise<void> {
  await files.createDirectory(getPhotoDirectory(files));
  for (const photoPath of photoPaths) await files.writeText(getPhotoUri(files, photoPath), photoPath);
}

export async function listPhotoFiles(files: FileSystem): Promise<string[]> {
  return (await files.listNames(getPhotoDirectory(files))).sort();
}
