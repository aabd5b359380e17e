import type { I18n } from '@lingui/core';
import { msg } from '@lingui/core/macro';

import { getWeekday } from '@/domain/dates/local-date';
import { splitDateTime, toEpochMilliseconds } from '@/domain/dates/local-time';
import { createNotificationId } from '@/domain/reminders/notification-id';
import type { PlannedNotification } from '@/domain/reminders/plan-notifications';
import type { ReminderDetails } from '@/domain/reminders/reminder';
import { truncateGraphemes } from '@/domain/text/graphemes';
import type {
  NotificationContent,
  NotificationLabels,
  NotificationRequest,
  NotificationTrigger,
} from '@/platform/notification-scheduler';

const MAX_BODY_LENGTH = 200;

/** Everything outside a reminder that its notifications depend on. */
export interface NotificationEnvironment {
  i18n: I18n;
  isAppLockEnabled: boolean;
  timeZone: string;
  hasExactAlarmPermission: boolean;
}

export function createNotificationLabels(i18n: I18n): NotificationLabels {
  return {
    channelName: i18n._(msg`Reminders`),
    logActionTitle: i18n._(
      msg({ message: 'Log it', comment: 'Button on a notification that adds an entry' }),
    ),
  };
}

function createContent(
  reminder: ReminderDetails,
  { i18n, isAppLockEnabled }: NotificationEnvironment,
): NotificationContent {
  const hasLogAction = reminder.kind === 'count' && reminder.repeat !== 'none';
  if (isAppLockEnabled) {
    return { title: i18n._(msg`Reminder`), body: i18n._(msg`Open the app to see it.`), hasLogAction };
  }
  return {
    title: reminder.markerKind === 'emoji' ? `${reminder.emoji} ${reminder.typeName}` : reminder.typeName,
    body: truncateGraphemes(reminder.memo.trim(), MAX_BODY_LENGTH) || i18n._(msg`Reminder`),
    hasLogAction,
  };
}

function createTrigger({ occurrence, repeat }: PlannedNotification, timeZone: string): NotificationTrigger {
  const { date, time } = splitDateTime(occurrence);
  switch (repeat) {
    case 'none':
      return { type: 'date', epochMilliseconds: toEpochMilliseconds(occurrence, timeZone) };
    case 'daily':
      return { type: 'daily', time };
    case 'weekly':
      return { type: 'weekly', weekday: getWeekday(date), time };
  }
}

export function createNotificationRequest(
  notification: PlannedNotification,
  environment: NotificationEnvironment,
): NotificationRequest {
  const { reminder, occurrence } = notification;
  const { timeZone, hasExactAlarmPermission } = environment;
  const content = createContent(reminder, environment);
  const trigger = createTrigger(notification, timeZone);
  // Android fixes an alarm's instant and precision when it is scheduled, so the zone and the permission count too.
  const definition = {
    content,
    trigger,
    timeZone,
    hasExactAlarmPermission,
    revision: reminder.entryUpdatedAt,
  };
  const id = createNotificationId(
    { reminderId: reminder.id, time: splitDateTime(occurrence).time },
    definition,
  );
  return { id, content, trigger };
}
