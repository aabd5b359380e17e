import type { LocalDate } from '@/domain/dates/local-date';
import type { LocalDateTime, Timestamp } from '@/domain/dates/local-time';
import type { Marker, RecordKind } from '@/domain/record-types/record-type';

export type ReminderRepeat = 'none' | 'daily' | 'weekly';
export type ReminderState = 'scheduled' | 'fired' | 'cancelled' | 'failed';

export interface ReminderSchedule {
  /** The first occurrence, in wall-clock time. */
  fireAt: LocalDateTime;
  repeat: ReminderRepeat;
}

export interface Reminder extends ReminderSchedule {
  id: string;
  entryId: string;
  /** The id of its next notification. Null while none is scheduled. */
  notificationId: string | null;
  state: ReminderState;
}

/** A reminder with the fields of its entry and type that a notification or a list row shows. */
export interface ReminderDetails extends Reminder, Marker {
  typeId: string;
  typeName: string;
  kind: RecordKind;
  memo: string;
  entryDate: LocalDate;
  entryUpdatedAt: Timestamp;
}

/** True when `reminder` is on and already has `schedule`. */
export function isScheduleUnchanged(reminder: Reminder | null, schedule: ReminderSchedule): boolean {
  return (
    reminder !== null &&
    reminder.state !== 'cancelled' &&
    reminder.fireAt === schedule.fireAt &&
    reminder.repeat === schedule.repeat
  );
}
