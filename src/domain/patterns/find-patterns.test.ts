import * as fc from 'fast-check';

import { addDays, getWeekday, listDatesInRange } from '@/domain/dates/local-date';
import { createRandom, drawNormal } from '@test/data/random';
import { simulateSeries } from '@test/data/simulated-series';

import { findPatterns } from './find-patterns';
import { getPatternWindow } from './pattern';

const TODAY = '2027-01-21';
const DATES = listDatesInRange(getPatternWindow(TODAY));

let random;
beforeEach(() => {
  random = createRandom(1);
});

/** `getProbability` receives each date and its index in the window. */
function drawCounts(typeId, getProbability) {
  const dates = DATES.filter((date, day) => random() < getProbability(date, day));
  return { typeId, kind: 'count', valuesByDate: new Map(dates.map((date) => [date, 1])) };
}

/** A null from `getValue` leaves the day missing. */
function buildNumbers(typeId, getValue) {
  const values = DATES.map((date, day) => [date, getValue(date, day)]).filter(([, value]) => value !== null);
  return { typeId, kind: 'number', valuesByDate: new Map(values) };
}

function isLoggedBefore(series, date, lagDays) {
  return series.valuesByDate.has(addDays(date, -lagDays));
}

describe('a real effect', () => {
  it.each([0, 1, 2])('is reported once, at lag %i', (lagDays) => {
    const wine = drawCounts('wine', () => 0.35);
    const headache = drawCounts('headache', (date) => (isLoggedBefore(wine, date, lagDays) ? 0.6 : 0.05));

    expect(findPatterns([headache, wine], TODAY)).toMatchObject([
      { sourceTypeId: 'wine', targetTypeId: 'headache', lagDays, direction: 'higher' },
    ]);
  });

  it('is reported for two types that always occur together', () => {
    const walk = drawCounts('walk', () => 0.3);

    const patterns = findPatterns(
      [walk, { ...walk, typeId: 'stretching' }, drawCounts('coffee', () => 0.2)],
      TODAY,
    );

    expect(patterns).toMatchObject([{ sourceTypeId: 'walk', targetTypeId: 'stretching', lagDays: 0 }]);
  });

  it('is reported when the target is less common', () => {
    const walk = drawCounts('walk', () => 0.5);
    const headache = drawCounts('headache', (date) => (isLoggedBefore(walk, date, 1) ? 0.05 : 0.45));

    expect(findPatterns([walk, headache], TODAY)).toMatchObject([{ lagDays: 1, direction: 'lower' }]);
  });

  it('is reported for a number target that has a trend', () => {
    const pizza = drawCounts('pizza', () => 0.3);
    const weight = buildNumbers(
      'weight',
      (date, day) => 70 - day / 200 + Number(isLoggedBefore(pizza, date, 1)) + drawNormal(random) / 2,
    );

    expect(findPatterns([pizza, weight], TODAY)).toMatchObject([
      { targetTypeId: 'weight', lagDays: 1, direction: 'higher', targetMeasure: 'amount' },
    ]);
  });

  it('is reported for a number source, with the value that splits its days', () => {
    const sleep = buildNumbers('sleep', () => (random() < 0.6 ? 8 : 6));
    const headache = drawCounts('headache', (date) =>
      sleep.valuesByDate.get(addDays(date, -1)) === 6 ? 0.5 : 0.08,
    );

    expect(findPatterns([sleep, headache], TODAY)).toMatchObject([
      { sourceTypeId: 'sleep', direction: 'lower', sourceThreshold: 6 },
    ]);
  });

  it('is reported for the count of a type that is logged every day', () => {
    const coffee = { ...buildNumbers('coffee', () => (random() < 0.5 ? 4 : 2)), kind: 'count' };
    const headache = drawCounts('headache', (date) =>
      coffee.valuesByDate.get(addDays(date, -1)) === 4 ? 0.5 : 0.08,
    );

    expect(findPatterns([coffee, headache], TODAY)).toMatchObject([
      { sourceTypeId: 'coffee', sourceThreshold: 2 },
    ]);
  });

  it('comes with the days behind both rates', () => {
    const wine = drawCounts('wine', () => 0.3);
    const headache = drawCounts('headache', (date) => Number(isLoggedBefore(wine, date, 1)));

    const [{ exposed, unexposed }] = findPatterns([wine, headache], TODAY);

    expect([exposed.mean, unexposed.mean]).toEqual([1, 0]);
    expect(exposed.days.map(({ date }) => date)).toEqual([...headache.valuesByDate.keys()]);
  });
});

