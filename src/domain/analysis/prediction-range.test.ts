import * as fc from 'fast-check';

import { addDays } from '@/domain/dates/local-date';
import { buildCycleDates } from '@test/data/cycle-dates';

import { calculateIntervalSummary, predictNextDateRange } from './intervals';

const TODAY = '2027-01-01';

it('gives no range with three intervals', () => {
  expect(predictNextDateRange(buildCycleDates([30, 30, 30], TODAY), TODAY)).toBeNull();
});

it('gives a single day for an exact cycle', () => {
  const range = predictNextDateRange(buildCycleDates([7, 7, 7, 7], TODAY), TODAY);

  expect(range).toEqual({ startDate: '2027-01-08', endDate: '2027-01-08' });
});

it("gives Student's prediction interval for four intervals", () => {
  // Mean 20, standard deviation 2.58, t(0.9, 3) = 1.638: 20 ± 4.73 days.
  const range = predictNextDateRange(buildCycleDates([17, 23, 19, 21], TODAY), TODAY);

  expect(range).toEqual({ startDate: '2027-01-17', endDate: '2027-01-25' });
});

it('ignores dates after today', () => {
  const dates = [...buildCycleDates([30, 30, 30], TODAY), '2027-01-31'];

  expect(predictNextDateRange(dates, TODAY)).toBeNull();
});

it('stays narrow after one missed entry', () => {
  const range = predictNextDateRange(buildCycleDates([14, 14, 14, 14, 28, 14, 14, 14, 14, 14], TODAY), TODAY);

  expect(range).toEqual({ startDate: '2027-01-15', endDate: '2027-01-16' });
});

it('holds the next expected date and starts after the last entry', () => {
  fc.assert(
    fc.property(fc.array(fc.integer({ min: 1, max: 200 }), { minLength: 4, maxLength: 40 }), (intervals) => {
      const dates = buildCycleDates(intervals, TODAY);
      const { startDate, endDate } = predictNextDateRange(dates, TODAY);
      const orderedDates = [
        addDays(TODAY, 1),
        startDate,
        calculateIntervalSummary(dates, TODAY).nextExpectedDate,
        endDate,
      ];

      expect(orderedDates).toEqual([...orderedDates].sort());
    }),
  );
});
