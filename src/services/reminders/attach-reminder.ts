import { insertReminders } from '@/database/reminder-repository';
import { findNextOccurrence } from '@/domain/reminders/occurrences';
import type { Reminder, ReminderSchedule } from '@/domain/reminders/reminder';
import { commitWrite } from '@/services/commit-write';
import type { ServiceContext } from '@/services/service-context';

import { requestReminderState } from './permissions';
import { getZonedNow } from './zoned-now';

/**
 * Adds a reminder to an entry that has none. Its state is `failed` when notification permission is denied.
 * Rejects when the entry has a reminder in any state, or when `schedule` has no future occurrence.
 */
export async function attachReminder(
  context: ServiceContext,
  entryId: string,
  { fireAt, repeat }: ReminderSchedule,
): Promise<Reminder> {
  if (findNextOccurrence({ fireAt, repeat }, getZonedNow(context.platform.clock)) === null) {
    throw new Error(`fireAt ${fireAt} is in the past`);
  }
  const state = await requestReminderState(context);
  const reminder = {
    id: context.platform.createUuid(),
    entryId,
    fireAt,
    repeat,
    notificationId: null,
    state,
  };
  await commitWrite(context, (transaction) => insertReminders(transaction, [reminder]));
  return reminder;
}
