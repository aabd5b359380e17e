import { sql } from 'kysely';

import type { StoredEntryContent } from '@/domain/import/parsed-import';

import type { Database } from './schema';

/**
 * The types' entries, oldest first, with only the columns that a CSV file has: each value of a row is
 * converted on its way from native code, and these lists cover the whole history.
 */
export function listEntryContents(
  database: Database,
  typeIds: readonly string[],
): Promise<StoredEntryContent[]> {
  return database
    .selectFrom('entries')
    .select(['typeId', 'startDate', 'endDate', 'time', 'memo'])
    .select(sql<number | null>`valueThousandths / 1000.0`.as('value'))
    .where('typeId', 'in', typeIds)
    .orderBy('startDate')
    .orderBy('time')
    .orderBy('createdAt')
    .execute();
}
