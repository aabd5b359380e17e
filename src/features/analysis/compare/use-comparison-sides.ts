import { useMemo } from 'react';

import { calculateSum } from '@/domain/analysis/descriptive-statistics';
import type { Distribution } from '@/domain/analysis/distribution';
import type { ComparisonSeries } from '@/domain/charts/comparison-chart';
import type { RecordType } from '@/domain/record-types/record-type';
import type { TypeYear } from '@/services/analysis/load-type-year';
import { useColors } from '@/ui/theme';

export interface ComparedType extends TypeYear {
  recordType: RecordType;
}

export interface ComparisonSide extends ComparisonSeries {
  name: string;
  entryCount: number;
  distribution: Distribution;
}

/** The second side is dashed, and takes the text colour when both types have the same colour. */
export function useComparisonSides(comparedTypes: readonly ComparedType[]): ComparisonSide[] {
  const { text } = useColors();
  return useMemo(
    () =>
      comparedTypes.map(({ recordType, monthlyCounts, distribution }, index) => {
        const isSecond = index > 0;
        const isColorTaken = isSecond && recordType.color === comparedTypes[0]?.recordType.color;
        return {
          name: recordType.name,
          color: isColorTaken ? text : recordType.color,
          isDashed: isSecond,
          counts: monthlyCounts,
          entryCount: calculateSum(distribution.weekdayCounts),
          distribution,
        };
      }),
    [comparedTypes, text],
  );
}
