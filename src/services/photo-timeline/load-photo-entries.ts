import { listPhotoEntries } from '@/database/photo-timeline-queries';
import type { PhotoEntry } from '@/domain/photo-timeline/photo-entry';
import type { ServiceContext } from '@/services/service-context';

/** The type's entries that have a photo, oldest first. */
export function loadPhotoEntries(context: ServiceContext, typeId: string): Promise<PhotoEntry[]> {
  return listPhotoEntries(context.database, typeId);
}
