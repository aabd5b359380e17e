import * as fc from 'fast-check';

import {
  addDays,
  fromEpochDay,
  getWeekday,
  getWeekStartDate,
  isLocalDate,
  MAX_DATE,
  MIN_DATE,
  toEpochDay,
} from './local-date';

const epochDays = fc.integer({ min: toEpochDay(MIN_DATE), max: toEpochDay(MAX_DATE) });
const toUtcDate = (epochDay) => new Date(epochDay * 86_400_000);

it('formats every supported epoch day as Date does', () => {
  const mismatches = [];
  for (let epochDay = toEpochDay(MIN_DATE); epochDay <= toEpochDay(MAX_DATE); epochDay += 1) {
    if (fromEpochDay(epochDay) !== toUtcDate(epochDay).toISOString().slice(0, 10)) mismatches.push(epochDay);
  }

  expect(mismatches).toEqual([]);
});

it('round-trips epoch days', () => {
  fc.assert(
    fc.property(epochDays, (epochDay) => {
      expect(toEpochDay(fromEpochDay(epochDay))).toBe(epochDay);
    }),
  );
});

it('gives the weekday that Date gives', () => {
  fc.assert(
    fc.property(epochDays, (epochDay) => {
      expect(getWeekday(fromEpochDay(epochDay))).toBe(toUtcDate(epochDay).getUTCDay());
    }),
  );
});

it('steps onto a leap day', () => {
  expect(addDays('2028-02-28', 1)).toBe('2028-02-29');
});

it.each([
  [0, '2027-01-17'],
  [1, '2027-01-18'],
  [6, '2027-01-16'],
])('starts the week of 2027-01-21 with weekStart %i on %s', (weekStart, expectedDate) => {
  expect(getWeekStartDate('2027-01-21', weekStart)).toBe(expectedDate);
});

it.each(['2027-02-29', '2100-02-29', '2027-13-01', '2027-1-1', '1899-12-31', '٢٠٢٧-01-01', ''])(
  'rejects "%s" as a date',
  (text) => {
    expect(isLocalDate(text)).toBe(false);
  },
);
