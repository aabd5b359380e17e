import { fitLogisticRegression, predictByLeastSquares } from './logistic-regression';

// A 2 × 2 table: the outcome occurs on 200 of 1,000 unexposed days and on 500 of 1,000 exposed days.
const TABLE = [
  { outcome: 1, weight: 200, columns: [0], values: [1] },
  { outcome: 0, weight: 800, columns: [0], values: [1] },
  { outcome: 1, weight: 500, columns: [0, 1], values: [1, 1] },
  { outcome: 0, weight: 500, columns: [0, 1], values: [1, 1] },
];

it('recovers the odds ratio of a 2 × 2 table', () => {
  const { coefficients } = fitLogisticRegression(TABLE, [0, 0]);

  expect(Math.exp(coefficients[1])).toBeCloseTo(4, 1);
});

it('keeps the deviance finite when the outcome never occurs', () => {
  const { deviance } = fitLogisticRegression([{ outcome: 0, weight: 365, columns: [0], values: [1] }], [0]);

  expect(deviance).toBeLessThan(10);
});

it('predicts the rate of each group by least squares', () => {
  const [unexposedRate, , exposedRate] = predictByLeastSquares(TABLE, 2);

  expect([unexposedRate, exposedRate]).toEqual([expect.closeTo(0.2), expect.closeTo(0.5)]);
});
