import type { LocalDateTime } from '@/domain/dates/local-time';

import {
  addDaysToDateTime,
  compareOccurrences,
  createZonedTime,
  findNextOccurrence,
  hasPassed,
  REPEAT_INTERVAL_DAYS,
  type ZonedTime,
} from './occurrences';
import type { ReminderDetails, ReminderRepeat } from './reminder';

/** iOS keeps 64 pending notifications per app. */
const MAX_SCHEDULED_NOTIFICATIONS = 60;

/** How late Android can deliver an inexact alarm. */
const MAX_DELIVERY_DELAY_MILLISECONDS = 3_600_000;

export interface PlannedNotification {
  reminder: ReminderDetails;
  /** When it fires first. */
  occurrence: LocalDateTime;
  /** `none` is a date trigger, which can also be one occurrence of a repeating reminder. */
  repeat: ReminderRepeat;
}

function selectSoonest(notifications: PlannedNotification[], maxCount: number): PlannedNotification[] {
  return notifications.sort(compareOccurrences).slice(0, maxCount);
}

function planNextNotification(reminder: ReminderDetails, now: ZonedTime): PlannedNotification[] {
  const occurrence = findNextOccurrence(reminder, now);
  if (occurrence === null) return [];
  // A repeating trigger has no start date, so it fires early while it has a match between now and `fireAt`.
  const canRepeat =
    reminder.repeat !== 'none' &&
    hasPassed(addDaysToDateTime(reminder.fireAt, -REPEAT_INTERVAL_DAYS[reminder.repeat]), now);
  return [{ reminder, occurrence, repeat: canRepeat ? reminder.repeat : 'none' }];
}

/** The occurrences after `first`, for a repeating reminder that cannot use a repeating trigger yet. */
function planLaterNotifications(first: PlannedNotification, count: number): PlannedNotification[] {
  if (first.repeat !== 'none' || first.reminder.repeat === 'none') return [];
  const intervalDays = REPEAT_INTERVAL_DAYS[first.reminder.repeat];
  return Array.from({ length: count }, (_, index) => ({
    ...first,
    occurrence: addDaysToDateTime(first.occurrence, (index + 1) * intervalDays),
  }));
}

/** Each reminder gets one slot, soonest first, before any reminder gets a second. */
export function planNotifications(
  reminders: readonly ReminderDetails[],
  now: ZonedTime,
): PlannedNotification[] {
  const nextNotifications = selectSoonest(
    reminders.flatMap((reminder) => planNextNotification(reminder, now)),
    MAX_SCHEDULED_NOTIFICATIONS,
  );
  const freeSlotCount = MAX_SCHEDULED_NOTIFICATIONS - nextNotifications.length;
  const laterNotifications = nextNotifications.flatMap((first) =>
    planLaterNotifications(first, freeSlotCount),
  );
  return [...nextNotifications, ...selectSoonest(laterNotifications, freeSlotCount)];
}

/** The notifications that may be due and still undelivered. Cancelling or rescheduling one would lose it. */
export function listOverdueNotifications(
  reminders: readonly ReminderDetails[],
  now: ZonedTime,
): PlannedNotification[] {
  const windowStart = createZonedTime(now.epochMilliseconds - MAX_DELIVERY_DELAY_MILLISECONDS, now.timeZone);
  return reminders.flatMap((reminder): PlannedNotification[] => {
    const occurrence = findNextOccurrence(reminder, windowStart);
    if (occurrence === null || !hasPassed(occurrence, now)) return [];
    // Either kind of trigger can have been scheduled for the occurrence.
    return [
      { reminder, occurrence, repeat: 'none' },
      { reminder, occurrence, repeat: reminder.repeat },
    ];
  });
}
