import { type SelectQueryBuilder, sql } from 'kysely';

import { addDays, type DateRange } from '@/domain/dates/local-date';
import { type Entry, MAX_PERIOD_DAYS, toThousandths } from '@/domain/entries/entry';
import { createSearchKey } from '@/domain/text/search-key';

import { insertRows } from './insert-rows';
import type { Database, Schema } from './schema';

export type EntryQuery = SelectQueryBuilder<Schema, 'entries', Entry>;

function toEntryRow(entry: Entry): Schema['entries'] {
  return {
    id: entry.id,
    typeId: entry.typeId,
    startDate: entry.startDate,
    endDate: entry.endDate,
    time: entry.time,
    valueThousandths: entry.value === null ? null : toThousandths(entry.value),
    memo: entry.memo,
    memoSearchKey: entry.memo === '' ? '' : createSearchKey(entry.memo),
    photoPath: entry.photoPath,
    createdAt: entry.createdAt,
    updatedAt: entry.updatedAt,
  };
}

/** The base of every query that returns whole entries. */
export function selectEntries(database: Database): EntryQuery {
  return database
    .selectFrom('entries')
    .select(['id', 'typeId', 'startDate', 'endDate', 'time', 'memo', 'photoPath', 'createdAt', 'updatedAt'])
    .select(sql<number | null>`valueThousandths / 1000.0`.as('value'));
}

export function orderOldestFirst(query: EntryQuery): EntryQuery {
  return query.orderBy('startDate').orderBy('time').orderBy('createdAt').orderBy('id');
}

export function orderNewestFirst(query: EntryQuery): EntryQuery {
  return query
    .orderBy('startDate', 'desc')
    .orderBy('time', 'desc')
    .orderBy('createdAt', 'desc')
    .orderBy('id', 'desc');
}

export async function findEntry(database: Database, entryId: string): Promise<Entry | null> {
  return (await selectEntries(database).where('id', '=', entryId).executeTakeFirst()) ?? null;
}

/** Entries that cover at least one day of `range`, oldest first. */
export function listEntriesInRange(database: Database, { startDate, endDate }: DateRange): Promise<Entry[]> {
  // The length limit of a period bounds how early an overlapping one can start.
  const earlierPeriods = selectEntries(database)
    .whereRef('endDate', '>', 'startDate')
    .where('startDate', '>', addDays(startDate, -MAX_PERIOD_DAYS))
    .where('startDate', '<', startDate)
    .where('endDate', '>=', startDate);
  const startingInRange = selectEntries(database)
    .where('startDate', '>=', startDate)
    .where('startDate', '<=', endDate);
  return orderOldestFirst(earlierPeriods.unionAll(startingInRange)).execute();
}

/** The type's latest entry that starts on or before `maxDate`. */
export async function findLatestEntry(
  database: Database,
  typeId: string,
  maxDate: string,
): Promise<Entry | null> {
  const query = selectEntries(database).where('typeId', '=', typeId).where('startDate', '<=', maxDate);
  return (await orderNewestFirst(query).limit(1).executeTakeFirst()) ?? null;
}

export function insertEntries(database: Database, entries: readonly Entry[]): Promise<void> {
  return insertRows(database, 'entries', entries.map(toEntryRow));
}

export async function updateEntry(database: Database, entry: Entry): Promise<void> {
  const { id, ...columns } = toEntryRow(entry);
  await database.updateTable('entries').set(columns).where('id', '=', id).execute();
}

/** Resolves to the `photoPath` that the entry had. */
export async function deleteEntryRow(database: Database, entryId: string): Promise<string | null> {
  const query = database.deleteFrom('entries').where('id', '=', entryId).returning('photoPath');
  return (await query.executeTakeFirst())?.photoPath ?? null;
}
