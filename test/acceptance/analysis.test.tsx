import { screen } from '@testing-library/react-native';

import { openAnalysis, openTypeDetail } from '@test/analysis-screens';
import { buildEntry, buildRecordType } from '@test/builders';

const walk = buildRecordType({ name: 'Walk' });

function buildDailyEntries(month, dayCount) {
  return Array.from({ length: dayCount }, (_, index) => buildEntry(walk, `${month}-${10 + index}`));
}

it('acceptance check 4: a period from the 3rd to the 6th raises the count of its month by 1', async () => {
  const period = buildEntry(walk, '2027-01-03', { endDate: '2027-01-06' });

  await openAnalysis({ recordTypes: [walk], entries: [...buildDailyEntries('2027-01', 2), period] });

  expect(await screen.findByRole('button', { name: 'Walk: 3 entries' })).toBeOnTheScreen();
});

it('acceptance check 6: the insight compares 10 entries this month with 6 last month', async () => {
  const entries = [...buildDailyEntries('2026-12', 6), ...buildDailyEntries('2027-01', 10)];

  await openTypeDetail({ recordTypes: [walk], entries });

  expect(await screen.findByText('10 times this month · 4 more than last month')).toBeOnTheScreen();
});

it('acceptance check 7: entries on the three days up to today give a current streak of 3', async () => {
  const entries = ['2027-01-19', '2027-01-20', '2027-01-21'].map((date) => buildEntry(walk, date));

  await openTypeDetail({ recordTypes: [walk], entries });

  expect(await screen.findByLabelText('Current streak, 3 days')).toBeOnTheScreen();
});
