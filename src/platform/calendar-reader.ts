import type { DeviceCalendar, DeviceEvent } from '@/domain/calendar-import/device-calendar';

/** Read-only access to the device's calendars. The list methods reject without permission. */
export interface CalendarReader {
  hasPermission(): Promise<boolean>;
  /** Shows the system prompt when the system still allows it, and resolves to whether access is granted. */
  requestPermission(): Promise<boolean>;
  listCalendars(): Promise<DeviceCalendar[]>;
  /** The event instances that touch the interval, without cancelled ones. */
  listEvents(calendarId: string, startMilliseconds: number, endMilliseconds: number): Promise<DeviceEvent[]>;
}
