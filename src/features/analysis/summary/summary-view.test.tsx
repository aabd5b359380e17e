import { screen } from '@testing-library/react-native';

import { openAnalysis } from '@test/analysis-screens';
import { buildEntry, buildRecordType } from '@test/builders';
import { createTestPlatform } from '@test/create-test-platform';
import { press } from '@test/render-app';

const walk = buildRecordType({ name: 'Walk' });
const coffee = buildRecordType({ name: 'Coffee' });
const data = {
  recordTypes: [walk, coffee],
  entries: [
    buildEntry(walk, '2026-12-28'),
    buildEntry(walk, '2027-01-02'),
    buildEntry(coffee, '2027-01-03'),
    buildEntry(coffee, '2027-01-03'),
  ],
};

it('shows the total of the month', async () => {
  await openAnalysis(data);

  expect(await screen.findByLabelText('Entries, 3')).toBeOnTheScreen();
});

it('names the most logged type', async () => {
  await openAnalysis(data);

  expect(await screen.findByLabelText('Most logged, Coffee')).toBeOnTheScreen();
});

it('shows the previous month', async () => {
  await openAnalysis(data);

  await press('Previous month');

  expect(await screen.findByLabelText('Most logged, Walk')).toBeOnTheScreen();
});

it('says when a month has no entries', async () => {
  await openAnalysis(data);

  await press('Next month');

  expect(await screen.findByText('No entries in this month')).toBeOnTheScreen();
});

it('opens a type without entries in the selected month, at that month', async () => {
  await openAnalysis(data);
  await press('Next month');

  await press('Coffee: 0 entries');

  expect(await screen.findByText('0 times in February · 2 fewer than in January')).toBeOnTheScreen();
});

it('loads the summary again on Retry after a failed read', async () => {
  const { database } = await openAnalysis(data);
  await screen.findByText('By type');
  await database.schema.alterTable('entries').renameTo('unreadableEntries').execute();
  await press('Previous month');
  await screen.findByText("This couldn't be loaded");
  await database.schema.alterTable('unreadableEntries').renameTo('entries').execute();

  await press('Retry');

  expect(await screen.findByLabelText('Most logged, Walk')).toBeOnTheScreen();
});

it('does not load the chart view', async () => {
  const loadChartView = jest.fn();

  await openAnalysis(data, createTestPlatform({ loadChartView }));
  await screen.findByText('By type');

  expect(loadChartView).not.toHaveBeenCalled();
});
