import type { DeviceEvent } from '@/domain/calendar-import/device-calendar';
import { getLastInstant, overlapsRange } from '@/domain/calendar-import/event-dates';
import { addDays, type DateRange, MILLISECONDS_PER_DAY } from '@/domain/dates/local-date';
import { joinDateTime, toEpochMilliseconds } from '@/domain/dates/local-time';
import type { Platform } from '@/platform/platform';

/** The events of one calendar that cover a local date of `range`. */
export async function readDeviceEvents(
  platform: Platform,
  calendarId: string,
  range: DateRange,
): Promise<DeviceEvent[]> {
  const timeZone = platform.clock.getTimeZone();
  const rangeStart = toEpochMilliseconds(joinDateTime(range.startDate, '00:00'), timeZone);
  const rangeEnd = toEpochMilliseconds(joinDateTime(addDays(range.endDate, 1), '00:00'), timeZone);
  // Android matches an all-day event by its UTC interval, which can lie a day from its local one.
  const events = await platform.calendars.listEvents(
    calendarId,
    rangeStart - MILLISECONDS_PER_DAY,
    rangeEnd + MILLISECONDS_PER_DAY,
  );
  return events.filter(({ allDayRange, startMilliseconds, endMilliseconds }) =>
    allDayRange
      ? overlapsRange(allDayRange, range)
      : startMilliseconds < rangeEnd && getLastInstant(startMilliseconds, endMilliseconds) >= rangeStart,
  );
}
