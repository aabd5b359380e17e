export function calculateSum(values: readonly number[]): number {
  return values.reduce((sum, value) => sum + value, 0);
}

/** NaN when `values` is empty. */
export function calculateMean(values: readonly number[]): number {
  return calculateSum(values) / values.length;
}

/** The sample standard deviation, with n − 1 degrees of freedom. */
export function calculateStandardDeviation(values: readonly number[]): number {
  const mean = calculateMean(values);
  return Math.sqrt(calculateSum(values.map((value) => (value - mean) ** 2)) / (values.length - 1));
}

/** Interpolates at rank `probability` × (n + 1), so that a new value falls below the result with that probability. */
export function calculateQuantile(values: readonly number[], probability: number): number {
  const sorted = [...values].sort((a, b) => a - b);
  const position = Math.min(Math.max(probability * (sorted.length + 1) - 1, 0), sorted.length - 1);
  const lower = sorted[Math.floor(position)] ?? NaN;
  const upper = sorted[Math.ceil(position)] ?? NaN;
  return lower + (upper - lower) * (position % 1);
}

export function calculateMedian(values: readonly number[]): number {
  return calculateQuantile(values, 0.5);
}
