import { buildEntry, buildRecordType } from '@test/builders';
import { createTestContext } from '@test/create-test-context';
import { buildCycleDates } from '@test/data/cycle-dates';

import { loadExpectedDates } from './load-expected-dates';

// The fake clock's date is 2027-01-21.
async function loadDates(entryDates, typeOverrides = {}) {
  const recordType = buildRecordType(typeOverrides);
  const entries = entryDates.map((date) => buildEntry(recordType, date));
  const context = await createTestContext({ recordTypes: [recordType], entries });
  return (await loadExpectedDates(context)).map(({ date }) => date);
}

it('adds the rounded average interval to the last entry', async () => {
  expect(await loadDates(buildCycleDates([29, 31, 30, 32], '2027-01-01'))).toEqual(['2027-02-01']);
});

it('counts several entries on one day once', async () => {
  const dates = buildCycleDates([7, 7, 7, 7], '2027-01-20');

  expect(await loadDates([...dates, ...dates])).toEqual(['2027-01-27']);
});

it('ignores entries after today', async () => {
  expect(await loadDates([...buildCycleDates([7, 7, 7, 7], '2027-01-20'), '2027-03-01'])).toEqual([
    '2027-01-27',
  ]);
});

it('follows the recent cycle after a long pause', async () => {
  expect(await loadDates(buildCycleDates([30, 400, 30, 30, 30], '2027-01-01'))).toEqual(['2027-01-31']);
});

it('keeps the date of an overdue cycle', async () => {
  expect(await loadDates(buildCycleDates([7, 7, 7, 7], '2027-01-01'))).toEqual(['2027-01-08']);
});

it.each([
  ['three intervals', [7, 7, 7], '2027-01-20'],
  ['a two-day cycle', [2, 2, 2, 2], '2027-01-20'],
  ['irregular intervals', [3, 20, 9, 14, 5], '2027-01-20'],
  ['a cycle that ended months ago', [7, 7, 7, 7], '2026-09-01'],
])('gives no date for %s', async (_, intervals, lastDate) => {
  expect(await loadDates(buildCycleDates(intervals, lastDate))).toEqual([]);
});

it('gives no date for an archived type', async () => {
  const dates = buildCycleDates([7, 7, 7, 7], '2027-01-20');

  expect(await loadDates(dates, { archivedAt: '2027-01-20T12:00:00.000Z' })).toEqual([]);
});
