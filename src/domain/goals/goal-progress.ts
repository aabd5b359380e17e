import {
  addDays,
  type DateRange,
  DAYS_PER_WEEK,
  getWeekStartDate,
  type LocalDate,
  type WeekStart,
} from '@/domain/dates/local-date';
import { getMonthRange, getYearMonth } from '@/domain/dates/year-month';
import { fromThousandths } from '@/domain/entries/entry';

import type { Goal } from './goal';

const HISTORY_INTERVAL_COUNT = 12;

export interface DailyTotal {
  typeId: string;
  date: LocalDate;
  entryCount: number;
  sumThousandths: number;
}

export interface GoalProgress {
  goal: Goal;
  /** The day, week or month that was measured. */
  range: DateRange;
  /** The number of entries or the sum of their values, as `goal.metric` says. */
  amount: number;
  isMet: boolean;
}

/** The day, week or month that holds `date`. */
export function getGoalRange(interval: Goal['interval'], date: LocalDate, weekStart: WeekStart): DateRange {
  if (interval === 'day') return { startDate: date, endDate: date };
  if (interval === 'month') return getMonthRange(getYearMonth(date));
  const startDate = getWeekStartDate(date, weekStart);
  return { startDate, endDate: addDays(startDate, DAYS_PER_WEEK - 1) };
}

/** The 12 intervals that ended before the one that holds `date`, oldest first. */
export function listPastGoalRanges(
  interval: Goal['interval'],
  date: LocalDate,
  weekStart: WeekStart,
): DateRange[] {
  const ranges: DateRange[] = [];
  let range = getGoalRange(interval, date, weekStart);
  while (ranges.length < HISTORY_INTERVAL_COUNT) {
    range = getGoalRange(interval, addDays(range.startDate, -1), weekStart);
    ranges.unshift(range);
  }
  return ranges;
}

export function calculateGoalProgress(
  goal: Goal,
  range: DateRange,
  dailyTotals: readonly DailyTotal[],
): GoalProgress {
  let entryCount = 0;
  let sumThousandths = 0;
  for (const total of dailyTotals) {
    if (total.typeId !== goal.typeId || total.date < range.startDate || total.date > range.endDate) continue;
    entryCount += total.entryCount;
    sumThousandths += total.sumThousandths;
  }
  const amount = goal.metric === 'count' ? entryCount : fromThousandths(sumThousandths);
  const isMet = goal.comparison === 'at-least' ? amount >= goal.target : amount <= goal.target;
  return { goal, range, amount, isMet };
}
