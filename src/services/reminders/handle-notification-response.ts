import { findReminderDetails, insertHandledAction } from '@/database/reminder-repository';
import type { LocalDate } from '@/domain/dates/local-date';
import { joinDateTime, toLocalDateTime } from '@/domain/dates/local-time';
import { type NotificationKey, parseNotificationId } from '@/domain/reminders/notification-id';
import { findOccurrenceDate } from '@/domain/reminders/occurrences';
import type { NotificationResponse } from '@/platform/notification-scheduler';
import { commitWrite } from '@/services/commit-write';
import { getTimestamp, getToday } from '@/services/current-time';
import { insertQuickEntry } from '@/services/entries/log-entry';
import type { ServiceContext } from '@/services/service-context';

/** Resolves to false when the occurrence was handled before. */
function logOccurrence(
  context: ServiceContext,
  { reminderId, time }: NotificationKey,
  date: LocalDate,
): Promise<boolean> {
  const { platform } = context;
  return commitWrite(context, async (transaction) => {
    const actionKey = `${reminderId}/${joinDateTime(date, time)}`;
    const isNewAction = await insertHandledAction(transaction, {
      actionKey,
      handledAt: getTimestamp(platform.clock),
    });
    const reminder = await findReminderDetails(transaction, reminderId);
    // The entry can have been deleted, or given a number type, since the notification was delivered.
    if (isNewAction && reminder?.kind === 'count') {
      // On a later date the current time says nothing about the entry, so the reminder's time is used.
      const entryTime = date === getToday(platform.clock) ? undefined : time;
      await insertQuickEntry(transaction, platform, { typeId: reminder.typeId, date, time: entryTime });
    }
    return isNewAction;
  });
}

/**
 * Performs the response's action, at most once per occurrence, and resolves to the date that the app should open.
 * Null when the response does not open the app.
 */
export async function handleNotificationResponse(
  context: ServiceContext,
  { notificationId, action, deliveredAt, opensApp }: NotificationResponse,
): Promise<LocalDate | null> {
  const { clock, notifications } = context.platform;
  const key = parseNotificationId(notificationId);
  if (!key) return null;
  const date = findOccurrenceDate(key.time, toLocalDateTime(deliveredAt, clock.getTimeZone()));

  // Android keeps a notification after an action. A replayed response must not dismiss a later one with the same id.
  if (action === 'log' && (await logOccurrence(context, key, date)))
    await notifications.dismiss(notificationId);
  if (!opensApp) return null;

  const reminder = await findReminderDetails(context.database, key.reminderId);
  const isAdvanceNotice = reminder?.repeat === 'none' && reminder.entryDate > date;
  return isAdvanceNotice ? reminder.entryDate : date;
}
