import { listReminderDetails } from '@/database/reminder-repository';
import { groupReminders, type ReminderGroups } from '@/domain/reminders/group-reminders';
import type { ServiceContext } from '@/services/service-context';

import { getZonedNow } from './zoned-now';

export async function loadReminderGroups({ database, platform }: ServiceContext): Promise<ReminderGroups> {
  return groupReminders(await listReminderDetails(database), getZonedNow(platform.clock));
}
