import { sql } from 'kysely';

import type { DateSpan } from '@/domain/analysis/expected-date';
import type { LocalDate } from '@/domain/dates/local-date';
import type { Entry } from '@/domain/entries/entry';

import { orderNewestFirst, selectEntries } from './entry-repository';
import type { Database } from './schema';

/** For each type that is not archived, its latest `dateCount` distinct start dates up to `maxDate`, ascending. */
export async function listRecentDatesByType(
  database: Database,
  maxDate: LocalDate,
  dateCount: number,
): Promise<{ typeId: string; dates: LocalDate[] }[]> {
  const datesJson = sql<string>`(
    SELECT json_group_array(startDate) FROM (
      SELECT DISTINCT startDate FROM entries
      WHERE typeId = recordTypes.id AND startDate <= ${maxDate}
      ORDER BY startDate DESC LIMIT ${dateCount}
    )
  )`;
  const rows = await database
    .selectFrom('recordTypes')
    .select(['id', datesJson.as('datesJson')])
    .where('archivedAt', 'is', null)
    .orderBy('sortOrder')
    .execute();
  return rows.map((row) => ({ typeId: row.id, dates: (JSON.parse(row.datesJson) as LocalDate[]).sort() }));
}

export function listDateSpans(
  database: Database,
  typeIds: readonly string[],
  maxDate: LocalDate,
): Promise<(DateSpan & { typeId: string })[]> {
  return database
    .selectFrom('entries')
    .select([
      'typeId',
      sql<LocalDate>`min(entries.startDate)`.as('startDate'),
      sql<LocalDate>`max(entries.startDate)`.as('endDate'),
      sql<number>`count(DISTINCT entries.startDate)`.as('dateCount'),
    ])
    .where('typeId', 'in', typeIds)
    .where('entries.startDate', '<=', maxDate)
    .groupBy('typeId')
    .execute();
}

export async function findLatestEntryWithoutReminder(
  database: Database,
  typeId: string,
  maxDate: LocalDate,
): Promise<Entry | null> {
  const query = selectEntries(database)
    .where('typeId', '=', typeId)
    .where('startDate', '<=', maxDate)
    .where('id', 'not in', database.selectFrom('reminders').select('entryId'));
  return (await orderNewestFirst(query).limit(1).executeTakeFirst()) ?? null;
}
