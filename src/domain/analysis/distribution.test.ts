import { calculateDistribution, findPeakIndex } from './distribution';

it('orders weekdays from the week start', () => {
  const distribution = calculateDistribution([{ weekday: 0, hour: 8, entryCount: 2 }], 1);

  expect(distribution.weekdayCounts).toEqual([0, 0, 0, 0, 0, 0, 2]);
});

it('counts an entry without a time on its weekday only', () => {
  expect(calculateDistribution([{ weekday: 1, hour: null, entryCount: 1 }], 1)).toMatchObject({
    weekdayCounts: [1, 0, 0, 0, 0, 0, 0],
    timeOfDayCounts: [0, 0, 0, 0],
    untimedEntryCount: 1,
  });
});

describe('findPeakIndex', () => {
  it('finds the one highest count', () => {
    expect(findPeakIndex([1, 3, 1, 0])).toBe(1);
  });

  it('finds none in a tie', () => {
    expect(findPeakIndex([3, 3, 1, 0])).toBeNull();
  });

  it('finds none in fewer than five entries', () => {
    expect(findPeakIndex([0, 4, 0, 0])).toBeNull();
  });
});
