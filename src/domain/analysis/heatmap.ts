import {
  addDays,
  type DateRange,
  DAYS_PER_WEEK,
  getWeekStartDate,
  listDatesInRange,
  type LocalDate,
  type WeekStart,
} from '@/domain/dates/local-date';
import { getMonthRange, getYearMonth, type YearMonth } from '@/domain/dates/year-month';

export const HEATMAP_WEEK_COUNT = 26;
const HEATMAP_STEP_COUNT = 5;

export interface HeatmapDay {
  date: LocalDate;
  entryCount: number;
  /** 0 for a day without entries, otherwise 1 to HEATMAP_STEP_COUNT. */
  step: number;
}

/** Starts on `weekStart`, and ends with `month` or with `today`, whichever is earlier. */
export function getHeatmapRange(month: YearMonth, today: LocalDate, weekStart: WeekStart): DateRange {
  const monthEndDate = getMonthRange(month).endDate;
  const endDate = monthEndDate < today ? monthEndDate : today;
  const startDate = addDays(getWeekStartDate(endDate, weekStart), -(HEATMAP_WEEK_COUNT - 1) * DAYS_PER_WEEK);
  return { startDate, endDate };
}

/**
 * Maps each positive count to the quintile of its mid-rank among the positive `counts`, so equal counts share
 * a step. The highest count always has the last step. Zero is not a key.
 */
export function calculateStepsByCount(counts: readonly number[]): Map<number, number> {
  const sortedCounts = counts.filter((count) => count > 0).sort((a, b) => a - b);
  const calculateStep = (count: number): number => {
    if (count === sortedCounts.at(-1)) return HEATMAP_STEP_COUNT;
    const midRank = (sortedCounts.indexOf(count) + sortedCounts.lastIndexOf(count) + 1) / 2;
    return Math.ceil((midRank * HEATMAP_STEP_COUNT) / sortedCounts.length);
  };
  return new Map([...new Set(sortedCounts)].map((count) => [count, calculateStep(count)]));
}

/** One element per date of `range`, in order. */
export function calculateHeatmapDays(
  range: DateRange,
  entryCountsByDate: ReadonlyMap<LocalDate, number>,
): HeatmapDay[] {
  const days = listDatesInRange(range).map((date) => ({
    date,
    entryCount: entryCountsByDate.get(date) ?? 0,
  }));
  const stepsByCount = calculateStepsByCount(days.map(({ entryCount }) => entryCount));
  return days.map((day) => ({ ...day, step: stepsByCount.get(day.entryCount) ?? 0 }));
}

/** The middle week of each month that has at least two weeks in `days`. A week belongs to the month of its first day. */
export function listMonthColumns(days: readonly HeatmapDay[]): { month: YearMonth; columnIndex: number }[] {
  const columnMonths = days
    .filter((_, index) => index % DAYS_PER_WEEK === 0)
    .map(({ date }) => getYearMonth(date));
  return [...new Set(columnMonths)].flatMap((month) => {
    const firstIndex = columnMonths.indexOf(month);
    const lastIndex = columnMonths.lastIndexOf(month);
    return lastIndex > firstIndex ? { month, columnIndex: Math.floor((firstIndex + lastIndex) / 2) } : [];
  });
}
