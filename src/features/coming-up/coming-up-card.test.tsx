import { screen } from '@testing-library/react-native';

import { listEntriesInRange } from '@/database/entry-repository';
import { listReminders } from '@/database/reminder-repository';
import { MAX_DATE } from '@/domain/dates/local-date';
import { openAnalysis } from '@test/analysis-screens';
import { buildEntry, buildRecordType } from '@test/builders';
import { buildCycleDates } from '@test/data/cycle-dates';
import { press } from '@test/render-app';

const fleaDrops = buildRecordType({ name: 'Flea drops' });

// The fake clock's date is 2027-01-21.
async function openComingUp(lastDate) {
  const entries = buildCycleDates([29, 31, 29, 31], lastDate).map((date) => buildEntry(fleaDrops, date));
  const context = await openAnalysis({ recordTypes: [fleaDrops], entries });
  await screen.findByText('Coming up');
  return { context, entries };
}

it('shows the cycle, the expected date and its range', async () => {
  await openComingUp('2027-01-01');

  expect(screen.getByText('About every 30 days')).toBeVisible();
  expect(screen.getByText('Jan 31')).toBeVisible();
  expect(screen.getByText('Jan 29 – Feb 2')).toBeVisible();
});

it('says how long ago an overdue entry was expected', async () => {
  await openComingUp('2026-12-19');

  expect(screen.getByText('3 days ago')).toBeVisible();
});

it('attaches a reminder to the latest entry, and creates no entry', async () => {
  const { context, entries } = await openComingUp('2027-01-01');

  await press('Remind me: Flea drops');

  await screen.findByRole('button', { name: /^Reminder, Scheduled, Sun, Jan 31/ });
  expect(await listReminders(context.database)).toMatchObject([{ entryId: entries[4].id }]);
  expect(await listEntriesInRange(context.database, { startDate: '2026-01-01', endDate: MAX_DATE })).toEqual(
    entries,
  );
});

it('offers the settings when notification permission is denied', async () => {
  const { context } = await openComingUp('2027-01-01');
  context.platform.notifications.promptAnswer = 'denied';

  await press('Remind me: Flea drops');

  expect(await screen.findByRole('button', { name: 'Open settings' })).toBeVisible();
});

it('shows a reminder that could not be saved', async () => {
  const { context } = await openComingUp('2027-01-01');
  context.platform.sqlite.failWrites();

  await press('Remind me: Flea drops');

  expect(await screen.findByText("Couldn't save")).toBeVisible();
});
