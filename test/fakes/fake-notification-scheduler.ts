import { addDays, getWeekday } from '@/domain/dates/local-date';
import {
  joinDateTime,
  type LocalDateTime,
  splitDateTime,
  toEpochMilliseconds,
  toLocalDateTime,
} from '@/domain/dates/local-time';
import type { Clock } from '@/platform/clock';
import type {
  NotificationContent,
  NotificationLabels,
  NotificationRequest,
  NotificationResponse,
  NotificationScheduler,
  NotificationTrigger,
  ScheduledNotification,
} from '@/platform/notification-scheduler';

const IOS_PENDING_LIMIT = 64;

export interface DeliveredNotification extends NotificationContent {
  id: string;
  deliveredAt: number;
  localDateTime: LocalDateTime;
}

/** Combines the strictest behaviour of both platforms. */
export class FakeNotificationScheduler implements NotificationScheduler {
  permission: 'undetermined' | 'granted' | 'denied' = 'undetermined';
  /** What the user answers to the permission prompt. */
  promptAnswer: 'granted' | 'denied' = 'granted';
  promptCount = 0;
  isExactAlarmAllowed = true;
  /** Makes `schedule` reject. */
  scheduleError: Error | null = null;
  labels: NotificationLabels | null = null;
  /** The number of calls to `schedule` and `cancel`. */
  changeCount = 0;
  readonly requests = new Map<string, NotificationRequest>();
  readonly dismissedIds: string[] = [];
  private readonly alarmTimes = new Map<string, number>();
  private readonly listeners = new Set<(response: NotificationResponse) => void>();
  private launchResponse: NotificationResponse | null = null;

  constructor(private readonly clock: Clock) {}

  /** Fires every alarm up to the clock's time, as the system does while the app is closed. */
  deliverDueNotifications(): DeliveredNotification[] {
    const delivered: DeliveredNotification[] = [];
    for (const { id, content, trigger } of [...this.requests.values()]) {
      let alarmTime = this.alarmTimes.get(id) ?? Infinity;
      while (alarmTime <= this.clock.getEpochMilliseconds()) {
        const localDateTime = toLocalDateTime(alarmTime, this.clock.getTimeZone());
        delivered.push({ id, ...content, deliveredAt: alarmTime, localDateTime });
        alarmTime = this.findNextAlarmTime(trigger, alarmTime);
        this.setAlarm(id, alarmTime);
      }
    }
    return this.permission === 'granted' ? delivered.sort((a, b) => a.deliveredAt - b.deliveredAt) : [];
  }

  /** With no subscriber, the response becomes the one that launches the app. */
  respond(
    { id, deliveredAt }: DeliveredNotification,
    action: NotificationResponse['action'],
  ): NotificationResponse {
    const response = { notificationId: id, action, deliveredAt, opensApp: action === 'open' };
    if (this.listeners.size === 0) this.launchResponse = response;
    for (const listener of this.listeners) listener(response);
    return response;
  }

  /** Android drops the alarms of a force-stopped app, and the library still lists their requests. */
  forceStop(): void {
    this.alarmTimes.clear();
  }

  async setLabels(labels: NotificationLabels): Promise<void> {
    this.labels = labels;
  }

  async hasPermission(): Promise<boolean> {
    return this.permission === 'granted';
  }

  async requestPermission(): Promise<boolean> {
    if (this.permission === 'undetermined') {
      this.promptCount += 1;
      this.permission = this.promptAnswer;
    }
    return this.hasPermission();
  }

  async hasExactAlarmPermission(): Promise<boolean> {
    return this.isExactAlarmAllowed;
  }

  async requestExactAlarmPermission(): Promise<void> {
    this.isExactAlarmAllowed = true;
  }

  async listScheduled(): Promise<ScheduledNotification[]> {
    return [...this.requests.keys()].map((id) => ({ id, isAlarmConfirmed: this.alarmTimes.has(id) }));
  }

  /** Like Android, it needs no permission and drops a past date. Like iOS, it drops requests past the limit. */
  async schedule(request: NotificationRequest): Promise<void> {
    if (this.scheduleError) throw this.scheduleError;
    this.changeCount += 1;
    if (this.requests.size >= IOS_PENDING_LIMIT && !this.requests.has(request.id)) return;
    this.requests.set(request.id, request);
    this.setAlarm(request.id, this.findNextAlarmTime(request.trigger, this.clock.getEpochMilliseconds()));
  }

  async cancel(notificationId: string): Promise<void> {
    this.changeCount += 1;
    this.removeRequest(notificationId);
  }

  async dismiss(notificationId: string): Promise<void> {
    this.dismissedIds.push(notificationId);
  }

  subscribeToResponses(listener: (response: NotificationResponse) => void): () => void {
    this.listeners.add(listener);
    if (this.launchResponse) listener(this.launchResponse);
    this.launchResponse = null;
    return () => this.listeners.delete(listener);
  }

  private removeRequest(id: string): void {
    this.requests.delete(id);
    this.alarmTimes.delete(id);
  }

  private setAlarm(id: string, alarmTime: number): void {
    if (alarmTime === Infinity) this.removeRequest(id);
    else this.alarmTimes.set(id, alarmTime);
  }

  /** Infinity when `trigger` does not fire after `afterTime`. */
  private findNextAlarmTime(trigger: NotificationTrigger, afterTime: number): number {
    if (trigger.type === 'date')
      return trigger.epochMilliseconds > afterTime ? trigger.epochMilliseconds : Infinity;
    const timeZone = this.clock.getTimeZone();
    for (let { date } = splitDateTime(toLocalDateTime(afterTime, timeZone)); ; date = addDays(date, 1)) {
      if (trigger.type === 'weekly' && getWeekday(date) !== trigger.weekday) continue;
      const alarmTime = toEpochMilliseconds(joinDateTime(date, trigger.time), timeZone);
      if (alarmTime > afterTime) return alarmTime;
    }
  }
}
