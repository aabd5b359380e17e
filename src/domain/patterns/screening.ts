// The full test fits three models per hypothesis. Screening fits two per type, and discards the hypotheses
// whose residuals are far from correlated, which is nearly all of them.
import { listBaselineObservations, listCalendarObservations, listResiduals } from './baseline-model';
import { estimateEmptyDayWeight, listDayWeights } from './empty-days';
import type { Hypothesis } from './hypothesis';
import type { LagDays } from './pattern';
import type { Timeline, Variable } from './timeline';

const MIN_SHARED_DAY_COUNT = 50;

export interface ScreenedVariable extends Variable {
  calendarResiduals: number[];
  baselineResiduals: number[];
}

export interface Candidate extends Hypothesis {
  /** An approximate, signed z-score. */
  screeningScore: number;
}

export function addResiduals(variable: Variable, timeline: Timeline): ScreenedVariable {
  const dayWeights = listDayWeights(timeline, estimateEmptyDayWeight([variable], timeline).maximum);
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
