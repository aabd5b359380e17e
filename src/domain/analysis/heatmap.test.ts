import * as fc from 'fast-check';

import { calculateHeatmapDays, calculateStepsByCount, getHeatmapRange, listMonthColumns } from './heatmap';

const listSteps = (counts) => counts.map((count) => calculateStepsByCount(counts).get(count));

describe('getHeatmapRange', () => {
  it('ends with a past month', () => {
    expect(getHeatmapRange('2026-12', '2027-01-21', 0)).toEqual({
      startDate: '2026-07-05',
      endDate: '2026-12-31',
    });
  });

  it.each(['2027-01', '2027-06'])('ends today for %s', (month) => {
    expect(getHeatmapRange(month, '2027-01-21', 0).endDate).toBe('2027-01-21');
  });

  it.each([
    [0, '2026-07-26'],
    [1, '2026-07-27'],
    [6, '2026-07-25'],
  ])('starts on week start %i', (weekStart, expectedStartDate) => {
    expect(getHeatmapRange('2027-01', '2027-01-21', weekStart).startDate).toBe(expectedStartDate);
  });
});

describe('calculateStepsByCount', () => {
  it('splits distinct counts into quintiles', () => {
    expect(listSteps([1, 2, 3, 4, 5, 6, 7, 8, 9, 100])).toEqual([1, 1, 2, 2, 3, 3, 4, 4, 5, 5]);
  });

  it('gives step 5 when all counts are equal', () => {
    expect(listSteps([1, 1, 1])).toEqual([5, 5, 5]);
  });

  it('separates a rare high count from a common low one', () => {
    expect(listSteps([1, 1, 1, 1, 1, 1, 1, 1, 1, 2])).toEqual([3, 3, 3, 3, 3, 3, 3, 3, 3, 5]);
  });

  it('never gives a higher count a lower step', () => {
    fc.assert(
      fc.property(fc.array(fc.integer({ min: 1, max: 12 }), { minLength: 1, maxLength: 182 }), (counts) => {
        const steps = listSteps(counts.toSorted((a, b) => a - b));

        expect([1, ...steps, 5]).toEqual([1, ...steps, 5].toSorted());
      }),
    );
  });
});

it('leaves days without entries out of the quintiles', () => {
  const counts = new Map([
    ['2027-01-02', 1],
    ['2027-01-04', 3],
  ]);

  const days = calculateHeatmapDays({ startDate: '2027-01-01', endDate: '2027-01-04' }, counts);

  expect(days.map(({ step }) => step)).toEqual([0, 2, 0, 5]);
});

it('labels the middle week of each month that has two weeks or more', () => {
  const days = calculateHeatmapDays({ startDate: '2026-11-29', endDate: '2027-01-21' }, new Map());

  expect(listMonthColumns(days)).toEqual([
    { month: '2026-12', columnIndex: 2 },
    { month: '2027-01', columnIndex: 6 },
  ]);
});
