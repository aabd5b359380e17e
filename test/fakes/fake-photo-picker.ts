import type { FileSystem } from '@/platform/file-system';
import type { PhotoPicker, PhotoPickStatus, PhotoSource } from '@/platform/photo-picker';

export class FakePhotoPicker implements PhotoPicker {
  /** The outcome of each pick from a source. An error makes the pick reject. */
  outcomes: Record<PhotoSource, PhotoPickStatus | Error> = { camera: 'picked', gallery: 'picked' };

  constructor(private readonly files: FileSystem) {}

  async pickPhoto(source: PhotoSource, destinationUri: string): Promise<PhotoPickStatus> {
    const outcome = this.outcomes[source];
    if (outcome instanceof Error) throw outcome;
    if (outcome === 'picked') await this.files.writeText(destinationUri, `${source} photo`);
    return outcome;
  }
}
