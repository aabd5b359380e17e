import {
  addDays,
  countDaysBetween,
  type DateRange,
  listDatesInRange,
  type LocalDate,
} from '@/domain/dates/local-date';
import { fromMonthIndex, getMonthRange, getYearMonth, toMonthIndex } from '@/domain/dates/year-month';

export type TickUnit = 'day' | 'month' | 'year';

export interface DateAxis extends DateRange {
  tickUnit: TickUnit;
  tickDates: LocalDate[];
}

const MAX_TICK_COUNT = 4;
const MIN_SPAN_DAYS = 6;
const MAX_DAY_TICK_SPAN_DAYS = 62;
const DAY_TICK_INTERVALS = [2, 3, 5, 7, 10, 14, 21];
const MONTH_TICK_INTERVALS = [1, 2, 3, 4, 6, 12, 24, 36, 60, 120, 240, 360, 600];

function calculateDayTicks(range: DateRange): Omit<DateAxis, keyof DateRange> {
  const dates = listDatesInRange(range);
  const interval = DAY_TICK_INTERVALS.find((days) => dates.length / days <= MAX_TICK_COUNT) ?? dates.length;
  return { tickUnit: 'day', tickDates: dates.filter((_, index) => index % interval === 0) };
}

function calculateMonthTicks({ startDate, endDate }: DateRange): Omit<DateAxis, keyof DateRange> {
  const startIndex = toMonthIndex(getYearMonth(startDate));
  const monthCount = toMonthIndex(getYearMonth(endDate)) - startIndex + 1;
  const interval = MONTH_TICK_INTERVALS.find((months) => monthCount / months <= MAX_TICK_COUNT) ?? 1200;
  const tickDates = Array.from({ length: monthCount }, (_, offset) => startIndex + offset)
    .filter((monthIndex) => monthIndex % interval === 0)
    .map((monthIndex) => getMonthRange(fromMonthIndex(monthIndex)).startDate);
  return { tickUnit: interval >= 12 ? 'year' : 'month', tickDates };
}

/** Spans the whole months of `entryRange`, except that the current month stops at `today` or the last entry. */
export function calculateDateAxis(entryRange: DateRange, today: LocalDate): DateAxis {
  const { startDate } = getMonthRange(getYearMonth(entryRange.startDate));
  const monthEndDate = getMonthRange(getYearMonth(entryRange.endDate)).endDate;
  const endDate = [entryRange.endDate, addDays(startDate, MIN_SPAN_DAYS)].reduce(
    (latestDate, date) => (date > latestDate ? date : latestDate),
    today < monthEndDate ? today : monthEndDate,
  );
  const range = { startDate, endDate };
  const hasDayTicks = countDaysBetween(startDate, endDate) <= MAX_DAY_TICK_SPAN_DAYS;
  return { ...range, ...(hasDayTicks ? calculateDayTicks(range) : calculateMonthTicks(range)) };
}
