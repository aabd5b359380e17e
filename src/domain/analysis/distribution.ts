import { listWeekdays, type Weekday, type WeekStart } from '@/domain/dates/local-date';

import { calculateSum } from './descriptive-statistics';

export const TIMES_OF_DAY = ['morning', 'afternoon', 'evening', 'night'] as const;
export type TimeOfDay = (typeof TIMES_OF_DAY)[number];

/** With fewer entries, the highest bar is too likely to be chance to state as a finding. */
const MIN_ENTRIES_FOR_PEAK = 5;

export interface WeekdayHourCount {
  weekday: Weekday;
  /** Null for entries without a time. */
  hour: number | null;
  entryCount: number;
}

export interface Distribution {
  /** The order of `weekdayCounts` and of each row of `gridCounts`. */
  weekdays: Weekday[];
  weekdayCounts: number[];
  /** In the order of TIMES_OF_DAY. */
  timeOfDayCounts: number[];
  /** One row per time of day, one column per weekday. */
  gridCounts: number[][];
  /** These entries are in `weekdayCounts` only. */
  untimedEntryCount: number;
}

function getTimeOfDay(hour: number): TimeOfDay {
  if (hour < 5 || hour >= 21) return 'night';
  if (hour < 12) return 'morning';
  return hour < 17 ? 'afternoon' : 'evening';
}

function countEntries(rows: readonly WeekdayHourCount[]): number {
  return calculateSum(rows.map(({ entryCount }) => entryCount));
}

export function calculateDistribution(rows: readonly WeekdayHourCount[], weekStart: WeekStart): Distribution {
  const weekdays = listWeekdays(weekStart);
  const countByWeekday = (selectedRows: readonly WeekdayHourCount[]): number[] =>
    weekdays.map((weekday) => countEntries(selectedRows.filter((row) => row.weekday === weekday)));
  const gridCounts = TIMES_OF_DAY.map((timeOfDay) =>
    countByWeekday(rows.filter(({ hour }) => hour !== null && getTimeOfDay(hour) === timeOfDay)),
  );
  return {
    weekdays,
    weekdayCounts: countByWeekday(rows),
    timeOfDayCounts: gridCounts.map(calculateSum),
    gridCounts,
    untimedEntryCount: countEntries(rows.filter(({ hour }) => hour === null)),
  };
}

/** The index of the highest count. Null when it is tied or `counts` hold too few entries. */
export function findPeakIndex(counts: readonly number[]): number | null {
  const maxCount = Math.max(...counts);
  const isUnique = counts.indexOf(maxCount) === counts.lastIndexOf(maxCount);
  return isUnique && calculateSum(counts) >= MIN_ENTRIES_FOR_PEAK ? counts.indexOf(maxCount) : null;
}
