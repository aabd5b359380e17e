import { studentt } from 'jstat';

import { addDays, type DateRange, type LocalDate } from '@/domain/dates/local-date';

import { calculateMean, calculateQuantile, calculateStandardDeviation } from './descriptive-statistics';
import { summarizeDateSpan } from './expected-date';
import { selectPastDates } from './past-dates';
import { type RecentIntervals, selectRecentIntervals } from './recent-intervals';

const COVERAGE = 0.8;
const MAX_INLIER_COVERAGE = 0.95;
// Intervals are whole days. Without this margin, a cycle that varies by about a day is covered less than 80% of the time.
const ROUNDING_MARGIN_DAYS = 0.2;

/** Student's t prediction interval for the next date, widened to hold `expectedDate`, which is shown beside it. */
export function calculatePredictionRange(recent: RecentIntervals, expectedDate: LocalDate): DateRange {
  const { lastDate, intervals, outlierShare } = recent;
  // The next interval may be an outlier too, so the range must cover more of the others.
  const tailProbability = (1 - Math.min(COVERAGE / (1 - outlierShare), MAX_INLIER_COVERAGE)) / 2;
  const meanDays = calculateMean(intervals);
  const standardError = calculateStandardDeviation(intervals) * Math.sqrt(1 + 1 / intervals.length);
  const marginDays = studentt.inv(1 - tailProbability, intervals.length - 1) * standardError;

  // The observed quantiles keep the coverage when the intervals are not normally distributed.
  const minDays = Math.min(meanDays - marginDays, calculateQuantile(intervals, tailProbability));
  const maxDays = Math.max(meanDays + marginDays, calculateQuantile(intervals, 1 - tailProbability));
  const startDate = addDays(lastDate, Math.max(Math.ceil(minDays - ROUNDING_MARGIN_DAYS), 1));
  const endDate = addDays(lastDate, Math.floor(maxDays + ROUNDING_MARGIN_DAYS));
  return {
    startDate: expectedDate < startDate ? expectedDate : startDate,
    endDate: expectedDate > endDate ? expectedDate : endDate,
  };
}

/** The range that holds the next entry 80% of the time, or null with fewer than four intervals up to `today`. */
export function predictNextDateRange(dates: readonly LocalDate[], today: LocalDate): DateRange | null {
  const pastDates = selectPastDates(dates, today);
  const recent = selectRecentIntervals(pastDates);
  const [startDate] = pastDates;
  if (!recent || !startDate) return null;

  const { nextExpectedDate } = summarizeDateSpan({
    startDate,
    endDate: recent.lastDate,
    dateCount: pastDates.length,
  });
  return calculatePredictionRange(recent, nextExpectedDate);
}
