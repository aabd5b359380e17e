import { calculateSum } from '@/domain/analysis/descriptive-statistics';

import {
  BASELINE_COLUMN_COUNT,
  type DayObservation,
  listBaselineObservations,
  listCalendarObservations,
  listResiduals,
  sumLaggedProducts,
} from './baseline-model';
import type { DayWeights, Hypothesis } from './hypothesis';
import { fitLogisticRegression, type RegressionFit } from './logistic-regression';

const MIN_DEGREES_OF_FREEDOM = 10;
// Long enough for a monthly cycle.
const MAX_AUTOCORRELATION_LAG = 35;

interface PairedObservation extends DayObservation {
  sourceScore: number;
}

/** The target's days for which the source is known `lagDays` earlier. */
function listPairedObservations(
  { source, target, lagDays }: Hypothesis,
  dayWeights: DayWeights,
): PairedObservation[] {
  return listBaselineObservations(target, dayWeights).flatMap(({ day, outcome, weight, columns, values }) => {
    const sourceScore = source.scores[day - lagDays] ?? null;
    const sourceWeight = lagDays === 0 ? 1 : (dayWeights.cautious[day - lagDays] ?? 0);
    if (sourceScore === null || sourceWeight === 0) return [];
    return [{ day, outcome, weight: weight * sourceWeight, columns, values, sourceScore }];
  });
}

/** The autocorrelation of `residuals` at each lag from 1. */
function listAutocorrelations(residuals: readonly number[]): number[] {
  const variance = sumLaggedProducts(residuals, residuals, 0);
  return Array.from({ length: MAX_AUTOCORRELATION_LAG }, (_, index) =>
    variance > 0 ? sumLaggedProducts(residuals, residuals, index + 1) / variance : 0,
  );
}

/**
 * The factor by which the likelihood-ratio statistic is too large when the types are unrelated. Bartlett's formula
 * gives it for autocorrelation that the model left in both series. Fitting the baseline inflates it by about
 * `parameterRatio`, and more when the source comes in runs. The two estimates overlap, so the larger applies.
 */
function calculateInflation(
  sourceResiduals: readonly number[],
  targetResiduals: readonly number[],
  parameterRatio: number,
): number {
  const sourceCorrelations = listAutocorrelations(sourceResiduals);
  const bartlettExcess = 2 * sumLaggedProducts(sourceCorrelations, listAutocorrelations(targetResiduals), 0);
  const fittingExcess = parameterRatio * (1 + 2 * Math.max(sourceCorrelations[0] ?? 0, 0));
  return 1 + Math.max(bartlettExcess, fittingExcess);
}

function calculatePearsonChiSquare(observations: readonly DayObservation[], fit: RegressionFit): number {
  return observations.reduce((sum, { outcome, weight }, index) => {
    const prediction = fit.predictions[index] ?? outcome;
    return sum + (weight * (outcome - prediction) ** 2) / (prediction * (1 - prediction));
  }, 0);
}

/**
 * A likelihood-ratio test of adding the source to the target's baseline model. The result is standard normal when
 * the two are unrelated, and positive when the target is higher after the source.
 */
export function testAssociation(hypothesis: Hypothesis, dayWeights: DayWeights): number {
  const observations = listPairedObservations(hypothesis, dayWeights);
  const weightSum = calculateSum(observations.map(({ weight }) => weight));
  const parameterCount = new Set(observations.flatMap(({ columns }) => columns)).size;
  const degreesOfFreedom = weightSum - parameterCount;
  if (degreesOfFreedom < MIN_DEGREES_OF_FREEDOM) return 0;

  const baselineFit = fitLogisticRegression(observations, new Array<number>(BASELINE_COLUMN_COUNT).fill(0));
  const meanSourceScore = calculateSum(observations.map((day) => day.weight * day.sourceScore)) / weightSum;
  for (const { columns, values, sourceScore } of observations) {
    columns.push(BASELINE_COLUMN_COUNT);
    values.push(sourceScore - meanSourceScore);
  }
  const fullFit = fitLogisticRegression(observations, [...baselineFit.coefficients, 0]);

  const inflation = calculateInflation(
    listResiduals(listCalendarObservations(hypothesis.source, dayWeights.cautious)),
    listResiduals(observations, fullFit.predictions),
    parameterCount / degreesOfFreedom,
  );
  const devianceReduction = (baselineFit.deviance - fullFit.deviance) / inflation;
  if (devianceReduction <= 0) return 0;
  // Ranks vary less than a 0-or-1 outcome does, so their dispersion is estimated, as in a quasi-binomial model.
  const chiSquare =
    hypothesis.target.measure === 'occurrence'
      ? devianceReduction
      : degreesOfFreedom * Math.log1p(devianceReduction / calculatePearsonChiSquare(observations, fullFit));
  return Math.sign(fullFit.coefficients[BASELINE_COLUMN_COUNT] ?? 0) * Math.sqrt(chiSquare);
}
