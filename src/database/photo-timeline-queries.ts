import type { NotNull } from 'kysely';

import type { PhotoEntry } from '@/domain/photo-timeline/photo-entry';

import { orderOldestFirst, selectEntries } from './entry-repository';
import type { Database } from './schema';

/** Oldest first. */
export function listPhotoEntries(database: Database, typeId: string): Promise<PhotoEntry[]> {
  const query = selectEntries(database).where('typeId', '=', typeId).where('photoPath', 'is not', null);
  return orderOldestFirst(query).$narrowType<{ photoPath: NotNull }>().execute();
}
