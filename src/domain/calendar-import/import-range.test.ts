import * as fc from 'fast-check';

import { fromEpochDay, listDatesInRange } from '@/domain/dates/local-date';

import {
  clampImportRange,
  getPresetRange,
  RANGE_PRESETS,
  splitRangeByMonth,
  validateImportRange,
} from './import-range';

const epochDays = fc.integer({ min: 18_000, max: 24_000 });

describe('validateImportRange', () => {
  it.each([
    ['2027-01-21', '2027-01-21', null],
    ['2026-01-01', '2027-12-31', null],
    ['2026-01-01', '2028-01-01', 'too-long'],
    ['2026-03-01', '2028-02-29', null],
    ['2028-02-29', '2030-02-28', null],
    ['2028-02-29', '2030-03-01', 'too-long'],
    ['2027-01-21', '2027-01-20', 'end-before-start'],
  ])('gives %s to %s the error %s', (startDate, endDate, expectedError) => {
    expect(validateImportRange({ startDate, endDate })).toBe(expectedError);
  });
});

describe('clampImportRange', () => {
  it.each([
    ['2026-12-31', '2027-01-21'],
    ['2027-06-30', '2027-06-30'],
    ['2031-01-01', '2029-01-20'],
  ])('gives the end date %s as %s when the start is 2027-01-21', (endDate, expectedEndDate) => {
    expect(clampImportRange({ startDate: '2027-01-21', endDate }).endDate).toBe(expectedEndDate);
  });
});

describe('getPresetRange', () => {
  it.each([
    ['month', '2027-03-01', '2027-03-31'],
    ['year', '2027-01-01', '2027-12-31'],
    ['two-years', '2026-03-01', '2028-02-29'],
  ])('spans the preset %s from %s to %s', (preset, startDate, endDate) => {
    expect(getPresetRange(preset, '2027-03-15')).toEqual({ startDate, endDate });
  });

  it('gives a valid range on every date', () => {
    fc.assert(
      fc.property(epochDays, fc.constantFrom(...RANGE_PRESETS), (epochDay, preset) => {
        expect(validateImportRange(getPresetRange(preset, fromEpochDay(epochDay)))).toBeNull();
      }),
    );
  });
});

describe('splitRangeByMonth', () => {
  it('splits at month boundaries', () => {
    expect(splitRangeByMonth({ startDate: '2026-12-20', endDate: '2027-01-05' })).toEqual([
      { startDate: '2026-12-20', endDate: '2026-12-31' },
      { startDate: '2027-01-01', endDate: '2027-01-05' },
    ]);
  });

  it('covers each date of the range once', () => {
    fc.assert(
      fc.property(epochDays, fc.nat(730), (startDay, dayCount) => {
        const range = { startDate: fromEpochDay(startDay), endDate: fromEpochDay(startDay + dayCount) };

        expect(splitRangeByMonth(range).flatMap(listDatesInRange)).toEqual(listDatesInRange(range));
      }),
    );
  });
});
