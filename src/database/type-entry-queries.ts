import type { Entry } from '@/domain/entries/entry';

import { orderNewestFirst, selectEntries } from './entry-repository';
import type { Database } from './schema';

export async function countEntriesOfEachType(database: Database): Promise<Record<string, number>> {
  const rows = await database
    .selectFrom('entries')
    .select(({ fn }) => ['typeId', fn.countAll<number>().as('entryCount')])
    .groupBy('typeId')
    .execute();
  return Object.fromEntries(rows.map(({ typeId, entryCount }) => [typeId, entryCount]));
}

export function listNewestEntries(database: Database, typeId: string, limit: number): Promise<Entry[]> {
  return orderNewestFirst(selectEntries(database).where('typeId', '=', typeId))
    .limit(limit)
    .execute();
}

/** Returns the photo paths that the deleted entries had. */
export async function deleteEntryRowsOfType(database: Database, typeId: string): Promise<(string | null)[]> {
  const photoRows = await database
    .selectFrom('entries')
    .select('photoPath')
    .where('typeId', '=', typeId)
    .where('photoPath', 'is not', null)
    .execute();
  await database.deleteFrom('entries').where('typeId', '=', typeId).execute();
  return photoRows.map(({ photoPath }) => photoPath);
}
