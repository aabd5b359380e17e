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

/** Bartlett's formula: the factor by which autocorrelation left in both series inflates the test's variance. */
function calculateVarianceInflation(first: readonly number[], second: readonly number[]): number {
  const multiplyAutocovariances = (lagDays: number): number =>
    sumLaggedProducts(first, first, lagDays) * sumLaggedProducts(second, second, lagDays);
  let sum = 0;
  for (let lagDays = 1; lagDays <= MAX_AUTOCORRELATION_LAG; lagDays += 1)
    sum += multiplyAutocovariances(lagDays);
  return sum > 0 ? 1 + (2 * sum) / multiplyAutocovariances(0) : 1;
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
export function testAssociation({ source, target, lagDays }: Hypothesis, dayWeights: DayWeights): number {
  const observations = listBaselineObservations(target, dayWeights).flatMap((observation) => {
    const sourceDay = observation.day - lagDays;
    const sourceScore = source.scores[sourceDay] ?? null;
    const weight = observation.weight * (lagDays === 0 ? 1 : (dayWeights.cautious[sourceDay] ?? 0));
    return sourceScore === null || weight === 0 ? [] : [{ ...observation, weight, sourceScore }];
  });
  const weightSum = observations.reduce((sum, { weight }) => sum + weight, 0);
  const degreesOfFreedom = weightSum - new Set(observations.flatMap(({ columns }) => columns)).size;
  if (degreesOfFreedom < MIN_DEGREES_OF_FREEDOM) return 0;

  const baselineFit = fitLogisticRegression(observations, new Array<number>(BASELINE_COLUMN_COUNT).fill(0));
  const meanSourceScore =
    observations.reduce((sum, day) => sum + day.weight * day.sourceScore, 0) / weightSum;
  for (const { columns, values, sourceScore } of observations) {
    columns.push(BASELINE_COLUMN_COUNT);
    values.push(sourceScore - meanSourceScore);
  }
  const fullFit = fitLogisticRegression(observations, [...baselineFit.coefficients, 0]);

  const sourceResiduals = listResiduals(listCalendarObservations(source, dayWeights.cautious));
  const inflation = calculateVarianceInflation(
    sourceResiduals,
    listResiduals(observations, fullFit.predictions),
  );
  // Fitting the baseline also inflates the statistic. Bartlett's factor includes that, so the larger of the two applies.
  const correction = Math.max(inflation, weightSum / degreesOfFreedom);
  const devianceReduction = Math.max(baselineFit.deviance - fullFit.deviance, 0) / correction;
  // Ranks vary less than a 0-or-1 outcome does, so their dispersion is estimated, as in a quasi-binomial model.
  const chiSquare =
    target.measure === 'occurrence'
      ? devianceReduction
      : weightSum * Math.log1p(devianceReduction / calculatePearsonChiSquare(observations, fullFit));
  return Math.sign(fullFit.coefficients[BASELINE_COLUMN_COUNT] ?? 0) * Math.sqrt(chiSquare) || 0;
}
