import type { LocalDate } from '@/domain/dates/local-date';
import type { LocalTime, Timestamp } from '@/domain/dates/local-time';

export interface CalendarSource {
  id: string;
  deviceCalendarId: string;
  title: string;
  color: string;
  rangeStart: LocalDate;
  rangeEnd: LocalDate;
}

export interface ImportedEvent {
  id: string;
  sourceId: string;
  deviceEventId: string;
  title: string;
  start: Timestamp;
  end: Timestamp;
  allDay: boolean;
  /** Set for an all-day event only, so that a time zone change cannot move it. */
  startDate: LocalDate | null;
  endDate: LocalDate | null;
}

/** An imported event placed on local dates in the current time zone. */
export interface LocalEvent {
  id: string;
  title: string;
  sourceTitle: string;
  color: string;
  startDate: LocalDate;
  endDate: LocalDate;
  /** Null for an all-day event. */
  time: LocalTime | null;
}
