// A weak ridge penalty keeps a coefficient finite when, for example, a type never occurs on Sundays.
const RIDGE_PENALTY = 0.1;
const MAX_ITERATION_COUNT = 25;
const MAX_STEP = 2;
const CONVERGED_STEP = 0.02;

export interface Observation {
  /** From 0 to 1. */
  outcome: number;
  weight: number;
  /** The non-zero predictors, as parallel arrays in ascending column order. */
  columns: number[];
  values: number[];
}

export interface RegressionFit {
  coefficients: number[];
  /** The fitted outcome of each observation. */
  predictions: number[];
  /** −2 × the penalized log-likelihood. */
  deviance: number;
}

/** Solves `matrix` × result = `vector` by Cholesky decomposition. It reads and overwrites the lower triangle. */
function solvePositiveDefinite(matrix: readonly number[][], vector: readonly number[]): number[] {
  const result = [...vector];
  matrix.forEach((row, rowIndex) => {
    let remainder = result[rowIndex] ?? 0;
    for (let column = 0; column <= rowIndex; column += 1) {
      const pivotRow = matrix[column] ?? [];
      let value = row[column] ?? 0;
      for (let index = 0; index < column; index += 1) value -= (row[index] ?? 0) * (pivotRow[index] ?? 0);
      row[column] = column === rowIndex ? Math.sqrt(value) : value / (pivotRow[column] ?? 1);
      if (column < rowIndex) remainder -= (row[column] ?? 0) * (result[column] ?? 0);
    }
    result[rowIndex] = remainder / (row[rowIndex] ?? 1);
  });
  for (let rowIndex = matrix.length - 1; rowIndex >= 0; rowIndex -= 1) {
    const row = matrix[rowIndex] ?? [];
    const value = (result[rowIndex] ?? 0) / (row[rowIndex] ?? 1);
    result[rowIndex] = value;
    for (let column = 0; column < rowIndex; column += 1) {
      result[column] = (result[column] ?? 0) - (row[column] ?? 0) * value;
    }
  }
  return result;
}

function predictLogOdds({ columns, values }: Observation, coefficients: readonly number[]): number {
  let logOdds = 0;
  for (let index = 0; index < columns.length; index += 1) {
    logOdds += (coefficients[columns[index] ?? 0] ?? 0) * (values[index] ?? 0);
  }
  return logOdds;
}

function predictOutcome(observation: Observation, coefficients: readonly number[]): number {
  return 1 / (1 + Math.exp(-predictLogOdds(observation, coefficients)));
}

function calculateNewtonStep(
  observations: readonly Observation[],
  coefficients: readonly number[],
): number[] {
  const gradient = coefficients.map((coefficient) => -RIDGE_PENALTY * coefficient);
  const hessian = coefficients.map((_, rowIndex) => [...new Array<number>(rowIndex).fill(0), RIDGE_PENALTY]);
  for (const observation of observations) {
    const { outcome, weight, columns, values } = observation;
    const prediction = predictOutcome(observation, coefficients);
    const curvature = weight * prediction * (1 - prediction);
    for (let first = 0; first < columns.length; first += 1) {
      const rowIndex = columns[first] ?? 0;
      const value = values[first] ?? 0;
      const row = hessian[rowIndex] ?? [];
      gradient[rowIndex] = (gradient[rowIndex] ?? 0) + weight * (outcome - prediction) * value;
      for (let second = 0; second <= first; second += 1) {
        const column = columns[second] ?? 0;
        row[column] = (row[column] ?? 0) + curvature * value * (values[second] ?? 0);
      }
    }
  }
  return solvePositiveDefinite(hessian, gradient);
}

/** The fitted outcomes of weighted least squares, which is the first Newton step from zero on a tangent of slope 1/4. */
export function predictByLeastSquares(observations: readonly Observation[], columnCount: number): number[] {
  const coefficients = calculateNewtonStep(observations, new Array<number>(columnCount).fill(0));
  return observations.map((observation) => 0.5 + predictLogOdds(observation, coefficients) / 4);
}

/** Weighted ridge logistic regression by Newton's method. `initialCoefficients` has one element per column. */
export function fitLogisticRegression(
  observations: readonly Observation[],
  initialCoefficients: readonly number[],
): RegressionFit {
  let coefficients = [...initialCoefficients];
  for (let iteration = 0; iteration < MAX_ITERATION_COUNT; iteration += 1) {
    const step = calculateNewtonStep(observations, coefficients);
    const largestStep = Math.max(...step.map(Math.abs));
    const damping = Math.min(MAX_STEP / largestStep, 1);
    coefficients = coefficients.map((coefficient, column) => coefficient + damping * (step[column] ?? 0));
    if (largestStep < CONVERGED_STEP) break;
  }

  let deviance = coefficients.reduce((sum, coefficient) => sum + RIDGE_PENALTY * coefficient ** 2, 0);
  const predictions = observations.map((observation) => {
    const { outcome, weight } = observation;
    const prediction = predictOutcome(observation, coefficients);
    deviance -= 2 * weight * (outcome * Math.log(prediction) + (1 - outcome) * Math.log(1 - prediction));
    return prediction;
  });
  return { coefficients, predictions, deviance };
}
