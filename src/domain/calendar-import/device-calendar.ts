import type { DateRange } from '@/domain/dates/local-date';

export interface DeviceCalendar {
  id: string;
  title: string;
  accountName: string | null;
  /** Android returns no events for a calendar that is hidden in the calendar app. */
  isHidden: boolean;
}

/** One instance of an event. The instances of a recurring event share an `id`. */
export interface DeviceEvent {
  id: string;
  title: string;
  startMilliseconds: number;
  endMilliseconds: number;
  /** Null for an event with a time of day. */
  allDayRange: DateRange | null;
}
