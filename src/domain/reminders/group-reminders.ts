import type { LocalDateTime } from '@/domain/dates/local-time';

import { compareOccurrences, findNextOccurrence, type ZonedTime } from './occurrences';
import type { ReminderDetails } from './reminder';

export interface ReminderListItem {
  reminder: ReminderDetails;
  /** The next occurrence, or `fireAt` for an ended reminder. */
  occurrence: LocalDateTime;
}

export interface ReminderGroups {
  /** Soonest first. */
  upcoming: ReminderListItem[];
  /** Cancelled reminders and passed one-time reminders, latest first. */
  ended: ReminderListItem[];
}

export function groupReminders(reminders: readonly ReminderDetails[], now: ZonedTime): ReminderGroups {
  const upcoming: ReminderListItem[] = [];
  const ended: ReminderListItem[] = [];
  for (const reminder of reminders) {
    const isActive = reminder.state === 'scheduled' || reminder.state === 'failed';
    const occurrence = isActive ? findNextOccurrence(reminder, now) : null;
    if (occurrence) upcoming.push({ reminder, occurrence });
    else ended.push({ reminder, occurrence: reminder.fireAt });
  }
  return { upcoming: upcoming.sort(compareOccurrences), ended: ended.sort(compareOccurrences).reverse() };
}
