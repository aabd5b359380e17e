import { selectNextColor } from '@/domain/record-types/record-type';

import { normalizeTitle } from './convert-device-event';
import type { DeviceCalendar } from './device-calendar';
import type { CalendarSource } from './imported-event';

/** Android numbers its calendars from 1, so a source restored from another phone can have an unrelated calendar's id. */
export function isSourceOfCalendar(source: CalendarSource, calendar: DeviceCalendar): boolean {
  return source.deviceCalendarId === calendar.id && source.title === normalizeTitle(calendar.title);
}

/** Avoids the colours of other sources first, and then those of record types. */
export function selectSourceColor(sourceColors: readonly string[], typeColors: readonly string[]): string {
  return selectNextColor([...sourceColors, ...sourceColors, ...new Set(typeColors)]);
}
