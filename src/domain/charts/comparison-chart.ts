import {
  buildIndexAxis,
  buildBaseOption,
  buildValueAxis,
  type ChartOption,
  type ChartTheme,
} from './chart-option';

export interface ComparisonSeries {
  /** Null leaves a gap in the line. */
  counts: readonly (number | null)[];
  color: string;
  /** A dashed line also has diamonds in place of circles, so that two series differ without colour. */
  isDashed: boolean;
}

export interface ComparisonChartData {
  monthCount: number;
  series: readonly ComparisonSeries[];
  selectedIndex: number | null;
}

export function buildComparisonChartOption(data: ComparisonChartData, theme: ChartTheme): ChartOption {
  const { monthCount, series, selectedIndex } = data;
  return {
    ...buildBaseOption({ top: 10, bottom: 8, horizontal: 0 }),
    xAxis: buildIndexAxis(monthCount, { inverse: theme.isRtl }),
    yAxis: buildValueAxis(theme, { minInterval: 1, includesZero: true }),
    series: series.map(({ counts, color, isDashed }) => ({
      type: 'line',
      clip: false,
      showAllSymbol: true,
      symbol: isDashed ? 'diamond' : 'circle',
      itemStyle: { color },
      lineStyle: { width: 2.5, join: 'round', type: isDashed ? [5, 4] : 'solid' },
      // A circle is larger than a diamond, so that both show where the counts are equal.
      data: counts.map((count, index) => ({
        value: count,
        symbolSize: (isDashed ? 8 : 9) * (index === selectedIndex ? 1.7 : 1),
      })),
    })),
  };
}
