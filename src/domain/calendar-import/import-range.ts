import { addDays, type DateRange, getDateParts, type LocalDate } from '@/domain/dates/local-date';
import { addMonths, getMonthRange, getYearMonth } from '@/domain/dates/year-month';

import { clamp } from './clamp';

const MAX_IMPORT_MONTHS = 24;

export const RANGE_PRESETS = ['month', 'year', 'two-years'] as const;

export type RangePreset = (typeof RANGE_PRESETS)[number];
export type ImportRangeError = 'end-before-start' | 'too-long';

/** The last date of the two years that begin on `startDate`. */
export function getLatestEndDate(startDate: LocalDate): LocalDate {
  const lastMonth = getMonthRange(addMonths(getYearMonth(startDate), MAX_IMPORT_MONTHS));
  return addDays(lastMonth.startDate, getDateParts(startDate).day - 2);
}

export function validateImportRange({ startDate, endDate }: DateRange): ImportRangeError | null {
  if (endDate < startDate) return 'end-before-start';
  return endDate > getLatestEndDate(startDate) ? 'too-long' : null;
}

/** Moves the end by the least amount that makes `range` valid. */
export function clampImportRange({ startDate, endDate }: DateRange): DateRange {
  return { startDate, endDate: clamp(endDate, startDate, getLatestEndDate(startDate)) };
}

export function getPresetRange(preset: RangePreset, today: LocalDate): DateRange {
  const currentMonth = getYearMonth(today);
  switch (preset) {
    case 'month':
      return getMonthRange(currentMonth);
    case 'year': {
      const { year } = getDateParts(today);
      return { startDate: `${year}-01-01`, endDate: `${year}-12-31` };
    }
    case 'two-years': {
      const { startDate } = getMonthRange(addMonths(currentMonth, -MAX_IMPORT_MONTHS / 2));
      return { startDate, endDate: getLatestEndDate(startDate) };
    }
  }
}

/** Consecutive ranges that cover `range`, one for each calendar month that it touches. */
export function splitRangeByMonth(range: DateRange): DateRange[] {
  const ranges: DateRange[] = [];
  for (let startDate = range.startDate; startDate <= range.endDate;) {
    const monthEndDate = getMonthRange(getYearMonth(startDate)).endDate;
    ranges.push({ startDate, endDate: monthEndDate < range.endDate ? monthEndDate : range.endDate });
    startDate = addDays(monthEndDate, 1);
  }
  return ranges;
}
