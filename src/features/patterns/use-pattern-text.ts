import { plural } from '@lingui/core/macro';
import { useLingui } from '@lingui/react/macro';

import { MAX_VALUE_DECIMALS } from '@/domain/entries/entry';
import type { DayGroup, Pattern } from '@/domain/patterns/pattern';
import type { RecordType } from '@/domain/record-types/record-type';
import { useFormat } from '@/i18n/localization-context';

export interface PatternWithTypes {
  pattern: Pattern;
  sourceType: RecordType;
  targetType: RecordType;
}

export interface GroupText {
  /** "Day after Wine" */
  label: string;
  /** "26 of 54", or "average of 54 days". */
  dayCount: string;
  /** "48%", or "65.2 kg". */
  mean: string;
}

export interface PatternText {
  sentence: string;
  exposed: GroupText;
  unexposed: GroupText;
}

/** Null when one of the types was deleted after the pattern was found. */
export function attachTypes(pattern: Pattern, recordTypes: readonly RecordType[]): PatternWithTypes | null {
  const sourceType = recordTypes.find(({ id }) => id === pattern.sourceTypeId);
  const targetType = recordTypes.find(({ id }) => id === pattern.targetTypeId);
  return sourceType && targetType ? { pattern, sourceType, targetType } : null;
}

/** The fewest decimals, from 1, at which the two averages differ. */
function selectDecimalCount({ exposed, unexposed }: Pattern): number {
  const isDistinct = (count: number): boolean =>
    exposed.mean.toFixed(count) !== unexposed.mean.toFixed(count);
  return [1, 2].find(isDistinct) ?? MAX_VALUE_DECIMALS;
}

export function usePatternText({ pattern, sourceType, targetType }: PatternWithTypes): PatternText {
  const { t } = useLingui();
  const format = useFormat();
  const { lagDays, direction, sourceThreshold, targetMeasure } = pattern;

  const describeSource = (): string => {
    const typeName = sourceType.name;
    if (sourceThreshold === null || (sourceType.kind === 'count' && sourceThreshold === 0)) return typeName;
    const value = format.quantity(sourceThreshold, sourceType.unit);
    return t({
      message: `${typeName} above ${value}`,
      comment: 'Such as "Sleep above 7 h". Fills {source} in a pattern',
    });
  };
  const source = describeSource();
  const target = targetType.name;

  // Each list is indexed by lagDays. A sentence says what goes together, and never why.
  const sentences = {
    occurrence: {
      higher: [
        t`${target} is more common on days with ${source}`,
        t`${target} is more common the day after ${source}`,
        t`${target} is more common two days after ${source}`,
      ],
      lower: [
        t`${target} is less common on days with ${source}`,
        t`${target} is less common the day after ${source}`,
        t`${target} is less common two days after ${source}`,
      ],
    },
    amount: {
      higher: [
        t`${target} is higher on days with ${source}`,
        t`${target} is higher the day after ${source}`,
        t`${target} is higher two days after ${source}`,
      ],
      lower: [
        t`${target} is lower on days with ${source}`,
        t`${target} is lower the day after ${source}`,
        t`${target} is lower two days after ${source}`,
      ],
    },
  } as const;
  const exposedLabels = [
    t`Days with ${source}`,
    t`Day after ${source}`,
    t`Two days after ${source}`,
  ] as const;

  const describeGroup = (label: string, { days, mean }: DayGroup): GroupText => {
    if (targetMeasure === 'amount') {
      const dayCount = days.length;
      return {
        label,
        dayCount: t`${plural(dayCount, { one: 'average of # day', other: 'average of # days' })}`,
        mean: format.quantity(Number(mean.toFixed(selectDecimalCount(pattern))), targetType.unit),
      };
    }
    const amount = format.number(days.filter(({ value }) => value > 0).length);
    const total = format.number(days.length);
    return { label, dayCount: t`${amount} of ${total}`, mean: format.percent(mean) };
  };

  return {
    sentence: sentences[targetMeasure][direction][lagDays],
    exposed: describeGroup(exposedLabels[lagDays], pattern.exposed),
    unexposed: describeGroup(t`Other days`, pattern.unexposed),
  };
}
