import {
  deleteCalendarSource,
  insertCalendarSources,
  listCalendarSources,
} from '@/database/calendar-source-repository';
import { insertImportedEvents } from '@/database/imported-event-repository';
import { listRecordTypes } from '@/database/record-type-repository';
import { convertDeviceEvent, normalizeTitle } from '@/domain/calendar-import/convert-device-event';
import type { DeviceCalendar } from '@/domain/calendar-import/device-calendar';
import { splitRangeByMonth, validateImportRange } from '@/domain/calendar-import/import-range';
import type { CalendarSource, ImportedEvent } from '@/domain/calendar-import/imported-event';
import { isSourceOfCalendar, selectSourceColor } from '@/domain/calendar-import/source-matching';
import type { DateRange } from '@/domain/dates/local-date';
import { commitWrite } from '@/services/commit-write';
import type { ServiceContext } from '@/services/service-context';

import { readDeviceEvents } from './read-device-events';

export const MAX_EVENTS_PER_IMPORT = 50_000;

export interface ImportRequest {
  calendarIds: readonly string[];
  range: DateRange;
  signal?: AbortSignal;
  /** `fraction` rises to 1 while events are read. */
  onProgress?: (fraction: number) => void;
}

/** Only `imported` changes stored data. */
export type ImportResult =
  { status: 'imported'; eventCount: number } | { status: 'cancelled' | 'too-many-events' };

interface CalendarCopy {
  calendar: DeviceCalendar;
  /** Keyed on id and start, because the instances of a recurring event share an id. */
  eventsByKey: Map<string, Omit<ImportedEvent, 'id' | 'sourceId'>>;
}

// A missing or hidden calendar returns no events, which would silently erase its earlier import.
async function getReadableCalendars(
  context: ServiceContext,
  calendarIds: readonly string[],
): Promise<DeviceCalendar[]> {
  const calendars = await context.platform.calendars.listCalendars();
  return calendarIds.map((calendarId) => {
    const calendar = calendars.find(({ id, isHidden }) => id === calendarId && !isHidden);
    if (!calendar) throw new Error(`Calendar ${calendarId} is missing or hidden`);
    return calendar;
  });
}

function countEvents(copies: readonly CalendarCopy[]): number {
  return copies.reduce((eventCount, copy) => eventCount + copy.eventsByKey.size, 0);
}

function replaceSources(
  context: ServiceContext,
  copies: readonly CalendarCopy[],
  range: DateRange,
): Promise<void> {
  const { platform } = context;
  return commitWrite(context, async (transaction) => {
    const typeColors = (await listRecordTypes(transaction)).map(({ color }) => color);
    for (const { calendar, eventsByKey } of copies) {
      const sources = await listCalendarSources(transaction);
      const sourceColors = sources.map(({ color }) => color);
      const previousSource = sources.find((source) => isSourceOfCalendar(source, calendar));
      const source: CalendarSource = {
        id: previousSource?.id ?? platform.createUuid(),
        deviceCalendarId: calendar.id,
        title: normalizeTitle(calendar.title),
        color: previousSource?.color ?? selectSourceColor(sourceColors, typeColors),
        rangeStart: range.startDate,
        rangeEnd: range.endDate,
      };
      const events = [...eventsByKey.values()].map((event) => ({
        ...event,
        id: platform.createUuid(),
        sourceId: source.id,
      }));
      await deleteCalendarSource(transaction, source.id);
      await insertCalendarSources(transaction, [source]);
      await insertImportedEvents(transaction, events);
    }
  });
}

/** Reads every calendar first, then replaces their earlier imports in one transaction. */
export async function importCalendars(
  context: ServiceContext,
  request: ImportRequest,
): Promise<ImportResult> {
  const { calendarIds, range, signal, onProgress } = request;
  const rangeError = validateImportRange(range);
  if (rangeError) throw new Error(`range ${range.startDate} to ${range.endDate} is invalid: ${rangeError}`);

  const calendars = await getReadableCalendars(context, calendarIds);
  const copies = calendars.map((calendar): CalendarCopy => ({ calendar, eventsByKey: new Map() }));
  const queries = copies.flatMap((copy) =>
    splitRangeByMonth(range).map((monthRange) => ({ copy, monthRange })),
  );
  // The queries run one at a time: on Android they share a date formatter that is not thread-safe.
  for (const [queryIndex, { copy, monthRange }] of queries.entries()) {
    const deviceEvents = await readDeviceEvents(context.platform, copy.calendar.id, monthRange);
    for (const event of deviceEvents.map(convertDeviceEvent)) {
      copy.eventsByKey.set(`${event.start} ${event.deviceEventId}`, event);
    }
    if (signal?.aborted) return { status: 'cancelled' };
    if (countEvents(copies) > MAX_EVENTS_PER_IMPORT) return { status: 'too-many-events' };
    onProgress?.((queryIndex + 1) / queries.length);
  }

  await replaceSources(context, copies, range);
  return { status: 'imported', eventCount: countEvents(copies) };
}
