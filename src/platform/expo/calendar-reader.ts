import * as Calendar from 'expo-calendar';
import { PermissionsAndroid, Platform } from 'react-native';

import type { DeviceEvent } from '@/domain/calendar-import/device-calendar';
import { getLastInstant } from '@/domain/calendar-import/event-dates';
import type { DateRange } from '@/domain/dates/local-date';
import { splitDateTime, toLocalDateTime, toUtcDate } from '@/domain/dates/local-time';
import { normalizeDigits } from '@/domain/text/digits';
import type { CalendarReader } from '@/platform/calendar-reader';
import type { Clock } from '@/platform/clock';

// iOS returns the second spelling, which the library's EventStatus lacks.
const CANCELLED_STATUSES: readonly string[] = [Calendar.EventStatus.CANCELED, 'cancelled'];

// Android formats these timestamps with the digits of the default locale.
function parseTimestamp(timestamp: string | Date): number {
  const milliseconds = new Date(
    typeof timestamp === 'string' ? normalizeDigits(timestamp) : timestamp,
  ).getTime();
  if (Number.isNaN(milliseconds)) throw new Error(`Event timestamp ${timestamp} is invalid`);
  return milliseconds;
}

// Android stores all-day events at UTC midnight with an exclusive end. iOS uses local time, ending at 23:59:59.
function getAllDayRange(startMilliseconds: number, endMilliseconds: number, timeZone: string): DateRange {
  const toDate = (milliseconds: number): string =>
    Platform.OS === 'android'
      ? toUtcDate(milliseconds)
      : splitDateTime(toLocalDateTime(milliseconds, timeZone)).date;
  return {
    startDate: toDate(startMilliseconds),
    endDate: toDate(getLastInstant(startMilliseconds, endMilliseconds)),
  };
}

function toDeviceEvent(event: Calendar.ExpoCalendarEvent, timeZone: string): DeviceEvent {
  const startMilliseconds = parseTimestamp(event.startDate);
  const endMilliseconds = parseTimestamp(event.endDate);
  return {
    id: event.id,
    // The declared type omits null, which both platforms return for an untitled event.
    title: event.title ?? '',
    startMilliseconds,
    endMilliseconds,
    allDayRange: event.allDay ? getAllDayRange(startMilliseconds, endMilliseconds, timeZone) : null,
  };
}

/** On Android the library's permission functions also ask for WRITE_CALENDAR, which the manifest blocks. */
export function createExpoCalendarReader(clock: Clock): CalendarReader {
  return {
    async hasPermission() {
      if (Platform.OS === 'android') return PermissionsAndroid.check('android.permission.READ_CALENDAR');
      return (await Calendar.getCalendarPermissions()).granted;
    },

    async requestPermission() {
      if (Platform.OS === 'android') {
        return (await PermissionsAndroid.request('android.permission.READ_CALENDAR')) === 'granted';
      }
      return (await Calendar.requestCalendarPermissions()).granted;
    },

    async listCalendars() {
      const calendars = await Calendar.getCalendars(Calendar.EntityTypes.EVENT);
      return calendars.map(({ id, title, source, isVisible }) => ({
        id,
        title: title ?? '',
        accountName: source?.name || null,
        isHidden: isVisible === false,
      }));
    },

    async listEvents(calendarId, startMilliseconds, endMilliseconds) {
      const events = await Calendar.listEvents(
        [calendarId],
        new Date(startMilliseconds),
        new Date(endMilliseconds),
      );
      const timeZone = clock.getTimeZone();
      // iOS searches every calendar when none has `calendarId`.
      return events
        .filter((event) => event.calendarId === calendarId && !CANCELLED_STATUSES.includes(event.status))
        .map((event) => toDeviceEvent(event, timeZone));
    },
  };
}
