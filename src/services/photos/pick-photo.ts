import { isPhotoReferenced } from '@/database/photo-queries';
import type { PhotoPickStatus, PhotoSource } from '@/platform/photo-picker';
import { getPhotoDirectory, getPhotoUri } from '@/services/directories';
import type { ServiceContext } from '@/services/service-context';

import { deletePhotoFiles } from './delete-photo-files';

export type PhotoPickResult =
  { status: 'picked'; photoPath: string } | { status: Exclude<PhotoPickStatus, 'picked'> };

/** Stores a new photo file. The caller saves an entry that refers to it, or deletes it. */
export async function pickPhoto({ platform }: ServiceContext, source: PhotoSource): Promise<PhotoPickResult> {
  const { files, photoPicker } = platform;
  const photoPath = `${platform.createUuid()}.jpg`;
  await files.createDirectory(getPhotoDirectory(files));
  const status = await photoPicker.pickPhoto(source, getPhotoUri(files, photoPath));
  return status === 'picked' ? { status, photoPath } : { status };
}

/** Deletes the file unless a stored entry refers to it. */
export async function deleteUnsavedPhoto(context: ServiceContext, photoPath: string): Promise<void> {
  if (!(await isPhotoReferenced(context.database, photoPath))) await deletePhotoFiles(context, [photoPath]);
}
