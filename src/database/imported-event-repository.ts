import { sql } from 'kysely';

import type { ImportedEvent } from '@/domain/calendar-import/imported-event';
import { addDays, type DateRange } from '@/domain/dates/local-date';

import { insertRows } from './insert-rows';
import type { Database, Schema } from './schema';

/** Must equal the threshold of the partial index `longImportedEventsByEnd`. */
const LONG_EVENT_DAYS = 7;

function toImportedEvent(row: Schema['importedEvents']): ImportedEvent {
  return { ...row, allDay: row.allDay === 1 };
}

export async function listImportedEvents(database: Database): Promise<ImportedEvent[]> {
  const rows = await database
    .selectFrom('importedEvents')
    .selectAll()
    .orderBy('start')
    .orderBy('id')
    .execute();
  return rows.map(toImportedEvent);
}

/** Events whose `start` to `end` interval touches a UTC date of `range`, in no order. */
export async function listImportedEventsInUtcRange(
  database: Database,
  range: DateRange,
): Promise<ImportedEvent[]> {
  // A date sorts before every timestamp on that date.
  const exclusiveEnd = addDays(range.endDate, 1);
  const shortEventEndLimit = addDays(exclusiveEnd, LONG_EVENT_DAYS + 1);
  const startingBeforeEnd = database
    .selectFrom('importedEvents')
    .selectAll()
    .where('start', '<', exclusiveEnd);
  // Only a long event can overlap the range and end well after it, so neither index scan passes later months.
  const endingNearRange = startingBeforeEnd
    .where('end', '>=', range.startDate)
    .where('end', '<', shortEventEndLimit);
  const endingLater = startingBeforeEnd
    .where('end', '>=', shortEventEndLimit)
    .where(sql<boolean>`julianday("end") - julianday(start) > ${sql.lit(LONG_EVENT_DAYS)}`);
  return (await endingNearRange.unionAll(endingLater).execute()).map(toImportedEvent);
}

export async function countImportedEventsBySource(database: Database): Promise<Map<string, number>> {
  const rows = await database
    .selectFrom('importedEvents')
    .select(({ fn }) => ['sourceId', fn.countAll<number>().as('eventCount')])
    .groupBy('sourceId')
    .execute();
  return new Map(rows.map(({ sourceId, eventCount }) => [sourceId, eventCount]));
}

export function insertImportedEvents(database: Database, events: readonly ImportedEvent[]): Promise<void> {
  const rows = events.map((event) => ({ ...event, allDay: Number(event.allDay) }));
  return insertRows(database, 'importedEvents', rows);
}
