import { calculateMean, calculateMedian } from '@/domain/analysis/descriptive-statistics';

import type { DayWeights, Hypothesis } from './hypothesis';
import type { DayComparison, DayGroup, TargetDay } from './pattern';
import type { Timeline } from './timeline';

const MIN_SHOWN_DAY_WEIGHT = 0.4;

/** The median, or the value below it when many values equal the median and that splits them more evenly. */
function findSplitValue(values: readonly number[]): number {
  const median = calculateMedian(values);
  const lowerValues = values.filter((value) => value < median);
  const higherCount = values.filter((value) => value > median).length;
  return Math.max(
    ...(lowerValues.length > higherCount ? lowerValues : values.filter((value) => value <= median)),
  );
}

function createDayGroup(days: readonly TargetDay[]): DayGroup {
  return {
    days: days.map(({ date, value }) => ({ date, value })),
    mean: calculateMean(days.map(({ value }) => value)),
  };
}

/** The unadjusted figures that a card shows. Days that were most likely skipped are left out. */
export function compareDays(
  { source, target, lagDays }: Hypothesis,
  timeline: Timeline,
  dayWeights: DayWeights,
): DayComparison {
  const isShown = (day: number): boolean =>
    Math.max(dayWeights.estimated[day] ?? 0, dayWeights.cautious[day] ?? 0) >= MIN_SHOWN_DAY_WEIGHT;
  const days = timeline.dates.flatMap((date, day) => {
    const value = target.values[day] ?? null;
    const sourceValue = source.values[day - lagDays] ?? null;
    const isKnown = value !== null && sourceValue !== null && isShown(day) && isShown(day - lagDays);
    return isKnown ? [{ date, value, sourceValue }] : [];
  });
  const sourceThreshold =
    source.measure === 'amount' ? findSplitValue(days.map((day) => day.sourceValue)) : null;
  return {
    sourceThreshold,
    targetMeasure: target.measure,
    exposed: createDayGroup(days.filter((day) => day.sourceValue > (sourceThreshold ?? 0))),
    unexposed: createDayGroup(days.filter((day) => day.sourceValue <= (sourceThreshold ?? 0))),
  };
}
