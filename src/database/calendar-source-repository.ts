import type { CalendarSource } from '@/domain/calendar-import/imported-event';

import { insertRows } from './insert-rows';
import type { Database } from './schema';

export function listCalendarSources(database: Database): Promise<CalendarSource[]> {
  return database.selectFrom('calendarSources').selectAll().orderBy('title').orderBy('id').execute();
}

export function insertCalendarSources(database: Database, sources: readonly CalendarSource[]): Promise<void> {
  return insertRows(database, 'calendarSources', sources);
}

/** Deletes the source's events too. */
export async function deleteCalendarSource(database: Database, sourceId: string): Promise<void> {
  await database.deleteFrom('calendarSources').where('id', '=', sourceId).execute();
}
