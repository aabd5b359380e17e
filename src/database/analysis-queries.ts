// An entry counts on its start date. Each query selects only indexed columns, so it reads no table row.
import { type RawBuilder, type SelectQueryBuilder, sql } from 'kysely';

import type { WeekdayHourCount } from '@/domain/analysis/distribution';
import type { TrendPoint, TrendResolution } from '@/domain/analysis/trend';
import type { DateRange, LocalDate, Weekday, WeekStart } from '@/domain/dates/local-date';

import type { Database, Schema } from './schema';

export interface EntryFilter {
  typeId: string;
  range: DateRange;
}

export interface ValueTotals extends DateRange {
  dateCount: number;
  average: number;
  minimum: number;
  maximum: number;
  sum: number;
}

const ENTRY_COUNT = sql<number>`count(*)`.as('entryCount');
const AVERAGE = sql<number>`avg(valueThousandths) / 1000.0`.as('average');
const ENTRY_RANGE = [
  sql<LocalDate>`min(entries.startDate)`.as('startDate'),
  sql<LocalDate>`max(entries.startDate)`.as('endDate'),
] as const;
const MONTH = sql<string>`substr(startDate, 1, 7)`;

function filterEntries(
  database: Database,
  { typeId, range }: EntryFilter,
): SelectQueryBuilder<Schema, 'entries', object> {
  return database
    .selectFrom('entries')
    .where('typeId', '=', typeId)
    .where('entries.startDate', '>=', range.startDate)
    .where('entries.startDate', '<=', range.endDate);
}

function toCountMap(rows: readonly { key: string; entryCount: number }[]): Map<string, number> {
  return new Map(rows.map(({ key, entryCount }) => [key, entryCount]));
}

export async function countEntriesByTypeId(
  database: Database,
  range: DateRange,
): Promise<Map<string, number>> {
  const query = database
    .selectFrom('entries')
    .select(['typeId as key', ENTRY_COUNT])
    .where('startDate', '>=', range.startDate)
    .where('startDate', '<=', range.endDate)
    .groupBy('key');
  return toCountMap(await query.execute());
}

export async function countEntriesByDate(
  database: Database,
  filter: EntryFilter,
): Promise<Map<string, number>> {
  const query = filterEntries(database, filter).select(['startDate as key', ENTRY_COUNT]).groupBy('key');
  return toCountMap(await query.execute());
}

export async function countEntriesByMonth(
  database: Database,
  filter: EntryFilter,
): Promise<Map<string, number>> {
  const query = filterEntries(database, filter)
    .select([MONTH.as('key'), ENTRY_COUNT])
    .groupBy('key');
  return toCountMap(await query.execute());
}

export function countEntriesByWeekdayAndHour(
  database: Database,
  filter: EntryFilter,
): Promise<WeekdayHourCount[]> {
  return filterEntries(database, filter)
    .select([
      sql<Weekday>`cast(strftime('%w', startDate) as integer)`.as('weekday'),
      sql<number | null>`cast(substr(time, 1, 2) as integer)`.as('hour'),
      ENTRY_COUNT,
    ])
    .groupBy(['weekday', 'hour'])
    .execute();
}

/** The type's distinct start dates, ascending. */
export async function listEntryDates(database: Database, typeId: string): Promise<LocalDate[]> {
  // One string crosses from SQLite to JavaScript much faster than thousands of rows.
  const { dates } = await database
    .selectFrom('entries')
    .select(sql<string | null>`group_concat(distinct startDate order by startDate)`.as('dates'))
    .where('typeId', '=', typeId)
    .executeTakeFirstOrThrow();
  return dates?.split(',') ?? [];
}

export async function findFirstEntryDate(database: Database, typeId: string): Promise<LocalDate | null> {
  const row = await database
    .selectFrom('entries')
    .select('startDate')
    .where('typeId', '=', typeId)
    .orderBy('startDate')
    .limit(1)
    .executeTakeFirst();
  return row?.startDate ?? null;
}

/** Null when no entry in the range has a value. */
export async function findValueTotals(database: Database, filter: EntryFilter): Promise<ValueTotals | null> {
  const row = await filterEntries(database, filter)
    .where('valueThousandths', 'is not', null)
    .select([
      ...ENTRY_RANGE,
      AVERAGE,
      sql<number>`count(distinct startDate)`.as('dateCount'),
      sql<number>`min(valueThousandths) / 1000.0`.as('minimum'),
      sql<number>`max(valueThousandths) / 1000.0`.as('maximum'),
      sql<number>`sum(valueThousandths) / 1000.0`.as('sum'),
    ])
    .groupBy('typeId')
    .executeTakeFirst();
  return row ?? null;
}

function getTrendGroupKey(resolution: TrendResolution, weekStart: WeekStart): RawBuilder<string> {
  switch (resolution) {
    case 'day':
      return sql`entries.startDate`;
    case 'week':
      // The 'weekday N' modifier advances to the next such weekday, or stays when the date already is one.
      return sql`date(entries.startDate, '-6 days', ${`weekday ${weekStart}`})`;
    case 'month':
      return MONTH;
    case 'year':
      return sql`substr(entries.startDate, 1, 4)`;
  }
}

export function listTrendPoints(
  database: Database,
  filter: EntryFilter,
  { resolution, weekStart }: { resolution: TrendResolution; weekStart: WeekStart },
): Promise<TrendPoint[]> {
  return filterEntries(database, filter)
    .where('valueThousandths', 'is not', null)
    .select([...ENTRY_RANGE, AVERAGE, ENTRY_COUNT])
    .groupBy(getTrendGroupKey(resolution, weekStart))
    .orderBy('startDate')
    .execute();
}

export async function hasPhotos(database: Database, typeId: string): Promise<boolean> {
  const row = await database
    .selectFrom('entries')
    .select('typeId')
    .where('typeId', '=', typeId)
    .where('photoPath', 'is not', null)
    .limit(1)
    .executeTakeFirst();
  return row !== undefined;
}
