import * as fc from 'fast-check';

import { dateHistoryArbitrary, shiftDate } from '@test/analysis-arbitraries';

import { calculateIntervalSummary } from './intervals';

it('has no interval for one date', () => {
  expect(calculateIntervalSummary(['2027-01-05'], '2027-01-10')).toBeNull();
});

it('has no interval when the second date is after today', () => {
  expect(calculateIntervalSummary(['2027-01-05', '2027-01-11'], '2027-01-10')).toBeNull();
});

it('rounds half a day up in the next expected date', () => {
  const summary = calculateIntervalSummary(['2027-01-01', '2027-01-03', '2027-01-06'], '2027-01-07');

  expect(summary).toEqual({ averageIntervalDays: 2.5, nextExpectedDate: '2027-01-09' });
});

it('keeps a next expected date that has passed', () => {
  const summary = calculateIntervalSummary(['2026-12-01', '2026-12-08'], '2027-01-10');

  expect(summary.nextExpectedDate).toBe('2026-12-15');
});

it('equals the mean of the single gaps across DST changes, leap days and year ends', () => {
  const countGapDays = (start, end) => (start === end ? 0 : 1 + countGapDays(shiftDate(start, 1), end));

  fc.assert(
    fc.property(dateHistoryArbitrary, ({ dates, today }) => {
      const pastDates = dates.filter((date) => date <= today);
      fc.pre(pastDates.length >= 2);
      const gaps = pastDates.slice(1).map((date, index) => countGapDays(pastDates[index], date));
      const meanGap = gaps.reduce((total, gap) => total + gap) / gaps.length;

      expect(calculateIntervalSummary(dates, today)).toEqual({
        averageIntervalDays: meanGap,
        nextExpectedDate: shiftDate(pastDates.at(-1), Math.floor(meanGap + 0.5)),
      });
    }),
    { numRuns: 500 },
  );
});
