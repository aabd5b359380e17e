import { countDaysInRange, type DateRange, toEpochDay } from '@/domain/dates/local-date';

export type TrendResolution = 'day' | 'week' | 'month' | 'year';

/** The entries of one day, week, month or year. The range runs from the first entry's date to the last one's. */
export interface TrendPoint extends DateRange {
  average: number;
  entryCount: number;
}

export interface Trend {
  resolution: TrendResolution;
  /** From the first entry's date to the last one's. */
  entryRange: DateRange;
  /** Ascending. A day, week, month or year without entries has no point. */
  points: TrendPoint[];
}

const MAX_DAILY_POINT_COUNT = 62;
const MAX_WEEKLY_SPAN_DAYS = 2 * 366;
const MAX_MONTHLY_SPAN_DAYS = 15 * 366;

/** The finest resolution that keeps the trend readable. `dateCount` dates within `entryRange` have entries. */
export function selectTrendResolution(entryRange: DateRange, dateCount: number): TrendResolution {
  if (dateCount <= MAX_DAILY_POINT_COUNT) return 'day';
  const spanDays = countDaysInRange(entryRange);
  if (spanDays <= MAX_WEEKLY_SPAN_DAYS) return 'week';
  return spanDays <= MAX_MONTHLY_SPAN_DAYS ? 'month' : 'year';
}

/** The position of `point` on the date axis, in epoch days. */
export function getPointEpochDay(point: TrendPoint): number {
  return (toEpochDay(point.startDate) + toEpochDay(point.endDate)) / 2;
}

/** `points` must not be empty. */
export function findNearestPointIndex(points: readonly TrendPoint[], epochDay: number): number {
  const distances = points.map((point) => Math.abs(getPointEpochDay(point) - epochDay));
  return distances.indexOf(Math.min(...distances));
}
