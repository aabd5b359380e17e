import { listDatesInRange, type LocalDate } from '@/domain/dates/local-date';
import { type DailySeries, getPatternWindow, type LagDays, WINDOW_DAYS } from '@/domain/patterns/pattern';

import { createRandom, drawInteger, drawNormal, type Random } from './random';

export const CONFOUNDERS = ['weekly rhythm', 'drift', 'late start', 'runs', 'skipped days'] as const;
export type Confounder = (typeof CONFOUNDERS)[number];

export interface SimulationOptions {
  seed: number;
  typeCount: number;
  today: LocalDate;
  confounders?: readonly Confounder[];
  /** Type "0", on 30% of days, multiplies the odds of type "1", otherwise on 15% of days, by 5 after this lag. */
  effectLagDays?: LagDays;
  /** Makes every third type a number type. */
  hasNumberTypes?: boolean;
}

const EFFECT_RATES = [0.3, 0.15];
const EFFECT_LOG_ODDS = Math.log(5);

function drawUniform(random: Random, minimum: number, maximum: number): number {
  return minimum + random() * (maximum - minimum);
}

function mapDays<Value>(getValue: (day: number) => Value): Value[] {
  return Array.from({ length: WINDOW_DAYS }, (_, day) => getValue(day));
}

/** Log-odds per day: two busy days a week, or a level for each weekday. */
function drawWeeklyRhythm(random: Random): number[] {
  const hasWeekend = random() < 0.5;
  const strength = drawUniform(random, 1, 2);
  const levels = [0, 1, 2, 3, 4, 5, 6].map((weekday) =>
    hasWeekend ? strength * (Number(weekday < 2) - 2 / 7) : (strength / 2) * drawNormal(random),
  );
  return mapDays((day) => levels[day % 7] ?? 0);
}

/** Log-odds per day: a trend, a step or a season. */
function drawDrift(random: Random): number[] {
  const strength = drawUniform(random, 0.5, 1.2);
  const stepDay = drawInteger(random, 90, 270);
  const periodDays = drawUniform(random, 120, 365);
  const form = random();
  return mapDays((day) => {
    if (form < 1 / 3) return strength * ((2 * day) / WINDOW_DAYS - 1);
    if (form < 2 / 3) return day < stepDay ? -strength : strength;
    return strength * Math.sin((2 * Math.PI * (day - stepDay)) / periodDays);
  });
}

/** 10% to 25% of days, singly or in breaks of about 4 or 10 days. */
function drawSkippedDays(random: Random): boolean[] {
  const share = drawUniform(random, 0.1, 0.25);
  const redrawProbability = [1, 0.3, 0.12][drawInteger(random, 0, 2)] ?? 1;
  let isSkipped = false;
  return mapDays(() => {
    if (random() < redrawProbability) isSkipped = random() < share;
    return isSkipped;
  });
}

/** A year of types that are unrelated, except through `confounders` and the optional effect. Each seed draws its own form and strength of each confounder. */
export function simulateSeries(options: SimulationOptions): DailySeries[] {
  const { seed, typeCount, today, confounders = [], effectLagDays, hasNumberTypes } = options;
  const random = createRandom(seed);
  const dates = listDatesInRange(getPatternWindow(today));
  const rhythm = confounders.includes('weekly rhythm') ? drawWeeklyRhythm(random) : [];
  const drift = confounders.includes('drift') ? drawDrift(random) : [];
  const isSkipped = confounders.includes('skipped days') ? drawSkippedDays(random) : [];
  const lateStartDay = confounders.includes('late start') ? drawInteger(random, 90, 180) : 0;
  const runLogOdds = confounders.includes('runs') ? drawUniform(random, 1, 2.5) : 0;
  const sourceDays: boolean[] = [];

  return Array.from({ length: typeCount }, (_, typeIndex): DailySeries => {
    const kind = hasNumberTypes && typeIndex % 3 === 2 ? 'number' : 'count';
    const rate =
      (effectLagDays === undefined ? undefined : EFFECT_RATES[typeIndex]) ?? drawUniform(random, 0.1, 0.5);
    const startDay = random() < 0.4 ? lateStartDay : 0;
    const valuesByDate = new Map<LocalDate, number>();
    let previousDeviation = 0;
    dates.forEach((date, day) => {
      const isExposed = typeIndex === 1 && effectLagDays !== undefined && sourceDays[day - effectLagDays];
      const shift = (rhythm[day] ?? 0) + (drift[day] ?? 0) + (isExposed ? EFFECT_LOG_ODDS : 0);
      const isRecorded = day >= startDay && !isSkipped[day];
      if (kind === 'number') {
        previousDeviation = (runLogOdds / 2.6) * previousDeviation + drawNormal(random);
        if (isRecorded && random() < 0.7) valuesByDate.set(date, 70 + shift + previousDeviation);
        return;
      }
      const odds = (rate / (1 - rate)) * Math.exp(shift + runLogOdds * previousDeviation);
      const hasHappened = random() < odds / (1 + odds);
      previousDeviation = Number(hasHappened) - rate;
      if (typeIndex === 0) sourceDays.push(hasHappened);
      if (hasHappened && isRecorded) valuesByDate.set(date, 1);
    });
    return { typeId: String(typeIndex), kind, valuesByDate };
  });
}
