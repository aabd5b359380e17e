import type { Weekday } from '@/domain/dates/local-date';
import type { LocalTime } from '@/domain/dates/local-time';

/** Daily and weekly triggers have no start date: they fire at their next match. */
export type NotificationTrigger =
  | { type: 'date'; epochMilliseconds: number }
  | { type: 'daily'; time: LocalTime }
  | { type: 'weekly'; weekday: Weekday; time: LocalTime };

export interface NotificationContent {
  title: string;
  body: string;
  hasLogAction: boolean;
}

export interface NotificationRequest {
  id: string;
  content: NotificationContent;
  trigger: NotificationTrigger;
}

export interface ScheduledNotification {
  id: string;
  /** False when the system may have dropped the alarm while keeping the request, as a force stop on Android does. */
  isAlarmConfirmed: boolean;
}

export interface NotificationLabels {
  channelName: string;
  logActionTitle: string;
}

export interface NotificationResponse {
  notificationId: string;
  action: 'open' | 'log';
  /** Epoch milliseconds. */
  deliveredAt: number;
  /** True when the response brought the app to the foreground. */
  opensApp: boolean;
}

export interface NotificationScheduler {
  /** Creates or renames the Android channel and the log action. Call it before prompting or scheduling. */
  setLabels(labels: NotificationLabels): Promise<void>;
  hasPermission(): Promise<boolean>;
  /** Prompts only when the system still allows a prompt. Resolves to whether permission is granted. */
  requestPermission(): Promise<boolean>;
  /** Without this permission Android can deliver up to an hour late. Always true on iOS. */
  hasExactAlarmPermission(): Promise<boolean>;
  /** Opens the system page for the permission, and resolves when the user returns. */
  requestExactAlarmPermission(): Promise<void>;
  listScheduled(): Promise<ScheduledNotification[]>;
  /** Replaces a scheduled notification that has the same id. A date trigger must be in the future. */
  schedule(request: NotificationRequest): Promise<void>;
  cancel(notificationId: string): Promise<void>;
  /** Removes a delivered notification from the notification list. */
  dismiss(notificationId: string): Promise<void>;
  /**
   * Also passes `listener` the response that launched the app. One response can arrive more than once.
   * Returns a function that removes `listener`.
   */
  subscribeToResponses(listener: (response: NotificationResponse) => void): () => void;
}
