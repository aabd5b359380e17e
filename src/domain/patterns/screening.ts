// The full test fits three models per hypothesis. Screening fits two per type, and discards the hypotheses
// whose residuals are far from correlated, which is nearly all of them.
import { calculateMedian } from '@/domain/analysis/descriptive-statistics';

import { listBaselineObservations, listCalendarObservations, listResiduals } from './baseline-model';
import { listDayWeights } from './empty-days';
import type { Hypothesis } from './hypothesis';
import type { LagDays } from './pattern';
import type { Timeline, Variable } from './timeline';

const MIN_SHARED_DAY_COUNT = 50;
const DENSE_TYPE_COUNT = 3;

export interface ScreenedVariable extends Variable {
  calendarResiduals: number[];
  baselineResiduals: number[];
}

export interface Candidate extends Hypothesis {
  /** An approximate, signed z-score. */
  screeningScore: number;
}

/** Where most days have several types, an empty day was almost surely skipped. Otherwise it counts in full. */
export function listScreeningWeights(timeline: Timeline): number[] {
  const typeCount = calculateMedian(timeline.loggedTypeCounts.filter((count) => count > 0));
  return listDayWeights(timeline, typeCount >= DENSE_TYPE_COUNT ? 0 : 1);
}

export function addResiduals(variable: Variable, dayWeights: readonly number[]): ScreenedVariable {
  return {
    ...variable,
    calendarResiduals: listResiduals(listCalendarObservations(variable, dayWeights)),
    baselineResiduals: listResiduals(
      listBaselineObservations(variable, { estimated: dayWeights, cautious: dayWeights }),
    ),
  };
}

function screenHypothesis(
  source: ScreenedVariable,
  target: ScreenedVariable,
  lagDays: LagDays,
): Candidate | null {
  const { calendarResiduals } = source;
  const { baselineResiduals } = target;
  let dayCount = 0;
  let productSum = 0;
  let sourceSquareSum = 0;
  let targetSquareSum = 0;
  for (let day = lagDays; day < baselineResiduals.length; day += 1) {
    const sourceResidual = calendarResiduals[day - lagDays];
    const targetResidual = baselineResiduals[day];
    if (!sourceResidual || !targetResidual) continue;
    dayCount += 1;
    productSum += sourceResidual * targetResidual;
    sourceSquareSum += sourceResidual * sourceResidual;
    targetSquareSum += targetResidual * targetResidual;
  }
  if (dayCount < MIN_SHARED_DAY_COUNT) return null;
  const screeningScore = productSum * Math.sqrt(dayCount / (sourceSquareSum * targetSquareSum));
  return { source, target, lagDays, screeningScore };
}

/** The pair's hypotheses that have enough days: each lag, in each order. */
export function screenPair(first: ScreenedVariable, second: ScreenedVariable): Candidate[] {
  return [
    screenHypothesis(first, second, 0),
    screenHypothesis(second, first, 0),
    screenHypothesis(first, second, 1),
    screenHypothesis(second, first, 1),
    screenHypothesis(first, second, 2),
    screenHypothesis(second, first, 2),
  ].filter((candidate) => candidate !== null);
}
