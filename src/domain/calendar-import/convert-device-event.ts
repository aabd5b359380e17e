import { MAX_DATE, MIN_DATE } from '@/domain/dates/local-date';
import { joinDateTime, toUtcMilliseconds } from '@/domain/dates/local-time';
import { truncateGraphemes } from '@/domain/text/graphemes';

import { clamp } from './clamp';
import type { DeviceEvent } from './device-calendar';
import type { ImportedEvent } from './imported-event';

const MAX_TITLE_LENGTH = 500;
const MIN_MILLISECONDS = toUtcMilliseconds(joinDateTime(MIN_DATE, '00:00'));
const MAX_MILLISECONDS = toUtcMilliseconds(joinDateTime(MAX_DATE, '00:00'));

/** One line of bounded length. */
export function normalizeTitle(title: string): string {
  return truncateGraphemes(title.replace(/\s+/g, ' ').trim(), MAX_TITLE_LENGTH);
}

/** Calendars hold events that end before they start or in the year 4001, so both ends are clamped. */
export function convertDeviceEvent(event: DeviceEvent): Omit<ImportedEvent, 'id' | 'sourceId'> {
  const { allDayRange } = event;
  const startMilliseconds = clamp(event.startMilliseconds, MIN_MILLISECONDS, MAX_MILLISECONDS);
  const endMilliseconds = clamp(event.endMilliseconds, startMilliseconds, MAX_MILLISECONDS);
  return {
    deviceEventId: event.id,
    title: normalizeTitle(event.title),
    start: new Date(startMilliseconds).toISOString(),
    end: new Date(endMilliseconds).toISOString(),
    allDay: allDayRange !== null,
    startDate: allDayRange && clamp(allDayRange.startDate, MIN_DATE, MAX_DATE),
    endDate: allDayRange && clamp(allDayRange.endDate, MIN_DATE, MAX_DATE),
  };
}
