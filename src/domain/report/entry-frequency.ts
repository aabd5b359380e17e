import { groupBy } from '@/domain/collections/group-by';
import {
  countDaysInRange,
  type DateRange,
  countDaysBetween,
  DAYS_PER_WEEK,
  listDatesInRange,
  type LocalDate,
  toEpochDay,
} from '@/domain/dates/local-date';
import { getYearMonth } from '@/domain/dates/year-month';

export type BucketUnit = 'day' | 'week' | 'month' | 'year';

export interface DateBuckets {
  unit: BucketUnit;
  /** Consecutive, and together equal to the report's range. */
  ranges: DateRange[];
}

/** The finest unit that gives a chart at most 31 bars. */
function selectBucketUnit(dayCount: number): BucketUnit {
  if (dayCount <= 31) return 'day';
  if (dayCount <= 26 * DAYS_PER_WEEK) return 'week';
  return dayCount <= 30 * 30 ? 'month' : 'year';
}

export function splitIntoBuckets(range: DateRange): DateBuckets {
  const unit = selectBucketUnit(countDaysInRange(range));
  const getBucketKey: Record<BucketUnit, (date: LocalDate) => string | number> = {
    day: (date) => date,
    // Counted back from the end, because calendar weeks would make both outer bars look low.
    week: (date) => Math.floor(countDaysBetween(date, range.endDate) / DAYS_PER_WEEK),
    month: getYearMonth,
    year: (date) => date.slice(0, 4),
  };
  const dateGroups = groupBy(listDatesInRange(range), getBucketKey[unit]);
  const ranges = Array.from(dateGroups.values(), (dates) => ({
    startDate: dates[0] ?? range.startDate,
    endDate: dates.at(-1) ?? range.endDate,
  }));
  return { unit, ranges };
}

/** A period counts once, on its start date. */
export function countEntriesByBucket(entries: readonly DateRange[], { ranges }: DateBuckets): number[] {
  return ranges.map(
    (range) =>
      entries.filter(({ startDate }) => startDate >= range.startDate && startDate <= range.endDate).length,
  );
}

/** The days of `range` that at least one of `entries` covers. `entries` are ordered by start date. */
export function countCoveredDays(entries: readonly DateRange[], range: DateRange): number {
  const lastDay = toEpochDay(range.endDate);
  let firstUncountedDay = toEpochDay(range.startDate);
  let dayCount = 0;
  for (const entry of entries) {
    const startDay = Math.max(toEpochDay(entry.startDate), firstUncountedDay);
    const endDay = Math.min(toEpochDay(entry.endDate), lastDay);
    if (endDay < startDay) continue;
    dayCount += endDay - startDay + 1;
    firstUncountedDay = endDay + 1;
  }
  return dayCount;
}
