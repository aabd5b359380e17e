// The baseline explains a type without any other type: by weekday, by a slow trend and by its own previous days.
import { DAYS_PER_WEEK } from '@/domain/dates/local-date';

import type { DayWeights } from './hypothesis';
import { type Observation, predictByLeastSquares } from './logistic-regression';
import { WINDOW_DAYS } from './pattern';
import type { Variable } from './timeline';

// Close enough to follow a shared swing with a period of two months.
const KNOT_SPACING_DAYS = 20;
const KNOT_COUNT = Math.floor((WINDOW_DAYS - 1) / KNOT_SPACING_DAYS) + 2;
const FIRST_KNOT_COLUMN = DAYS_PER_WEEK;
const FIRST_HISTORY_COLUMN = FIRST_KNOT_COLUMN + KNOT_COUNT;
export const BASELINE_COLUMN_COUNT = FIRST_HISTORY_COLUMN + 2;

export interface DayObservation extends Observation {
  day: number;
}

/** One observation per day with a score. The predictors are the weekday and a linear spline of time. */
export function listCalendarObservations(
  variable: Variable,
  dayWeights: readonly number[],
): DayObservation[] {
  const observations: DayObservation[] = [];
  variable.scores.forEach((outcome, day) => {
    const weight = dayWeights[day] ?? 0;
    if (outcome === null || weight === 0) return;
    const knotColumn = FIRST_KNOT_COLUMN + Math.floor(day / KNOT_SPACING_DAYS);
    const knotFraction = (day % KNOT_SPACING_DAYS) / KNOT_SPACING_DAYS;
    const columns = [day % DAYS_PER_WEEK, knotColumn, knotColumn + 1];
    observations.push({ day, outcome, weight, columns, values: [1, 1 - knotFraction, knotFraction] });
  });
  return observations;
}

/** Adds the two previous scores as predictors, which accounts for runs of consecutive days. */
export function listBaselineObservations(variable: Variable, dayWeights: DayWeights): DayObservation[] {
  const observations = listCalendarObservations(variable, dayWeights.cautious);
  let previousScore = 0.5;
  let earlierScore = 0.5;
  for (const { day, outcome, columns, values } of observations) {
    const weight = dayWeights.estimated[day] ?? 0;
    columns.push(FIRST_HISTORY_COLUMN, FIRST_HISTORY_COLUMN + 1);
    values.push(previousScore - 0.5, earlierScore - 0.5);
    // A day that was probably skipped does not end a run.
    earlierScore += weight * (previousScore - earlierScore);
    previousScore += weight * (outcome - previousScore);
  }
  return observations;
}

/** The weighted residual of each day of the window, and 0 for a day without an observation. */
export function listResiduals(
  observations: readonly DayObservation[],
  predictions: readonly number[] = predictByLeastSquares(observations, BASELINE_COLUMN_COUNT),
): number[] {
  const residuals = new Array<number>(WINDOW_DAYS).fill(0);
  observations.forEach(({ day, outcome, weight }, index) => {
    residuals[day] = weight * (outcome - (predictions[index] ?? outcome));
  });
  return residuals;
}

/** The sum over all days of `earlier` on one day times `later` `lagDays` days after it. */
export function sumLaggedProducts(
  earlier: readonly number[],
  later: readonly number[],
  lagDays: number,
): number {
  let sum = 0;
  for (let day = lagDays; day < later.length; day += 1)
    sum += (earlier[day - lagDays] ?? 0) * (later[day] ?? 0);
  return sum;
}
