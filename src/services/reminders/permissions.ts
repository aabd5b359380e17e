import type { ServiceContext } from '@/services/service-context';

export interface NotificationPermissions {
  canNotify: boolean;
  canUseExactAlarms: boolean;
}

export async function loadNotificationPermissions({
  platform,
}: ServiceContext): Promise<NotificationPermissions> {
  return {
    canNotify: await platform.notifications.hasPermission(),
    canUseExactAlarms: await platform.notifications.hasExactAlarmPermission(),
  };
}

/** Asks for notification permission where needed, and resolves to the state in which a reminder is saved. */
export async function requestReminderState({ platform }: ServiceContext): Promise<'scheduled' | 'failed'> {
  return (await platform.notifications.requestPermission()) ? 'scheduled' : 'failed';
}

/** Prompts first where the system allows it, because iOS lists no notification setting before the first prompt. */
export async function openNotificationSettings({ platform }: ServiceContext): Promise<void> {
  if (!(await platform.notifications.requestPermission())) await platform.lifecycle.openSystemSettings();
}
