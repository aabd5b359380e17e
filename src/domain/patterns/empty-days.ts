// On an empty day either nothing happened or nothing was written down. Reading all such days as "nothing happened"
// makes every pair look positively related; dropping them makes every pair look negatively related (Berkson's
// paradox). So an empty day is weighted by the probability that nothing happened.
import { DAYS_PER_WEEK } from '@/domain/dates/local-date';

import type { DayWeights, Hypothesis } from './hypothesis';
import type { Direction } from './pattern';
import type { Timeline, Variable } from './timeline';

const STRATUM_DAYS = 92;
const MIN_OTHER_TYPE_DAYS = 20;
const ASSUMED_SKIPPED_SHARE = 0.25;
const MAX_LOG_MARGIN = 0.5;
// A real relation to a third type also lowers the estimate, so the maximum is far above it.
const MAXIMUM_FACTOR = 4;
// Only consecutive skipped days can link two different days, so a lagged test discounts empty days less.
const LAGGED_FACTOR = 1.3;

interface EmptyDayWeight {
  estimate: number;
  minimum: number;
  maximum: number;
  /** The estimated share of all days that were skipped. */
  skippedShare: number;
}

/** Days, by whether they have an entry of the tested types and of any other type. */
interface DayCounts {
  both: number;
  testedOnly: number;
  otherOnly: number;
  neither: number;
  total: number;
}

function createDayCounts(): DayCounts {
  return { both: 0, testedOnly: 0, otherOnly: 0, neither: 0, total: 0 };
}

function countLoggedTypes(variables: readonly Variable[], day: number): number {
  return variables.reduce((count, variable) => count + (variable.isLogged[day] ? 1 : 0), 0);
}

function countDays(
  tested: readonly Variable[],
  timeline: Timeline,
  getStratum: (day: number) => number,
): Map<number, DayCounts> {
  const strata = new Map<number, DayCounts>();
  timeline.loggedTypeCounts.forEach((loggedTypeCount, day) => {
    if (!timeline.isTracked[day]) return;
    const testedCount = countLoggedTypes(tested, day);
    const hasOther = loggedTypeCount > testedCount;
    const stratum = getStratum(day);
    const counts = strata.get(stratum) ?? createDayCounts();
    if (testedCount > 0) counts[hasOther ? 'both' : 'testedOnly'] += 1;
    else counts[hasOther ? 'otherOnly' : 'neither'] += 1;
    counts.total += 1;
    strata.set(stratum, counts);
  });
  return strata;
}

/**
 * Capture–recapture: skipped days make the `tested` types and the other types occur together. The inverse of their
 * Mantel–Haenszel odds ratio, by weekday and quarter, is the share of empty days on which nothing happened.
 */
function estimateEmptyDayWeight(tested: readonly Variable[], timeline: Timeline): EmptyDayWeight {
  const strata = countDays(
    tested,
    timeline,
    (day) => Math.floor(day / STRATUM_DAYS) * DAYS_PER_WEEK + (day % DAYS_PER_WEEK),
  );
  let discordantSum = 0;
  let concordantSum = 0;
  for (const { both, testedOnly, otherOnly, neither, total } of strata.values()) {
    discordantSum += (testedOnly * otherOnly) / total;
    concordantSum += (both * neither) / total;
  }

  const { both, testedOnly, otherOnly, neither, total } =
    countDays(tested, timeline, () => 0).get(0) ?? createDayCounts();
  if (both + otherOnly < MIN_OTHER_TYPE_DAYS || concordantSum === 0) {
    const skippedShare = Math.min(ASSUMED_SKIPPED_SHARE, neither / total);
    const estimate = neither === 0 ? 1 : 1 - skippedShare / (neither / total);
    return { estimate, minimum: estimate, maximum: 1, skippedShare };
  }
  const weight = discordantSum / concordantSum;
  const estimate = Math.min(weight, 1);
  const logStandardError = Math.sqrt(1 / both + 1 / testedOnly + 1 / otherOnly + 1 / neither);
  return {
    estimate,
    minimum: Math.min(weight * Math.exp(-Math.min(logStandardError, MAX_LOG_MARGIN)), 1),
    maximum: Math.min(weight * MAXIMUM_FACTOR, 1),
    skippedShare: ((1 - estimate) * neither) / total,
  };
}

export function listDayWeights(timeline: Timeline, emptyDayWeight: number): number[] {
  return timeline.loggedTypeCounts.map((count) => (count > 0 ? 1 : emptyDayWeight));
}

/** An uneventful day is rare during a run of the tested types, so an empty day there gets a lower weight. */
function listSameDayWeights(
  tested: readonly Variable[],
  timeline: Timeline,
  weight: EmptyDayWeight,
): number[] {
  const countRuns = (day: number): number => countLoggedTypes(tested, day - 1);
  const countsByRunCount = countDays(tested, timeline, countRuns);
  return timeline.loggedTypeCounts.map((loggedTypeCount, day) => {
    if (loggedTypeCount > 0) return 1;
    const counts = countsByRunCount.get(countRuns(day));
    const runWeight = counts?.neither ? 1 - (weight.skippedShare * counts.total) / counts.neither : 0;
    return Math.max(Math.min(weight.minimum, runWeight), 0);
  });
}

/** Skipped days bias a test toward `higher`, and dropped days toward `lower`, so each gets its less favourable weight. */
export function selectDayWeights(
  { source, target, lagDays }: Hypothesis,
  direction: Direction,
  timeline: Timeline,
): DayWeights {
  const weight = estimateEmptyDayWeight([source, target], timeline);
  const estimated = listDayWeights(timeline, weight.estimate);
  if (direction === 'lower') return { estimated, cautious: listDayWeights(timeline, weight.maximum) };
  if (lagDays === 0) return { estimated, cautious: listSameDayWeights([source, target], timeline, weight) };
  return { estimated, cautious: listDayWeights(timeline, Math.min(weight.estimate * LAGGED_FACTOR, 1)) };
}
