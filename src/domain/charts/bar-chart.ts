import { buildAxisStyle, buildBaseOption, type ChartOption, type ChartTheme } from './chart-option';

const MUTED_OPACITY = 0.45;

export interface BarChartData {
  /** Without it, the chart has no category labels. */
  labels?: readonly string[];
  counts: readonly number[];
  color: string;
  /** The other bars are muted. With null, none is. */
  emphasizedIndex: number | null;
  /** The top of the scale, for charts that share one. Defaults to the highest of `counts`. */
  maxCount?: number;
}

export function buildBarChartOption(data: BarChartData, theme: ChartTheme): ChartOption {
  const { labels, counts, color, emphasizedIndex, maxCount = Math.max(...counts) } = data;
  const axisStyle = buildAxisStyle(theme);
  return {
    ...buildBaseOption({ top: theme.fontSize * 2, bottom: 0, horizontal: 0 }),
    xAxis: {
      ...axisStyle,
      type: 'category',
      show: labels !== undefined,
      data: counts.map((_, index) => labels?.[index] ?? ''),
      inverse: theme.isRtl,
      axisLabel: { ...axisStyle.axisLabel, interval: 0 },
    },
    yAxis: { type: 'value', show: false, min: 0, max: Math.max(maxCount, 1) },
    series: {
      type: 'bar',
      barCategoryGap: '36%',
      barMaxWidth: 36,
      barMinHeight: 3,
      label: { show: true, position: 'top', fontSize: theme.fontSize, opacity: 1 },
      data: counts.map((count, index) => ({
        value: count,
        label: {
          formatter: () => theme.formatNumber(count),
          color: index === emphasizedIndex ? theme.textColor : theme.labelColor,
          fontWeight: index === emphasizedIndex ? 'bold' : 'normal',
        },
        itemStyle: {
          borderRadius: 7,
          color: count === 0 ? theme.gridLineColor : color,
          opacity: count === 0 || emphasizedIndex === null || index === emphasizedIndex ? 1 : MUTED_OPACITY,
        },
      })),
    },
  };
}
