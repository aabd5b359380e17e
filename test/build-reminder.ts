import type { LocalDateTime } from '@/domain/dates/local-time';
import type { Entry } from '@/domain/entries/entry';
import type { Reminder } from '@/domain/reminders/reminder';

import { createSequentialId } from './builders';

export function buildReminder(
  entry: Entry,
  fireAt: LocalDateTime,
  overrides: Partial<Reminder> = {},
): Reminder {
  return {
    id: createSequentialId(),
    entryId: entry.id,
    fireAt,
    repeat: 'none',
    notificationId: null,
    state: 'scheduled',
    ...overrides,
  };
}
