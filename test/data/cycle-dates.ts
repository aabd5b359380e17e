import { addDays, type LocalDate } from '@/domain/dates/local-date';

/** Ascending dates that are `intervals` days apart and end on `lastDate`. */
export function buildCycleDates(intervals: readonly number[], lastDate: LocalDate): LocalDate[] {
  return intervals.reduceRight(
    (dates, interval) => [addDays(dates[0] ?? lastDate, -interval), ...dates],
    [lastDate],
  );
}
