import { buildEntry, buildRecordType } from '@test/builders';
import { createTestContext } from '@test/create-test-context';

import { loadMonthSummary } from './load-month-summary';

const walk = buildRecordType({ name: 'Walk', sortOrder: 2 });
const coffee = buildRecordType({ name: 'Coffee', sortOrder: 1 });

async function summarizeMonth(entries, month) {
  return loadMonthSummary(await createTestContext({ recordTypes: [walk, coffee], entries }), month);
}

it('counts the entries from the first to the last day of the month', async () => {
  const entries = ['2026-12-31', '2027-01-01', '2027-01-31', '2027-02-01'].map((date) =>
    buildEntry(walk, date),
  );

  expect(await summarizeMonth(entries, '2027-01')).toEqual({
    totalEntryCount: 2,
    mostLoggedType: walk,
    typeCounts: [
      { recordType: walk, entryCount: 2 },
      { recordType: coffee, entryCount: 0 },
    ],
  });
});

it.each([
  ['2026-07', 1],
  ['2026-08', 0],
])('counts a period from July 30 to August 2 in %s %i times', async (month, expectedCount) => {
  const summary = await summarizeMonth([buildEntry(walk, '2026-07-30', { endDate: '2026-08-02' })], month);

  expect(summary.totalEntryCount).toBe(expectedCount);
});

it('gives a tie for most logged to the lower sortOrder', async () => {
  const summary = await summarizeMonth(
    [buildEntry(walk, '2027-01-01'), buildEntry(coffee, '2027-01-02')],
    '2027-01',
  );

  expect(summary.mostLoggedType).toEqual(coffee);
});

it('has no most logged type in a month without entries', async () => {
  expect((await summarizeMonth([], '2027-01')).mostLoggedType).toBeNull();
});
