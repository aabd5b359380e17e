import { screen } from '@testing-library/react-native';

import { buildReminder } from '@test/build-reminder';
import { buildEntry, buildRecordType } from '@test/builders';
import { createTestContext } from '@test/create-test-context';
import { deliverUntil, sourceI18n } from '@test/reminder-context';
import { mountApp } from '@test/render-app';
import { reconcileReminders } from '@/services/reminders/reconcile-reminders';

const walk = buildRecordType({ name: 'Walk' });
const entry = buildEntry(walk, '2027-01-01');

/** Delivers Friday's 23:50 notification with the app closed. It is then Saturday 00:10. */
async function deliverNotification() {
  const reminders = [buildReminder(entry, '2027-01-22T23:50', { repeat: 'daily' })];
  const context = await createTestContext({ recordTypes: [walk], entries: [entry], reminders });
  context.platform.notifications.permission = 'granted';
  await reconcileReminders(context, sourceI18n);
  const [notification] = deliverUntil(context, '2027-01-23T00:10');
  return { platform: context.platform, notification };
}

it('opens the date of a notification that launches the app', async () => {
  const { platform, notification } = await deliverNotification();
  platform.notifications.respond(notification, 'open');

  await mountApp(platform);

  expect(await screen.findByRole('heading', { name: 'Friday, Jan 22' })).toBeOnTheScreen();
});

it('shows the entry from "Log it" on the calendar of the running app', async () => {
  const { platform, notification } = await deliverNotification();
  await mountApp(platform);
  await screen.findByRole('button', { name: 'Friday, January 22, 2027' });

  platform.notifications.respond(notification, 'log');

  expect(await screen.findByRole('button', { name: 'Friday, January 22, 2027, Walk' })).toBeOnTheScreen();
});
