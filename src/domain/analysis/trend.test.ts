import { toEpochDay } from '@/domain/dates/local-date';

import { findNearestPointIndex, selectTrendResolution } from './trend';

it.each([
  ['day', '2027-01-01', 21],
  ['day', '2017-01-01', 40],
  ['week', '2026-02-01', 300],
  ['month', '2017-01-01', 3000],
  ['year', '1990-01-01', 3000],
])('selects %s resolution from %s with %i dates', (expectedResolution, startDate, dateCount) => {
  expect(selectTrendResolution({ startDate, endDate: '2027-01-21' }, dateCount)).toBe(expectedResolution);
});

it('finds the point nearest in time', () => {
  const points = ['2027-01-01', '2027-01-02', '2027-01-20'].map((date) => ({
    startDate: date,
    endDate: date,
  }));

  expect(findNearestPointIndex(points, toEpochDay('2027-01-10'))).toBe(1);
});
