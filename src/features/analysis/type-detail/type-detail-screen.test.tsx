import { act, screen } from '@testing-library/react-native';

import { insertEntries } from '@/database/entry-repository';
import { commitWrite } from '@/services/commit-write';
import { openTypeDetail } from '@test/analysis-screens';
import { buildEntry, buildRecordType } from '@test/builders';
import { press } from '@test/render-app';

const walk = buildRecordType({ name: 'Walk' });
const weight = buildRecordType({ name: 'Weight', kind: 'number', unit: 'kg' });

function openWalk(dates, overrides = {}) {
  return openTypeDetail({
    recordTypes: [walk],
    entries: dates.map((date) => buildEntry(walk, date, overrides)),
  });
}

function openWeight(valuesByDate) {
  const entries = Object.entries(valuesByDate).map(([date, value]) => buildEntry(weight, date, { value }));
  return openTypeDetail({ recordTypes: [weight], entries });
}

describe('insight', () => {
  it.each([
    ['1 time this month · same as last month', ['2026-12-28', '2027-01-05']],
    ['0 times this month · 1 fewer than last month', ['2026-12-28']],
  ])('reads "%s"', async (expectedText, dates) => {
    await openWalk(dates);

    expect(await screen.findByText(expectedText)).toBeOnTheScreen();
  });

  it('names the months outside the current month', async () => {
    await openWalk(['2026-12-28']);

    await press('Previous month');

    expect(await screen.findByText('1 time in December · 1 more than in November')).toBeOnTheScreen();
  });
});

describe('history', () => {
  it('shows a dash for the average interval of one entry', async () => {
    await openWalk(['2027-01-05']);

    expect(await screen.findByLabelText('Avg. interval, –')).toBeOnTheScreen();
  });

  it('shows the year of a first entry in another year', async () => {
    await openWalk(['2026-03-02']);

    expect(await screen.findByLabelText('First entry, Mar 2, 2026')).toBeOnTheScreen();
  });

  it('says how many days ago the next entry was expected', async () => {
    await openWalk(['2027-01-04', '2027-01-11']);

    expect(await screen.findByLabelText('Next expected, Jan 18, 3 days ago')).toBeOnTheScreen();
  });

  it('shows the prediction range beside the next expected date', async () => {
    await openWalk(['2026-12-11', '2026-12-20', '2026-12-31', '2027-01-09', '2027-01-20']);

    expect(
      await screen.findByLabelText(/^Next expected, Jan 30, Likely Jan 2\d – Feb \d$/),
    ).toBeOnTheScreen();
  });

  it('updates the streak when an entry for yesterday is added', async () => {
    const context = await openWalk(['2027-01-19', '2027-01-21']);
    await screen.findByLabelText('Current streak, 1 day');

    await act(() =>
      commitWrite(context, (database) => insertEntries(database, [buildEntry(walk, '2027-01-20')])),
    );

    expect(await screen.findByLabelText('Current streak, 3 days')).toBeOnTheScreen();
  });
});

describe('number figures', () => {
  const valuesByDate = {
    '2025-06-01': 80,
    '2026-06-01': 70,
    '2027-01-05': 66.4,
    '2027-01-20': 65,
    '2027-01-12': 66,
  };

  it.each([
    'Latest · Wed, Jan 20, 65 kg',
    'Average, 65.8 kg',
    'Maximum, 66.4 kg',
    'Minimum, 65 kg',
    'Sum, 197.4 kg',
  ])('shows "%s" for the month', async (expectedLabel) => {
    await openWeight(valuesByDate);

    expect(await screen.findByLabelText(expectedLabel)).toBeOnTheScreen();
  });

  it.each([
    ['12 months', 'Maximum, 70 kg'],
    ['All time', 'Maximum, 80 kg'],
  ])('follows the range "%s"', async (rangeName, expectedLabel) => {
    await openWeight(valuesByDate);

    await press(rangeName, 'radio');

    expect(await screen.findByLabelText(expectedLabel)).toBeOnTheScreen();
  });

  it('shows none in a month without entries', async () => {
    await openWeight({ '2026-12-20': 65 });

    await screen.findByText('No entries in this month');

    expect(screen.queryByText('Average')).not.toBeOnTheScreen();
  });

  it('shows a dash as the latest of future entries', async () => {
    await openWeight({ '2027-01-30': 65 });

    expect(await screen.findByLabelText('Latest, –')).toBeOnTheScreen();
  });
});

it('names the most frequent weekday in the title of its chart', async () => {
  await openWalk(['2027-01-04', '2027-01-05', '2027-01-07', '2027-01-14', '2027-01-21']);

  expect(await screen.findByRole('heading', { name: 'Most often on Thursdays' })).toBeOnTheScreen();
});

it('says how many entries have no time', async () => {
  const entries = [null, null, '08:00'].map((time) => buildEntry(walk, '2027-01-05', { time }));

  await openTypeDetail({ recordTypes: [walk], entries });

  expect(await screen.findByText('2 entries have no time and are not shown')).toBeOnTheScreen();
});

it('offers to add the first entry of a type without entries', async () => {
  await openWalk([]);

  await screen.findByText('No entries yet');

  expect(screen.getByRole('button', { name: 'Add an entry' })).toBeOnTheScreen();
});

it('links to the photos of a type that has one', async () => {
  await openWalk(['2027-01-05'], { photoPath: 'lake.jpg' });

  expect(await screen.findByRole('button', { name: 'Photos' })).toBeOnTheScreen();
});

it('has no link to photos for a type without any', async () => {
  await openWalk(['2027-01-05']);

  await screen.findByText('Current streak');

  expect(screen.queryByRole('button', { name: 'Photos' })).not.toBeOnTheScreen();
});

it('returns to the summary when the type is deleted', async () => {
  const context = await openWalk(['2027-01-05']);
  await screen.findByText('Current streak');

  await act(() => commitWrite(context, (database) => database.deleteFrom('recordTypes').execute()));

  expect(await screen.findByRole('radio', { name: 'Summary' })).toBeOnTheScreen();
});
