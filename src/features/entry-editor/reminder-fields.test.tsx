import { screen, waitFor } from '@testing-library/react-native';

import { listReminders } from '@/database/reminder-repository';
import { buildReminder } from '@test/build-reminder';
import { buildEntry, buildRecordType } from '@test/builders';
import { createTestPlatform } from '@test/create-test-platform';
import { listStoredEntries, openEntry, openNewEntry, saveAndClose } from '@test/entry-editor-steps';
import { press, renderApp } from '@test/render-app';

const walk = buildRecordType({ name: 'Walk' });
const entry = buildEntry(walk, '2027-01-21');

async function openEntryWithReminder(reminder, permission = 'granted') {
  const platform = createTestPlatform();
  platform.notifications.permission = permission;
  const context = await renderApp({ recordTypes: [walk], entries: [entry], reminders: [reminder] }, platform);
  await openEntry('Walk');
  return context;
}

it('prompts for permission at the first reminder and schedules it', async () => {
  const { notifications } = (await renderApp({ recordTypes: [walk] })).platform;
  await openNewEntry();
  await press('Reminder', 'switch');
  await press('Daily', 'radio');
  expect(notifications.promptCount).toBe(0);

  await saveAndClose();

  expect(notifications.promptCount).toBe(1);
  await waitFor(() =>
    expect([...notifications.requests.values()]).toMatchObject([
      { trigger: { type: 'daily', time: '19:00' } },
    ]),
  );
});

it.each([
  ['Scheduled', buildReminder(entry, '2027-01-22T09:00'), 'granted'],
  ['Sent', buildReminder(entry, '2027-01-21T09:00'), 'granted'],
  ['Cancelled', buildReminder(entry, '2027-01-22T09:00', { state: 'cancelled' }), 'granted'],
  ['Failed', buildReminder(entry, '2027-01-22T09:00'), 'denied'],
])('shows the state %s', async (label, reminder, permission) => {
  await openEntryWithReminder(reminder, permission);

  expect(await screen.findByText(label)).toBeOnTheScreen();
});

it('retries a failed reminder on the return from the system settings', async () => {
  const { platform } = await openEntryWithReminder(buildReminder(entry, '2027-01-22T09:00'), 'denied');
  await press('Open settings');

  platform.notifications.permission = 'granted';
  platform.lifecycle.setState('active');

  expect(await screen.findByText('Scheduled')).toBeOnTheScreen();
  expect(screen.queryByText('Notifications are off')).toBeNull();
});

it('closes on a second Save after a denial, with one entry', async () => {
  const context = await renderApp({ recordTypes: [walk] });
  context.platform.notifications.promptAnswer = 'denied';
  await openNewEntry();
  await press('Reminder', 'switch');
  await press('Save');
  await screen.findByText('Saved, but notifications are off');

  await saveAndClose();

  expect(await listStoredEntries(context)).toHaveLength(1);
});

it('cancels the notification when the reminder is turned off', async () => {
  const { platform, database } = await openEntryWithReminder(buildReminder(entry, '2027-01-22T09:00'));

  await press('Reminder', 'switch');
  await saveAndClose();

  await waitFor(() => expect(platform.notifications.requests.size).toBe(0));
  expect(await listReminders(database)).toMatchObject([{ state: 'cancelled' }]);
});

it('refuses a one-time reminder whose time passed while the form was open', async () => {
  const { platform } = await renderApp({ recordTypes: [walk] });
  await openNewEntry();
  await press('Reminder', 'switch');
  platform.clock.setLocalNow('2027-01-21T19:05');

  await press('Save');

  expect(await screen.findByText('This time has passed. Choose a later one.')).toBeOnTheScreen();
});

it('offers exact alarms when Android withholds them', async () => {
  const { platform } = await renderApp({ recordTypes: [walk] });
  platform.notifications.isExactAlarmAllowed = false;
  await openNewEntry();
  await press('Reminder', 'switch');

  await press('Allow');

  expect(platform.notifications.isExactAlarmAllowed).toBe(true);
});
