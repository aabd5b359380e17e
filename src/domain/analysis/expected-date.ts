import { addDays, countDaysBetween, type DateRange, type LocalDate } from '@/domain/dates/local-date';

/** The first and last of a type's distinct entry dates, and how many there are. */
export interface DateSpan extends DateRange {
  dateCount: number;
}

export interface IntervalSummary {
  averageIntervalDays: number;
  /** The last date plus the rounded average interval. It can be before today. */
  nextExpectedDate: LocalDate;
}

/** `dateCount` must be at least 2. */
export function summarizeDateSpan({ startDate, endDate, dateCount }: DateSpan): IntervalSummary {
  // The gaps between consecutive dates sum to the span from startDate to endDate.
  const averageIntervalDays = countDaysBetween(startDate, endDate) / (dateCount - 1);
  return { averageIntervalDays, nextExpectedDate: addDays(endDate, Math.round(averageIntervalDays)) };
}
