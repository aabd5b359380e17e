// Calendar arithmetic uses integer epoch days: it is independent of time zones, and Date is slow on Hermes.

/** A Gregorian calendar date as ASCII `YYYY-MM-DD`. String order is date order. */
export type LocalDate = string;

/** Both ends are inclusive. */
export interface DateRange {
  startDate: LocalDate;
  endDate: LocalDate;
}

export interface DateParts {
  year: number;
  /** 1 to 12. */
  month: number;
  day: number;
}

/** 0 is Sunday and 6 is Saturday. */
export type Weekday = 0 | 1 | 2 | 3 | 4 | 5 | 6;
export type WeekStart = 0 | 1 | 6;

export const MIN_DATE: LocalDate = '1900-01-01';
export const MAX_DATE: LocalDate = '2199-12-31';
export const DAYS_PER_WEEK = 7;
export const MILLISECONDS_PER_DAY = 86_400_000;

const DAYS_FROM_YEAR_ZERO_MARCH_TO_EPOCH = 719_468;
const EPOCH_WEEKDAY = 4;

export function formatTwoDigits(value: number): string {
  return value < 10 ? `0${value}` : `${value}`;
}

export function createLocalDate(year: number, month: number, day: number): LocalDate {
  return `${year}-${formatTwoDigits(month)}-${formatTwoDigits(day)}`;
}

export function getDateParts(date: LocalDate): DateParts {
  return { year: Number(date.slice(0, 4)), month: Number(date.slice(5, 7)), day: Number(date.slice(8, 10)) };
}

export function getDaysInMonth(year: number, month: number): number {
  if (month === 2) return year % 4 === 0 && (year % 100 !== 0 || year % 400 === 0) ? 29 : 28;
  return month === 4 || month === 6 || month === 9 || month === 11 ? 30 : 31;
}

/** True for a well-formed, existing date from MIN_DATE to MAX_DATE. */
export function isLocalDate(text: string): boolean {
  if (!/^\d{4}-\d{2}-\d{2}$/.test(text) || text < MIN_DATE || text > MAX_DATE) return false;
  const { year, month, day } = getDateParts(text);
  return month >= 1 && month <= 12 && day >= 1 && day <= getDaysInMonth(year, month);
}

// A "March year" starts on March 1, which puts the leap day last and makes month offsets linear.
function getMarchYearStartDay(marchYear: number): number {
  const leapDayCount = Math.floor(marchYear / 4) - Math.floor(marchYear / 100) + Math.floor(marchYear / 400);
  return marchYear * 365 + leapDayCount - DAYS_FROM_YEAR_ZERO_MARCH_TO_EPOCH;
}

function getMarchMonthOffset(monthsSinceMarch: number): number {
  return Math.floor((153 * monthsSinceMarch + 2) / 5);
}

/** Days since 1970-01-01. */
export function toEpochDay(date: LocalDate): number {
  const { year, month, day } = getDateParts(date);
  return getMarchYearStartDay(month > 2 ? year : year - 1) + getMarchMonthOffset((month + 9) % 12) + day - 1;
}

export function fromEpochDay(epochDay: number): LocalDate {
  const upperBoundYear = Math.floor((epochDay + DAYS_FROM_YEAR_ZERO_MARCH_TO_EPOCH + 2) / 365.2425);
  const marchYear = getMarchYearStartDay(upperBoundYear) > epochDay ? upperBoundYear - 1 : upperBoundYear;
  const dayOfYear = epochDay - getMarchYearStartDay(marchYear);
  const monthsSinceMarch = Math.floor((5 * dayOfYear + 2) / 153);
  const month = ((monthsSinceMarch + 2) % 12) + 1;
  const day = dayOfYear - getMarchMonthOffset(monthsSinceMarch) + 1;
  return createLocalDate(month > 2 ? marchYear : marchYear + 1, month, day);
}

export function addDays(date: LocalDate, dayCount: number): LocalDate {
  return fromEpochDay(toEpochDay(date) + dayCount);
}

/** Negative when `endDate` is before `startDate`. */
export function countDaysBetween(startDate: LocalDate, endDate: LocalDate): number {
  return toEpochDay(endDate) - toEpochDay(startDate);
}

/** Counts both ends, so a single day is 1. */
export function countDaysInRange({ startDate, endDate }: DateRange): number {
  return countDaysBetween(startDate, endDate) + 1;
}

export function listDatesInRange(range: DateRange): LocalDate[] {
  const startDay = toEpochDay(range.startDate);
  return Array.from({ length: countDaysInRange(range) }, (_, offset) => fromEpochDay(startDay + offset));
}

function getWeekdayOfEpochDay(epochDay: number): Weekday {
  return ((((epochDay + EPOCH_WEEKDAY) % 7) + 7) % 7) as Weekday;
}

export function getWeekday(date: LocalDate): Weekday {
  return getWeekdayOfEpochDay(toEpochDay(date));
}

export function getWeekStartDate(date: LocalDate, weekStart: WeekStart): LocalDate {
  return addDays(date, -((getWeekday(date) - weekStart + 7) % 7));
}

/** The seven weekdays in display order. */
export function listWeekdays(weekStart: WeekStart): Weekday[] {
  return Array.from({ length: DAYS_PER_WEEK }, (_, offset) => ((weekStart + offset) % 7) as Weekday);
}
