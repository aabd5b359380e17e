// Inputs and reference arithmetic for the statistics' property tests. They use Date, not the app's date functions.
import * as fc from 'fast-check';

const MILLISECONDS_PER_DAY = 86_400_000;

export function shiftDate(date, dayCount) {
  return new Date(Date.parse(date) + dayCount * MILLISECONDS_PER_DAY).toISOString().slice(0, 10);
}

/** Dates within 12 days of a DST change, a leap day, a century without a leap day or a year end. */
export const dateWindowArbitrary = fc
  .constantFrom(
    '2026-03-08',
    '2026-11-01',
    '2025-10-26',
    '2024-02-29',
    '2100-02-28',
    '2026-12-31',
    '1969-12-31',
  )
  .map((centerDate) => Array.from({ length: 25 }, (_, index) => shiftDate(centerDate, index - 12)));

/** Distinct ascending `dates`, some of which can be after `today`. */
export const dateHistoryArbitrary = dateWindowArbitrary.chain((windowDates) =>
  fc.record({ dates: fc.subarray(windowDates), today: fc.constantFrom(...windowDates) }),
);
