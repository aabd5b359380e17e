import {
  createLocalDate,
  type DateRange,
  formatTwoDigits,
  getDateParts,
  getDaysInMonth,
  type LocalDate,
  MAX_DATE,
  MIN_DATE,
} from './local-date';

/** A Gregorian month as ASCII `YYYY-MM`. */
export type YearMonth = string;

export function getYearMonth(date: LocalDate): YearMonth {
  return date.slice(0, 7);
}

/** Months since January of year 0. */
export function toMonthIndex(yearMonth: YearMonth): number {
  const { year, month } = getDateParts(`${yearMonth}-01`);
  return year * 12 + month - 1;
}

export function fromMonthIndex(monthIndex: number): YearMonth {
  return `${Math.floor(monthIndex / 12)}-${formatTwoDigits((monthIndex % 12) + 1)}`;
}

export function addMonths(yearMonth: YearMonth, monthCount: number): YearMonth {
  return fromMonthIndex(toMonthIndex(yearMonth) + monthCount);
}

export function getMonthRange(yearMonth: YearMonth): DateRange {
  const startDate = `${yearMonth}-01`;
  const { year, month } = getDateParts(startDate);
  return { startDate, endDate: createLocalDate(year, month, getDaysInMonth(year, month)) };
}

export const MIN_MONTH_INDEX = toMonthIndex(getYearMonth(MIN_DATE));
export const MAX_MONTH_INDEX = toMonthIndex(getYearMonth(MAX_DATE));
