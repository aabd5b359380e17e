import * as fc from 'fast-check';

import { getAnalysisRange } from '@/domain/analysis/analysis-range';
import { dateWindowArbitrary, shiftDate } from '@test/analysis-arbitraries';
import { buildEntry, buildRecordType } from '@test/builders';
import { createTestContext } from '@test/create-test-context';

import { loadRangeStatistics } from './load-range-statistics';

const weight = buildRecordType({ name: 'Weight', kind: 'number', unit: 'kg' });
const ALL_TIME = getAnalysisRange('all-time', '2027-01');

async function loadStatistics(entries, overrides = {}) {
  const context = await createTestContext({ recordTypes: [weight], entries });
  const statistics = await loadRangeStatistics(context, {
    typeId: weight.id,
    range: getAnalysisRange('month', '2027-01'),
    today: '2027-01-21',
    weekStart: 0,
    ...overrides,
  });
  await context.database.destroy();
  return statistics;
}

function buildDailyEntries(startDate, dayCount) {
  return Array.from({ length: dayCount }, (_, index) =>
    buildEntry(weight, shiftDate(startDate, index), { value: index }),
  );
}

it('has no value statistics for a range without entries', async () => {
  expect(await loadStatistics([buildEntry(weight, '2026-12-31')])).toMatchObject({
    entryCount: 0,
    values: null,
  });
});

it('sums 0.1 and 0.2 to 0.3', async () => {
  const { values } = await loadStatistics(
    [0.1, 0.2].map((value) => buildEntry(weight, '2027-01-05', { value })),
  );

  expect(values.sum).toBe(0.3);
});

it.each([
  ['04:59', [0, 0, 0, 1]],
  ['05:00', [1, 0, 0, 0]],
  ['11:59', [1, 0, 0, 0]],
  ['12:00', [0, 1, 0, 0]],
  ['16:59', [0, 1, 0, 0]],
  ['17:00', [0, 0, 1, 0]],
  ['20:59', [0, 0, 1, 0]],
  ['21:00', [0, 0, 0, 1]],
  ['00:00', [0, 0, 0, 1]],
])('counts %s as %j in morning, afternoon, evening and night', async (time, expectedCounts) => {
  const { distribution } = await loadStatistics([buildEntry(weight, '2027-01-05', { time })]);

  expect(distribution.timeOfDayCounts).toEqual(expectedCounts);
});

describe('latest value', () => {
  it('goes by date, then time, then createdAt', async () => {
    const { values } = await loadStatistics([
      buildEntry(weight, '2027-01-06', { value: 1, time: '09:00', createdAt: '2027-01-06T12:00:00.000Z' }),
      buildEntry(weight, '2027-01-06', { value: 2, time: '09:00', createdAt: '2027-01-06T11:00:00.000Z' }),
      buildEntry(weight, '2027-01-06', { value: 3, time: '08:00', createdAt: '2027-01-07T00:00:00.000Z' }),
      buildEntry(weight, '2027-01-05', { value: 4, time: '23:00', createdAt: '2027-01-08T00:00:00.000Z' }),
    ]);

    expect(values.latest).toEqual({ date: '2027-01-06', value: 1 });
  });

  it('is null when the range has only future entries', async () => {
    const { values } = await loadStatistics([
      buildEntry(weight, '2026-12-20'),
      buildEntry(weight, '2027-01-22'),
    ]);

    expect(values.latest).toBeNull();
  });
});

describe('trend', () => {
  it('averages the entries of a day', async () => {
    const { values } = await loadStatistics(
      [64, 66].map((value) => buildEntry(weight, '2027-01-05', { value })),
    );

    expect(values.trend.points).toEqual([
      { startDate: '2027-01-05', endDate: '2027-01-05', average: 65, entryCount: 2 },
    ]);
  });

  it.each([
    [0, '2026-01-03'],
    [1, '2026-01-04'],
    [6, '2026-01-02'],
  ])('ends the first week of a long trend before week start %i', async (weekStart, expectedEndDate) => {
    const { values } = await loadStatistics(buildDailyEntries('2026-01-01', 100), {
      range: ALL_TIME,
      weekStart,
    });

    expect(values.trend.points[0].endDate).toBe(expectedEndDate);
  });

  it('has one point per month over ten years', async () => {
    const { values } = await loadStatistics(buildDailyEntries('2017-01-01', 3652), { range: ALL_TIME });

    expect(values.trend.points).toHaveLength(120);
  });

  it('has one point per year over twenty years', async () => {
    const { values } = await loadStatistics(buildDailyEntries('2007-01-01', 7305), { range: ALL_TIME });

    expect(values.trend.points).toHaveLength(20);
  });
});

describe('across DST changes, leap days and year ends', () => {
  const scenarios = dateWindowArbitrary.chain((dates) => {
    const entry = fc
      .tuple(
        fc.constantFrom(...dates),
        fc.option(fc.nat(1439).map((minute) => new Date(minute * 60_000).toISOString().slice(11, 16))),
        fc.integer({ min: -1e9, max: 1e9 }),
      )
      .map(([date, time, thousandths]) => buildEntry(weight, date, { time, value: thousandths / 1000 }));
    return fc.array(entry, { minLength: 10, maxLength: 40 }).map((entries) => {
      const range = { startDate: dates[3], endDate: dates[21] };
      const rangeEntries = entries.filter(({ startDate }) => dates.slice(3, 22).includes(startDate));
      return { entries, range, rangeEntries };
    });
  });

  it('has the value figures of a direct calculation', async () => {
    await fc.assert(
      fc.asyncProperty(scenarios, async ({ entries, range, rangeEntries }) => {
        fc.pre(rangeEntries.length > 0);
        const rangeValues = rangeEntries.map(({ value }) => value);
        const sum = rangeValues.reduce((total, value) => total + value);

        expect((await loadStatistics(entries, { range })).values).toMatchObject({
          sum: expect.closeTo(sum, 5),
          average: expect.closeTo(sum / rangeValues.length, 5),
          minimum: Math.min(...rangeValues),
          maximum: Math.max(...rangeValues),
        });
      }),
    );
  });

  it('has the day and time counts of a direct count', async () => {
    const isInBucket = [
      (time) => time >= '05:00' && time < '12:00',
      (time) => time >= '12:00' && time < '17:00',
      (time) => time >= '17:00' && time < '21:00',
      (time) => time !== null && (time >= '21:00' || time < '05:00'),
    ];

    await fc.assert(
      fc.asyncProperty(scenarios, async ({ entries, range, rangeEntries }) => {
        const timesByWeekday = [0, 1, 2, 3, 4, 5, 6].map((weekday) =>
          rangeEntries
            .filter(({ startDate }) => new Date(startDate).getUTCDay() === weekday)
            .map(({ time }) => time),
        );

        expect((await loadStatistics(entries, { range })).distribution).toMatchObject({
          weekdayCounts: timesByWeekday.map((times) => times.length),
          gridCounts: isInBucket.map((predicate) =>
            timesByWeekday.map((times) => times.filter(predicate).length),
          ),
          untimedEntryCount: rangeEntries.filter(({ time }) => time === null).length,
        });
      }),
    );
  });
});
