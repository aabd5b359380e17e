import { setupI18n } from '@lingui/core';

import type { LocalDateTime } from '@/domain/dates/local-time';
import type { Entry } from '@/domain/entries/entry';
import type { RecordType } from '@/domain/record-types/record-type';
import type { Reminder } from '@/domain/reminders/reminder';
import { reconcileReminders } from '@/services/reminders/reconcile-reminders';

import { buildReminder } from './build-reminder';
import { buildEntry, buildRecordType } from './builders';
import { createTestContext, type TestContext } from './create-test-context';
import type { DeliveredNotification } from './fakes/fake-notification-scheduler';

/** With no catalog, each message is its English source text. */
export const sourceI18n = setupI18n({ locale: 'en', messages: { en: {} } });

interface ReminderContextOptions {
  now?: LocalDateTime;
  recordType?: Partial<RecordType>;
  entry?: Partial<Entry>;
}

/** A context with notification permission and one entry per reminder, reconciled at `now`. */
export async function createReminderContext(
  reminders: readonly (Partial<Reminder> & Pick<Reminder, 'fireAt'>)[],
  { now = '2027-01-21T18:30', ...overrides }: ReminderContextOptions = {},
): Promise<TestContext> {
  const recordType = buildRecordType({ name: 'Medication', ...overrides.recordType });
  const pairs = reminders.map((reminder) => {
    const entry = buildEntry(recordType, '2027-01-01', overrides.entry);
    return { entry, reminder: buildReminder(entry, reminder.fireAt, reminder) };
  });
  const context = await createTestContext({
    recordTypes: [recordType],
    entries: pairs.map(({ entry }) => entry),
    reminders: pairs.map(({ reminder }) => reminder),
  });
  context.platform.clock.setLocalNow(now);
  context.platform.notifications.permission = 'granted';
  await reconcileReminders(context, sourceI18n);
  return context;
}

/** Advances the clock with the app closed, and returns what the system delivered meanwhile. */
export function deliverUntil(
  { platform }: Pick<TestContext, 'platform'>,
  end: LocalDateTime,
): DeliveredNotification[] {
  platform.clock.setLocalNow(end);
  return platform.notifications.deliverDueNotifications();
}
