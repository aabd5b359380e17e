import { listCalendarSources } from '@/database/calendar-source-repository';
import { listImportedEventsInUtcRange } from '@/database/imported-event-repository';
import { getEventDates, overlapsRange } from '@/domain/calendar-import/event-dates';
import type { LocalEvent } from '@/domain/calendar-import/imported-event';
import { addDays, type DateRange } from '@/domain/dates/local-date';
import type { ServiceContext } from '@/services/service-context';

// All-day events come first within a date.
function getSortKey(event: LocalEvent): string {
  return `${event.startDate} ${event.time ?? ''} ${event.title} ${event.id}`;
}

/** Imported events that cover at least one local date of `range`, earliest first. */
export async function loadLocalEvents(context: ServiceContext, range: DateRange): Promise<LocalEvent[]> {
  const sources = await listCalendarSources(context.database);
  if (sources.length === 0) return [];

  // A local date is never more than one day from the UTC date.
  const utcRange = { startDate: addDays(range.startDate, -1), endDate: addDays(range.endDate, 1) };
  const events = await listImportedEventsInUtcRange(context.database, utcRange);
  const timeZone = context.platform.clock.getTimeZone();
  return sources
    .flatMap((source) =>
      events
        .filter((event) => event.sourceId === source.id)
        .map((event) => ({
          id: event.id,
          title: event.title || source.title,
          sourceTitle: source.title,
          color: source.color,
          ...getEventDates(event, timeZone),
        })),
    )
    .filter((event) => overlapsRange(event, range))
    .sort((a, b) => (getSortKey(a) < getSortKey(b) ? -1 : 1));
}
