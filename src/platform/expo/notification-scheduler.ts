import * as Notifications from 'expo-notifications';
import * as TaskManager from 'expo-task-manager';
import { Platform } from 'react-native';

import { getTimeParts, type LocalTime } from '@/domain/dates/local-time';
import type {
  NotificationLabels,
  NotificationResponse,
  NotificationScheduler,
  NotificationTrigger,
} from '@/platform/notification-scheduler';

const CHANNEL_ID = 'reminders';
const LOG_CATEGORY_ID = 'loggableReminder';
const LOG_ACTION_ID = 'log';
const RESPONSE_TASK_NAME = 'notification-response';

// iOS runs no JavaScript for an action of a terminated app unless the action opens the app.
const LOG_ACTION_OPENS_APP = Platform.OS === 'ios';

function toTimeComponents(time: LocalTime): { hour: number; minute: number } {
  const { hours, minutes } = getTimeParts(time);
  return { hour: hours, minute: minutes };
}

function toExpoTrigger(trigger: NotificationTrigger): Notifications.SchedulableNotificationTriggerInput {
  const { DATE, DAILY, WEEKLY } = Notifications.SchedulableTriggerInputTypes;
  switch (trigger.type) {
    case 'date':
      return { type: DATE, date: trigger.epochMilliseconds };
    case 'daily':
      return { type: DAILY, ...toTimeComponents(trigger.time) };
    case 'weekly':
      // expo-notifications numbers weekdays from 1 for Sunday.
      return { type: WEEKLY, weekday: trigger.weekday + 1, ...toTimeComponents(trigger.time) };
  }
}

function toResponse(response: Notifications.NotificationResponse): NotificationResponse {
  const isLogAction = response.actionIdentifier === LOG_ACTION_ID;
  return {
    notificationId: response.notification.request.identifier,
    action: isLogAction ? 'log' : 'open',
    deliveredAt: response.notification.date,
    opensApp: !isLogAction || LOG_ACTION_OPENS_APP,
  };
}

async function registerLabels({ channelName, logActionTitle }: NotificationLabels): Promise<void> {
  if (Platform.OS === 'android') {
    await Notifications.setNotificationChannelAsync(CHANNEL_ID, {
      name: channelName,
      importance: Notifications.AndroidImportance.HIGH,
    });
  }
  await Notifications.setNotificationCategoryAsync(LOG_CATEGORY_ID, [
    {
      identifier: LOG_ACTION_ID,
      buttonTitle: logActionTitle,
      options: { opensAppToForeground: LOG_ACTION_OPENS_APP },
    },
  ]);
}

async function hasPermission(): Promise<boolean> {
  const { granted } = await Notifications.getPermissionsAsync();
  if (!granted || Platform.OS !== 'android') return granted;
  // The user can block the channel while the app keeps its permission.
  const channel = await Notifications.getNotificationChannelAsync(CHANNEL_ID);
  return channel?.importance !== Notifications.AndroidImportance.NONE;
}

export function createExpoNotificationScheduler(): NotificationScheduler {
  const idsScheduledByThisProcess = new Set<string>();
  let registeredLabelsJson = '';
  // Shows a reminder that falls due while the app is in the foreground.
  Notifications.setNotificationHandler({
    handleNotification: async () => ({
      shouldShowBanner: true,
      shouldShowList: true,
      shouldPlaySound: true,
      shouldSetBadge: false,
    }),
  });

  return {
    async setLabels(labels) {
      const labelsJson = JSON.stringify(labels);
      if (labelsJson === registeredLabelsJson) return;
      await registerLabels(labels);
      registeredLabelsJson = labelsJson;
    },

    hasPermission,

    async requestPermission() {
      // `status` is not used: Android 13 and later can report `denied` before the first prompt.
      const { granted, canAskAgain } = await Notifications.getPermissionsAsync();
      if (!granted && canAskAgain) {
        await Notifications.requestPermissionsAsync({ ios: { allowAlert: true, allowSound: true } });
      }
      return hasPermission();
    },

    async hasExactAlarmPermission() {
      return (await Notifications.getExactAlarmPermissionsAsync()).granted;
    },

    async requestExactAlarmPermission() {
      await Notifications.requestExactAlarmPermissionsAsync();
    },

    async listScheduled() {
      const requests = await Notifications.getAllScheduledNotificationsAsync();
      // On Android the list comes from the library's own store, which outlives the alarms.
      return requests.map(({ identifier }) => ({
        id: identifier,
        isAlarmConfirmed: Platform.OS === 'ios' || idsScheduledByThisProcess.has(identifier),
      }));
    },

    async schedule({ id, content: { title, body, hasLogAction }, trigger }) {
      await Notifications.scheduleNotificationAsync({
        identifier: id,
        content: { title, body, sound: true, ...(hasLogAction && { categoryIdentifier: LOG_CATEGORY_ID }) },
        trigger: { ...toExpoTrigger(trigger), channelId: CHANNEL_ID },
      });
      idsScheduledByThisProcess.add(id);
    },

    cancel: (notificationId) => Notifications.cancelScheduledNotificationAsync(notificationId),

    dismiss: (notificationId) => Notifications.dismissNotificationAsync(notificationId),

    subscribeToResponses(listener) {
      const deliverResponse = (response: Notifications.NotificationResponse): void => {
        // The library keeps the last response, and the next subscriber would receive it again.
        Notifications.clearLastNotificationResponse();
        listener(toResponse(response));
      };
      const subscription = Notifications.addNotificationResponseReceivedListener(deliverResponse);
      const launchResponse = Notifications.getLastNotificationResponse();
      if (launchResponse) deliverResponse(launchResponse);
      return () => subscription.remove();
    },
  };
}

/**
 * Passes `handleResponse` the actions that Android delivers while the app is in the background or terminated.
 * Call it at module scope of the entry file, because the task can start with no React tree.
 */
export async function registerNotificationTask(
  handleResponse: (response: NotificationResponse) => Promise<unknown>,
): Promise<void> {
  if (Platform.OS !== 'android') return;
  TaskManager.defineTask<Notifications.NotificationTaskPayload>(RESPONSE_TASK_NAME, async ({ data }) => {
    if ('actionIdentifier' in data) await handleResponse(toResponse(data));
  });
  await Notifications.registerTaskAsync(RESPONSE_TASK_NAME);
}
