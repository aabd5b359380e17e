import { addDays, countDaysBetween, type LocalDate } from '@/domain/dates/local-date';

import { selectPastDates } from './past-dates';

export interface IntervalSummary {
  averageIntervalDays: number;
  /** The last date plus the rounded average interval. It can be before `today`. */
  nextExpectedDate: LocalDate;
}

/** `dates` are distinct and ascending. Returns null when fewer than two are on or before `today`. */
export function calculateIntervalSummary(
  dates: readonly LocalDate[],
  today: LocalDate,
): IntervalSummary | null {
  const pastDates = selectPastDates(dates, today);
  const firstDate = pastDates[0];
  const lastDate = pastDates.at(-1);
  if (!firstDate || !lastDate || firstDate === lastDate) return null;

  // The gaps between consecutive dates sum to the span from firstDate to lastDate.
  const averageIntervalDays = countDaysBetween(firstDate, lastDate) / (pastDates.length - 1);
  return { averageIntervalDays, nextExpectedDate: addDays(lastDate, Math.round(averageIntervalDays)) };
}

export { predictNextDateRange } from './prediction-range';
