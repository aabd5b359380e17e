import type { I18n } from '@lingui/core';

import { listCurrentReminderDetails, updateReminderStatus } from '@/database/reminder-repository';
import { getSettings } from '@/database/settings-repository';
import { addDaysToDateTime, findNextOccurrence, type ZonedTime } from '@/domain/reminders/occurrences';
import { listOverdueNotifications, planNotifications } from '@/domain/reminders/plan-notifications';
import type { Reminder, ReminderState } from '@/domain/reminders/reminder';
import type { NotificationRequest, NotificationScheduler } from '@/platform/notification-scheduler';
import { commitWrite } from '@/services/commit-write';
import type { ServiceContext } from '@/services/service-context';

import {
  createNotificationLabels,
  createNotificationRequest,
  type NotificationEnvironment,
} from './notification-requests';
import { getZonedNow } from './zoned-now';

/** Makes the scheduler hold `requests`, and leaves `overdueIds` as they are. Resolves to the ids that it rejected. */
async function applyRequests(
  scheduler: NotificationScheduler,
  requests: readonly NotificationRequest[],
  overdueIds: ReadonlySet<string>,
): Promise<Set<string>> {
  const requestedIds = new Set(requests.map(({ id }) => id));
  const upToDateIds = new Set<string>();
  for (const { id, isAlarmConfirmed } of await scheduler.listScheduled()) {
    if (overdueIds.has(id) || (requestedIds.has(id) && isAlarmConfirmed)) upToDateIds.add(id);
    else if (!requestedIds.has(id)) await scheduler.cancel(id);
  }

  const rejectedIds = new Set<string>();
  for (const request of requests.filter(({ id }) => !upToDateIds.has(id))) {
    try {
      await scheduler.schedule(request);
    } catch (error) {
      console.warn(`Scheduling notification ${request.id} failed`, error);
      rejectedIds.add(request.id);
    }
  }
  return rejectedIds;
}

function deriveState(reminder: Reminder, now: ZonedTime, canDeliver: boolean): ReminderState {
  if (reminder.state === 'fired') return 'fired';
  if (!canDeliver) return 'failed';
  if (findNextOccurrence(reminder, now) !== null) return 'scheduled';
  // A one-time reminder that was failed when its time passed was never delivered.
  return reminder.state === 'failed' ? 'failed' : 'fired';
}

/**
 * Makes the scheduled notifications and each reminder's state agree with the stored reminders, the clock and the
 * permission. It is idempotent and writes only what changed, so a write listener can call it. Calls must not overlap.
 */
export async function reconcileReminders(context: ServiceContext, i18n: I18n): Promise<void> {
  const { notifications, clock } = context.platform;
  await notifications.setLabels(createNotificationLabels(i18n));
  const hasPermission = await notifications.hasPermission();
  const now = getZonedNow(clock);
  // The past day is included because the notification of a fired reminder can be overdue.
  const reminders = await listCurrentReminderDetails(
    context.database,
    addDaysToDateTime(now.localDateTime, -1),
  );
  const environment: NotificationEnvironment = {
    i18n,
    isAppLockEnabled: (await getSettings(context.database)).appLockEnabled,
    timeZone: now.timeZone,
    hasExactAlarmPermission: await notifications.hasExactAlarmPermission(),
  };

  const deliverableReminders = hasPermission ? reminders : [];
  const unfiredReminders = deliverableReminders.filter(({ state }) => state !== 'fired');
  const plan = planNotifications(unfiredReminders, now).map((notification) => ({
    reminderId: notification.reminder.id,
    request: createNotificationRequest(notification, environment),
  }));
  const overdueIds = new Set(
    listOverdueNotifications(deliverableReminders, now).map(
      (notification) => createNotificationRequest(notification, environment).id,
    ),
  );
  const rejectedIds = await applyRequests(
    notifications,
    plan.map(({ request }) => request),
    overdueIds,
  );

  const changes = reminders.flatMap((reminder) => {
    const nextId = plan.find(({ reminderId }) => reminderId === reminder.id)?.request.id ?? null;
    const isRejected = nextId !== null && rejectedIds.has(nextId);
    const state = deriveState(reminder, now, hasPermission && !isRejected);
    const notificationId = isRejected ? null : nextId;
    const isUnchanged = state === reminder.state && notificationId === reminder.notificationId;
    return isUnchanged ? [] : [{ reminder, status: { state, notificationId } }];
  });
  if (changes.length === 0) return;
  await commitWrite(context, async (transaction) => {
    for (const { reminder, status } of changes) await updateReminderStatus(transaction, reminder, status);
  });
}
