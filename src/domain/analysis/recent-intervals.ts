import { countDaysBetween, type LocalDate } from '@/domain/dates/local-date';

import { calculateMedian } from './descriptive-statistics';

const MIN_INTERVAL_COUNT = 4;
/** Only this many of the latest dates are used, so that a forecast follows a cycle that changes. */
export const RECENT_DATE_COUNT = 25;

const MAX_OUTLIER_SHARE = 0.25;
const OUTLIER_MEDIAN_RATIO = 1.6;
const OUTLIER_DEVIATION_COUNT = 6;
// Whole days often have a median deviation of 0.
const MIN_DEVIATION_DAYS = 0.5;

export interface RecentIntervals {
  lastDate: LocalDate;
  /** In days, without outliers. */
  intervals: readonly number[];
  outlierShare: number;
}

/** Removes the long intervals that a missed entry or a pause leaves, unless they are too frequent to be exceptions. */
function removeOutliers(intervals: readonly number[]): readonly number[] {
  const median = calculateMedian(intervals);
  const medianDeviation = calculateMedian(intervals.map((interval) => Math.abs(interval - median)));
  const maxInterval = Math.max(
    median * OUTLIER_MEDIAN_RATIO,
    median + OUTLIER_DEVIATION_COUNT * Math.max(medianDeviation, MIN_DEVIATION_DAYS),
  );
  const inliers = intervals.filter((interval) => interval <= maxInterval);
  return inliers.length >= intervals.length * (1 - MAX_OUTLIER_SHARE) ? inliers : intervals;
}

/** `pastDates` are distinct and ascending. Null with fewer than four intervals. */
export function selectRecentIntervals(pastDates: readonly LocalDate[]): RecentIntervals | null {
  const dates = pastDates.slice(-RECENT_DATE_COUNT);
  const lastDate = dates.at(-1);
  if (!lastDate || dates.length <= MIN_INTERVAL_COUNT) return null;

  const allIntervals = dates.slice(1).map((date, index) => countDaysBetween(dates[index] ?? date, date));
  const intervals = removeOutliers(allIntervals);
  return { lastDate, intervals, outlierShare: 1 - intervals.length / allIntervals.length };
}
