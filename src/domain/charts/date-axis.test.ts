import * as fc from 'fast-check';

import { fromEpochDay, MAX_DATE, MIN_DATE, toEpochDay } from '@/domain/dates/local-date';

import { calculateDateAxis } from './date-axis';

const TODAY = '2027-01-21';

it('spans the current month up to today', () => {
  expect(calculateDateAxis({ startDate: '2027-01-03', endDate: '2027-01-19' }, TODAY)).toEqual({
    startDate: '2027-01-01',
    endDate: '2027-01-21',
    tickUnit: 'day',
    tickDates: ['2027-01-01', '2027-01-08', '2027-01-15'],
  });
});

it('extends to an entry after today', () => {
  expect(calculateDateAxis({ startDate: '2027-01-03', endDate: '2027-01-28' }, TODAY).endDate).toBe(
    '2027-01-28',
  );
});

it('spans a week for one entry on the first day of the month', () => {
  const axis = calculateDateAxis({ startDate: '2027-01-01', endDate: '2027-01-01' }, '2027-01-01');

  expect(axis.endDate).toBe('2027-01-07');
});

it('marks quarters over twelve months', () => {
  expect(calculateDateAxis({ startDate: '2026-02-03', endDate: TODAY }, TODAY)).toMatchObject({
    tickUnit: 'month',
    tickDates: ['2026-04-01', '2026-07-01', '2026-10-01', '2027-01-01'],
  });
});

it('marks years over ten years', () => {
  expect(calculateDateAxis({ startDate: '2017-01-21', endDate: TODAY }, TODAY)).toMatchObject({
    tickUnit: 'year',
    tickDates: ['2019-01-01', '2022-01-01', '2025-01-01'],
  });
});

it('contains the entries and two to four ticks for any range', () => {
  const startDays = fc.integer({ min: toEpochDay(MIN_DATE), max: toEpochDay(MAX_DATE) });
  const spans = fc.oneof(fc.nat(70), fc.nat(1500), fc.nat(110_000));

  fc.assert(
    fc.property(startDays, spans, (startDay, spanDays) => {
      const startDate = fromEpochDay(startDay);
      const endDate = fromEpochDay(Math.min(startDay + spanDays, toEpochDay(MAX_DATE)));

      const axis = calculateDateAxis({ startDate, endDate }, TODAY);

      const orderedEntryDates = [axis.startDate, startDate, endDate, axis.endDate];
      const orderedTickDates = [axis.startDate, ...axis.tickDates, axis.endDate];
      expect(orderedEntryDates).toEqual(orderedEntryDates.toSorted());
      expect(orderedTickDates).toEqual(orderedTickDates.toSorted());
      expect([2, 3, 4]).toContain(axis.tickDates.length);
    }),
    { numRuns: 1000 },
  );
});
