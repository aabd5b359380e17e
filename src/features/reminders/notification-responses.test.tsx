import { screen } from '@testing-library/react-native';

import { openRuntime } from '@/app/runtime';
import { buildReminder } from '@test/build-reminder';
import { buildEntry, buildRecordType } from '@test/builders';
import { createTestPlatform } from '@test/create-test-platform';
import { deliverUntil } from '@test/reminder-context';
import { mountApp } from '@test/render-app';
import { seedDatabase } from '@test/seed-database';

const walk = buildRecordType({ name: 'Walk' });
const entry = buildEntry(walk, '2027-01-01');

/** Delivers Friday's 23:50 notification with the app closed. It is then Saturday 00:10. */
async function deliverNotification() {
  const reminders = [buildReminder(entry, '2027-01-22T23:50', { repeat: 'daily' })];
  const platform = createTestPlatform();
  platform.notifications.permission = 'granted';
  const { context, syncDevice } = await openRuntime(platform);
  await seedDatabase(context.database, { recordTypes: [walk], entries: [entry], reminders });
  await syncDevice();
  const [notification] = deliverUntil({ platform }, '2027-01-23T00:10');
  return { platform, notification };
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
