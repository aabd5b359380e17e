import { deleteCalendarSource, listCalendarSources } from '@/database/calendar-source-repository';
import { countImportedEventsBySource } from '@/database/imported-event-repository';
import type { CalendarSource } from '@/domain/calendar-import/imported-event';
import { commitWrite } from '@/services/commit-write';
import type { ServiceContext } from '@/services/service-context';

export type CalendarSourceSummary = CalendarSource & { eventCount: number };

/** Needs no calendar permission: the copies outlive it. */
export async function loadCalendarSources({ database }: ServiceContext): Promise<CalendarSourceSummary[]> {
  const sources = await listCalendarSources(database);
  const eventCountsBySourceId = await countImportedEventsBySource(database);
  return sources.map((source) => ({ ...source, eventCount: eventCountsBySourceId.get(source.id) ?? 0 }));
}

export function removeCalendarSource(context: ServiceContext, sourceId: string): Promise<void> {
  return commitWrite(context, (transaction) => deleteCalendarSource(transaction, sourceId));
}
