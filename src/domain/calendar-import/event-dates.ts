import type { DateRange } from '@/domain/dates/local-date';
import { type LocalTime, splitDateTime, toLocalDateTime } from '@/domain/dates/local-time';

import type { ImportedEvent } from './imported-event';

export interface EventDates extends DateRange {
  /** Null for an all-day event. */
  time: LocalTime | null;
}

/** The last instant inside an interval with an exclusive end, so that an event that ends at 00:00 stays on its day. */
export function getLastInstant(startMilliseconds: number, endMilliseconds: number): number {
  return Math.max(startMilliseconds, endMilliseconds - 1);
}

/** The local dates that `event` covers. An all-day event has the same dates in every time zone. */
export function getEventDates(
  event: Pick<ImportedEvent, 'start' | 'end' | 'startDate' | 'endDate'>,
  timeZone: string,
): EventDates {
  if (event.startDate !== null && event.endDate !== null) {
    return { startDate: event.startDate, endDate: event.endDate, time: null };
  }
  const startMilliseconds = Date.parse(event.start);
  const lastInstant = getLastInstant(startMilliseconds, Date.parse(event.end));
  const start = splitDateTime(toLocalDateTime(startMilliseconds, timeZone));
  const end = splitDateTime(toLocalDateTime(lastInstant, timeZone));
  // Clocks that go back across midnight can put the end on an earlier date than the start.
  return { startDate: start.date, endDate: end.date > start.date ? end.date : start.date, time: start.time };
}

export function overlapsRange(dates: DateRange, range: DateRange): boolean {
  return dates.startDate <= range.endDate && dates.endDate >= range.startDate;
}
