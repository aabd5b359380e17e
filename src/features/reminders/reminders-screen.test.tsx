import { screen } from '@testing-library/react-native';

import { buildReminder } from '@test/build-reminder';
import { buildEntry, buildRecordType } from '@test/builders';
import { createTestPlatform } from '@test/create-test-platform';
import { press, renderApp } from '@test/render-app';

const walk = buildRecordType({ name: 'Walk' });

async function openReminders(reminders, permission = 'granted') {
  const platform = createTestPlatform();
  platform.notifications.permission = permission;
  const entries = reminders.map(() => buildEntry(walk, '2027-01-01'));
  const seededReminders = reminders.map((reminder, index) =>
    buildReminder(entries[index], reminder.fireAt, reminder),
  );
  await renderApp({ recordTypes: [walk], entries, reminders: seededReminders }, platform);
  await press('Settings', 'tab');
  await press(/^Reminders/);
}

it('lists upcoming reminders by next occurrence, then ended ones', async () => {
  await openReminders([
    { fireAt: '2027-01-04T09:00', repeat: 'weekly' },
    { fireAt: '2027-01-10T09:00', state: 'fired' },
    { fireAt: '2027-01-22T07:30' },
  ]);

  const rows = await screen.findAllByRole('button', { name: /^Walk,/ });

  expect(rows.map((row) => row.props.accessibilityLabel.replace(/\s/g, ' '))).toEqual([
    'Walk, Fri, Jan 22 · 7:30 AM, Scheduled',
    'Walk, Weekly · Mon, Jan 25 · 9:00 AM, Scheduled',
    'Walk, Sun, Jan 10 · 9:00 AM, Sent',
  ]);
});

it('opens the entry of a reminder', async () => {
  await openReminders([{ fireAt: '2027-01-22T07:30' }]);

  await press(/^Walk,/);

  expect(await screen.findByRole('switch', { name: 'Reminder' })).toBeChecked();
});

it('shows the banner while notifications are denied', async () => {
  await openReminders([{ fireAt: '2027-01-22T07:30' }], 'denied');

  expect(await screen.findByText('Notifications are off')).toBeOnTheScreen();
});

it('says how to add the first reminder', async () => {
  await openReminders([]);

  expect(await screen.findByText('No reminders yet')).toBeOnTheScreen();
});
