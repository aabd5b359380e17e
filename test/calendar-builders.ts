import type { DeviceEvent } from '@/domain/calendar-import/device-calendar';
import { addDays, type LocalDate } from '@/domain/dates/local-date';
import {
  joinDateTime,
  type LocalDateTime,
  toEpochMilliseconds,
  toUtcMilliseconds,
} from '@/domain/dates/local-time';

import type { FakeCalendar } from './fakes/fake-calendar-reader';

/** The id is the title, so events with one title are instances of a recurring event. */
export function buildTimedEvent(
  title: string,
  [start, end]: [LocalDateTime, LocalDateTime],
  timeZone = 'America/New_York',
): DeviceEvent {
  return {
    id: title,
    title,
    startMilliseconds: toEpochMilliseconds(start, timeZone),
    endMilliseconds: toEpochMilliseconds(end, timeZone),
    allDayRange: null,
  };
}

/** Has Android's interval: UTC midnights with an exclusive end. */
export function buildAllDayEvent(title: string, startDate: LocalDate, endDate = startDate): DeviceEvent {
  return {
    id: title,
    title,
    startMilliseconds: toUtcMilliseconds(joinDateTime(startDate, '00:00')),
    endMilliseconds: toUtcMilliseconds(joinDateTime(addDays(endDate, 1), '00:00')),
    allDayRange: { startDate, endDate },
  };
}

export function buildCalendar(
  title: string,
  events: DeviceEvent[],
  overrides: Partial<FakeCalendar> = {},
): FakeCalendar {
  return { id: title.toLowerCase(), title, accountName: null, isHidden: false, events, ...overrides };
}
