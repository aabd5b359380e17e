/** In pixels. */
export const MAX_PHOTO_DIMENSION = 1600;

export type PhotoSource = 'camera' | 'gallery';

/** `unavailable` means that the device has no usable camera. */
export type PhotoPickStatus = 'picked' | 'cancelled' | 'permission-denied' | 'unavailable';

export interface PhotoPicker {
  /**
   * Writes the chosen photo to `destinationUri` as a JPEG within MAX_PHOTO_DIMENSION and with no location data,
   * and keeps no other copy. Rejects when the photo cannot be read or written.
   */
  pickPhoto(source: PhotoSource, destinationUri: string): Promise<PhotoPickStatus>;
}
