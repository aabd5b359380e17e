import type { LocalDateTime } from '@/domain/dates/local-time';

export type ReminderRepeat = 'none' | 'daily' | 'weekly';
export type ReminderState = 'scheduled' | 'fired' | 'cancelled' | 'failed';

export interface Reminder {
  id: string;
  entryId: string;
  fireAt: LocalDateTime;
  repeat: ReminderRepeat;
  notificationId: string | null;
  state: ReminderState;
}
