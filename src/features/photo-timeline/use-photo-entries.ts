import type { UseQueryResult } from '@tanstack/react-query';

import type { PhotoEntry } from '@/domain/photo-timeline/photo-entry';
import { useServiceQuery } from '@/features/shared/use-service-query';
import { loadPhotoEntries } from '@/services/photo-timeline/load-photo-entries';

/** Oldest first. */
export function usePhotoEntries(typeId: string): UseQueryResult<PhotoEntry[]> {
  return useServiceQuery(['photoEntries', typeId], (context) => loadPhotoEntries(context, typeId));
}
