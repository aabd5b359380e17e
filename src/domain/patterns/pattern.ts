import { addDays, type DateRange, type LocalDate } from '@/domain/dates/local-date';
import type { RecordKind } from '@/domain/record-types/record-type';

export const WINDOW_DAYS = 365;
/** A type with fewer days with entries in the window is not tested. */
export const MIN_LOGGED_DAY_COUNT = 8;

export function getPatternWindow(today: LocalDate): DateRange {
  return { startDate: addDays(today, 1 - WINDOW_DAYS), endDate: today };
}

export interface DailySeries {
  typeId: string;
  kind: RecordKind;
  /** The entry count for a count type, and the daily mean for a number type. */
  valuesByDate: ReadonlyMap<LocalDate, number>;
}

export type LagDays = 0 | 1 | 2;
export type Direction = 'higher' | 'lower';

/** `occurrence` is whether the type was logged. `amount` is its value, or its count when it is mostly logged repeatedly. */
export type Measure = 'occurrence' | 'amount';

/** A day of the target type. For an occurrence, `value` is 1 or 0. */
export interface TargetDay {
  date: LocalDate;
  value: number;
}

export interface DayGroup {
  /** Ascending. */
  days: TargetDay[];
  /** The target's rate for an occurrence, and its average for an amount. */
  mean: number;
}

export interface DayComparison {
  /** When the source is an amount, it counts as present above this value. Null for an occurrence. */
  sourceThreshold: number | null;
  targetMeasure: Measure;
  /** The days `lagDays` after the source was present. */
  exposed: DayGroup;
  unexposed: DayGroup;
}

export interface Pattern extends DayComparison {
  sourceTypeId: string;
  targetTypeId: string;
  lagDays: LagDays;
  direction: Direction;
}

export interface PatternReport {
  /** At most one per pair of types, strongest evidence first. */
  patterns: Pattern[];
  /** 0 when no two types have enough days in common. */
  testedPairCount: number;
  /** Types that have too few days with entries to be tested. */
  sparseTypes: { typeId: string; loggedDayCount: number }[];
}
