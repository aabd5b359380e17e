import * as fc from 'fast-check';

import { addDays, listDatesInRange } from '@/domain/dates/local-date';

import { countCoveredDays, countEntriesByBucket, splitIntoBuckets } from './entry-frequency';

const createRange = (startDate, endDate = startDate) => ({ startDate, endDate });
const arbitraryRange = (maxDayCount) =>
  fc
    .tuple(fc.nat(60), fc.nat(maxDayCount))
    .map(([offset, length]) =>
      createRange(addDays('2027-01-01', offset), addDays('2027-01-01', offset + length)),
    );

it.each([
  ['2027-01-31', 'day'],
  ['2027-03-31', 'week'],
  ['2027-12-31', 'month'],
  ['2031-12-31', 'year'],
])('splits 2027-01-01 to %s by %s', (endDate, expectedUnit) => {
  expect(splitIntoBuckets(createRange('2027-01-01', endDate)).unit).toBe(expectedUnit);
});

it('shortens only the first week', () => {
  const { ranges } = splitIntoBuckets(createRange('2027-01-01', '2027-03-31'));

  expect(ranges[0]).toEqual(createRange('2027-01-01', '2027-01-06'));
  expect(ranges.at(-1)).toEqual(createRange('2027-03-25', '2027-03-31'));
});

it('covers any range exactly with at most 31 buckets', () => {
  fc.assert(
    fc.property(fc.oneof(arbitraryRange(200), arbitraryRange(3659)), (range) => {
      const { ranges } = splitIntoBuckets(range);

      expect(ranges.flatMap(listDatesInRange).join()).toBe(listDatesInRange(range).join());
      expect(ranges.length).toBeLessThanOrEqual(31);
    }),
  );
});

it('counts a period once, on its start date', () => {
  const buckets = splitIntoBuckets(createRange('2027-01-01', '2027-01-03'));
  const periods = [createRange('2026-12-31', '2027-01-01'), createRange('2027-01-02', '2027-01-03')];

  expect(countEntriesByBucket(periods, buckets)).toEqual([0, 1, 0]);
});

it('counts each covered day of the range once', () => {
  fc.assert(
    fc.property(fc.array(arbitraryRange(10)), arbitraryRange(40), (entries, range) => {
      entries.sort((a, b) => a.startDate.localeCompare(b.startDate));
      const coveredDates = new Set(entries.flatMap(listDatesInRange));
      const expectedCount = listDatesInRange(range).filter((date) => coveredDates.has(date)).length;

      expect(countCoveredDays(entries, range)).toBe(expectedCount);
    }),
  );
});
