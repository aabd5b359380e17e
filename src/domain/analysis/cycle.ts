import { addDays, countDaysBetween, type LocalDate } from '@/domain/dates/local-date';
import { joinDateTime, type LocalDateTime, splitDateTime } from '@/domain/dates/local-time';

import { calculateMean, calculateStandardDeviation } from './descriptive-statistics';
import { type DateSpan, summarizeDateSpan } from './expected-date';
import type { RecentIntervals } from './recent-intervals';

const MIN_CYCLE_DAYS = 3;
const MAX_VARIATION_COEFFICIENT = 0.3;
const DUE_SOON_DAYS = 30;
const MAX_MISSED_CYCLE_COUNT = 3;
const MIN_OVERDUE_LIMIT_DAYS = 30;
const REMINDER_TIME = '09:00';

export interface Cycle {
  typeId: string;
  cycleDays: number;
  expectedDate: LocalDate;
  recent: RecentIntervals;
}

/** False for short or irregular intervals, and for a cycle that has been overdue so long that it has ended. */
export function isActiveCycle({ lastDate, intervals }: RecentIntervals, today: LocalDate): boolean {
  const meanDays = calculateMean(intervals);
  const overdueDays = countDaysBetween(lastDate, today) - meanDays;
  return (
    Math.round(meanDays) >= MIN_CYCLE_DAYS &&
    calculateStandardDeviation(intervals) <= MAX_VARIATION_COEFFICIENT * meanDays &&
    overdueDays <= Math.max(MAX_MISSED_CYCLE_COUNT * meanDays, MIN_OVERDUE_LIMIT_DAYS)
  );
}

/**
 * The cycle is the average interval of the whole history, as in the type's detail. When a pause or a changed cycle
 * has moved that average outside the recent intervals, a reminder would come at the wrong time, so their mean is used.
 */
export function createCycle(typeId: string, recent: RecentIntervals, history: DateSpan): Cycle {
  const averageDays = Math.round(summarizeDateSpan(history).averageIntervalDays);
  const isTypical =
    averageDays >= Math.min(...recent.intervals) && averageDays <= Math.max(...recent.intervals);
  const cycleDays = isTypical ? averageDays : Math.round(calculateMean(recent.intervals));
  return { typeId, cycleDays, expectedDate: addDays(recent.lastDate, cycleDays), recent };
}

/** Includes overdue cycles. */
export function isDueSoon(cycle: Cycle, today: LocalDate): boolean {
  return countDaysBetween(today, cycle.expectedDate) <= DUE_SOON_DAYS;
}

/** 09:00 on `expectedDate`, or the first 09:00 after `now` when that has passed. */
export function getCycleReminderTime(expectedDate: LocalDate, now: LocalDateTime): LocalDateTime {
  const { date, time } = splitDateTime(now);
  const earliestDate = time < REMINDER_TIME ? date : addDays(date, 1);
  return joinDateTime(expectedDate > earliestDate ? expectedDate : earliestDate, REMINDER_TIME);
}
