import { Platform } from 'react-native';
import ImageCropPicker, { type Image, type PickerErrorCode } from 'react-native-image-crop-picker';

import type { FileSystem } from '@/platform/file-system';
import {
  MAX_PHOTO_DIMENSION,
  type PhotoPicker,
  type PhotoPickStatus,
  type PhotoSource,
} from '@/platform/photo-picker';

const PICKER_OPTIONS = {
  mediaType: 'photo',
  compressImageMaxWidth: MAX_PHOTO_DIMENSION,
  compressImageMaxHeight: MAX_PHOTO_DIMENSION,
  // A quality below 1 forces re-encoding. Without it a small image is returned unchanged, GPS tags included.
  compressImageQuality: 0.8,
} as const;

const STATUS_BY_ERROR_CODE: Partial<Record<PickerErrorCode, PhotoPickStatus>> = {
  E_PICKER_CANCELLED: 'cancelled',
  E_NO_CAMERA_PERMISSION: 'permission-denied',
  E_NO_LIBRARY_PERMISSION: 'permission-denied',
  E_CAMERA_IS_NOT_AVAILABLE: 'unavailable',
  E_CANNOT_LAUNCH_CAMERA: 'unavailable',
  E_PICKER_CANNOT_RUN_CAMERA_ON_SIMULATOR: 'unavailable',
};

/** The files that Android writes to the app's external storage, which `clean()` does not reach. */
function listExternalCopies({ path, filename }: Image, source: PhotoSource): string[] {
  const externalDirectory = /^(.+)\/files\/Pictures\/[^/]+$/.exec(path)?.[1];
  if (Platform.OS !== 'android' || !externalDirectory) return [];
  const originalDirectory = source === 'camera' ? 'files/Pictures' : 'cache/temp';
  return [path, `${externalDirectory}/${originalDirectory}/${filename}`];
}

async function deletePickerCopies(image: Image, source: PhotoSource): Promise<void> {
  // Both functions reject for a missing file, and which copies exist depends on the Android version.
  await Promise.allSettled([
    ImageCropPicker.clean(),
    ...listExternalCopies(image, source).map((path) => ImageCropPicker.cleanSingle(path)),
  ]);
}

export function createExpoPhotoPicker(files: FileSystem): PhotoPicker {
  return {
    async pickPhoto(source, destinationUri) {
      let image: Image;
      try {
        image = await (source === 'camera'
          ? ImageCropPicker.openCamera(PICKER_OPTIONS)
          : ImageCropPicker.openPicker(PICKER_OPTIONS));
      } catch (error) {
        const status = STATUS_BY_ERROR_CODE[(error as { code: PickerErrorCode }).code];
        if (status) return status;
        throw error;
      }
      try {
        // iOS returns a path and Android a file URI.
        await files.copy(Platform.OS === 'ios' ? `file://${image.path}` : image.path, destinationUri);
        return 'picked';
      } finally {
        await deletePickerCopies(image, source);
      }
    },
  };
}
