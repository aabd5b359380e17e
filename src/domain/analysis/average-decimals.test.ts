import { getAverageDecimals } from './average-decimals';

it.each([
  [[65, 66], 1],
  [[65, 66.4], 1],
  [[-0.25, 3], 2],
  [[0.001, 0.5], 3],
])('shows the average of %j with %i decimals', (values, expectedDecimals) => {
  expect(getAverageDecimals(values)).toBe(expectedDecimals);
});
