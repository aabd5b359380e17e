import { listDatesInRange, type LocalDate } from '@/domain/dates/local-date';

import { type DailySeries, getPatternWindow, type Measure } from './pattern';
import { markTrackedDays } from './pauses';

const MIN_APP_PAUSE_DAYS = 7;
const MIN_TYPE_PAUSE_DAYS = 42;
const RANK_RADIUS = 14;

/** The window that is searched. Every array in this directory that has a value per day shares its indexes. */
export interface Timeline {
  dates: LocalDate[];
  /** How many types have an entry on each day. A day with none is an "empty day". */
  loggedTypeCounts: number[];
  /** False during a pause in all logging. */
  isTracked: boolean[];
}

/** One type on the timeline. Null is a missing day. */
export interface Variable {
  typeId: string;
  measure: Measure;
  isLogged: boolean[];
  loggedDayCount: number;
  /** 1 or 0 for an occurrence; the count or the number for an amount. */
  values: (number | null)[];
  /** From 0 to 1: the value of an occurrence, or an amount's rank among the days around it. */
  scores: (number | null)[];
}

function isLoggedValue(kind: DailySeries['kind'], value: number | undefined): value is number {
  return value !== undefined && (kind === 'number' ? Number.isFinite(value) : value > 0);
}

export function createTimeline(series: readonly DailySeries[], today: LocalDate): Timeline {
  const dates = listDatesInRange(getPatternWindow(today));
  const loggedTypeCounts = dates.map(
    (date) => series.filter(({ kind, valuesByDate }) => isLoggedValue(kind, valuesByDate.get(date))).length,
  );
  const hasEntries = loggedTypeCounts.map((count) => count > 0);
  return { dates, loggedTypeCounts, isTracked: markTrackedDays(hasEntries, MIN_APP_PAUSE_DAYS) };
}

/** Ranks each value among its neighbours, which removes trends and limits the influence of a mistyped number. */
function rankLocally(values: readonly (number | null)[]): (number | null)[] {
  const knownValues = values.filter((value) => value !== null);
  let knownIndex = -1;
  return values.map((value) => {
    if (value === null) return null;
    knownIndex += 1;
    // The window stays centred near the ends, or two rising series would both rank low first and high last.
    const radius = Math.min(RANK_RADIUS, knownIndex, knownValues.length - 1 - knownIndex);
    let signSum = 0;
    for (let index = knownIndex - radius; index <= knownIndex + radius; index += 1) {
      signSum += Math.sign(value - (knownValues[index] ?? value));
    }
    return 0.5 + signSum / (2 * (2 * radius + 1));
  });
}

export function createVariable({ typeId, kind, valuesByDate }: DailySeries, timeline: Timeline): Variable {
  const loggedValues = timeline.dates.map((date) => {
    const value = valuesByDate.get(date);
    return isLoggedValue(kind, value) ? value : null;
  });
  const isLogged = loggedValues.map((value) => value !== null);
  const logging = { typeId, isLogged, loggedDayCount: isLogged.filter(Boolean).length };
  if (kind === 'number') {
    return { ...logging, measure: 'amount', values: loggedValues, scores: rankLocally(loggedValues) };
  }

  const isTracked = markTrackedDays(isLogged, MIN_TYPE_PAUSE_DAYS);
  const counts = loggedValues.map((count, day) =>
    isTracked[day] && timeline.isTracked[day] ? (count ?? 0) : null,
  );
  const repeatedDayCount = counts.filter((count) => count !== null && count > 1).length;
  if (repeatedDayCount > counts.filter((count) => count === 0).length) {
    return { ...logging, measure: 'amount', values: counts, scores: rankLocally(counts) };
  }
  const occurrences = counts.map((count) => (count === null ? null : Math.min(count, 1)));
  return { ...logging, measure: 'occurrence', values: occurrences, scores: occurrences };
}