describe('no pattern is reported', () => {
  const drawTypes = (typeCount, getProbability) =>
    Array.from({ length: typeCount }, (_, index) => drawCounts(String(index), getProbability));

  it('for a rhythm on any weekdays', () => {
    const series = drawTypes(3, (date) => ([2, 4].includes(getWeekday(date)) ? 0.85 : 0.1));

    expect(findPatterns(series, TODAY)).toEqual([]);
  });

  it('for types that become more common together', () => {
    expect(
      findPatterns(
        drawTypes(3, (_, day) => 0.05 + day / 450),
        TODAY,
      ),
    ).toEqual([]);
  });

  it('for types that start on the same day', () => {
    expect(
      findPatterns(
        drawTypes(3, (_, day) => (day > 200 ? 0.6 : 0)),
        TODAY,
      ),
    ).toEqual([]);
  });

  it.each([3, 12])('for %i types when 40% of days were skipped', (typeCount) => {
    const isSkipped = DATES.map(() => random() < 0.4);

    expect(
      findPatterns(
        drawTypes(typeCount, (_, day) => (isSkipped[day] ? 0 : 0.6)),
        TODAY,
      ),
    ).toEqual([]);
  });

  it('for two daily types that are skipped on the same days', () => {
    const isSkipped = DATES.map(() => random() < 0.15);

    expect(
      findPatterns(
        drawTypes(2, (_, day) => Number(!isSkipped[day])),
        TODAY,
      ),
    ).toEqual([]);
  });

  it('for two long periods that overlap', () => {
    const trip = drawCounts('trip', (_, day) => Number(day >= 100 && day < 114));
    const cold = drawCounts('cold', (_, day) => Number(day >= 102 && day < 113));

    expect(findPatterns([trip, cold, buildNumbers('weight', () => drawNormal(random))], TODAY)).toEqual([]);
  });

  it('for two numbers that follow random walks', () => {
    const series = ['weight', 'pulse'].map((typeId) => {
      let level = 0;
      return buildNumbers(typeId, () => (level += drawNormal(random)));
    });

    expect(findPatterns(series, TODAY)).toEqual([]);
  });

  it('for a number that is only measured on the days of another type', () => {
    const gym = drawCounts('gym', () => 0.4);
    const weight = buildNumbers('weight', (date) =>
      gym.valuesByDate.has(date) ? 70 + drawNormal(random) : null,
    );

    expect(findPatterns([gym, weight], TODAY)).toEqual([]);
  });

  it.each([
    ['before the window', addDays(TODAY, 365)],
    ['after today', addDays(TODAY, -365)],
  ])('for an effect %s', (_, today) => {
    const series = simulateSeries({ seed: 1, typeCount: 3, today: TODAY, effectLagDays: 1 });

    expect(findPatterns(series, today)).toEqual([]);
  });
});

it('returns finite figures and one pattern per pair for any input', () => {
  const arbitraryValues = fc.array(fc.option(fc.integer({ min: 0, max: 3 })), {
    minLength: 1,
    maxLength: 40,
  });
  const arbitraryType = fc.record({
    kind: fc.constantFrom('count', 'number'),
    repeatedValues: arbitraryValues,
  });
  fc.assert(
    fc.property(fc.array(arbitraryType, { maxLength: 4 }), (types) => {
      const series = types.map(({ kind, repeatedValues }, index) => ({
        ...buildNumbers(String(index), (_, day) => repeatedValues[day % repeatedValues.length]),
        kind,
      }));

      const patterns = findPatterns(series, TODAY);

      const pairs = patterns.map(({ sourceTypeId, targetTypeId }) =>
        [sourceTypeId, targetTypeId].sort().join(),
      );
      expect(new Set(pairs).size).toBe(patterns.length);
      expect(patterns.every(({ exposed, unexposed }) => Number.isFinite(exposed.mean - unexposed.mean))).toBe(
        true,
      );
    }),
    { numRuns: 30 },
  );
});
