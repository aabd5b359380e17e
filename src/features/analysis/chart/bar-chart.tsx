import { type ReactElement, useMemo } from 'react';

import { type BarChartData, buildBarChartOption } from '@/domain/charts/bar-chart';

import { toBandLabels } from './axis-labels';
import { Chart } from './chart';
import { useChartTheme } from './use-chart-theme';
import { clampIndex } from './use-selection';

const PLOT_STYLE = { height: 104 };

interface BarChartProps extends BarChartData {
  labels: readonly string[];
  summary: string;
  onSelect: (index: number) => void;
}

export function BarChart(props: BarChartProps): ReactElement {
  const { labels, counts, color, emphasizedIndex, maxCount, summary, onSelect } = props;
  const theme = useChartTheme();
  const option = useMemo(
    () => buildBarChartOption({ counts, color, emphasizedIndex, maxCount }, theme),
    [counts, color, emphasizedIndex, maxCount, theme],
  );
  return (
    <Chart
      option={option}
      summary={summary}
      labels={toBandLabels(labels)}
      plotStyle={PLOT_STYLE}
      onPress={(x) => onSelect(clampIndex(x, counts.length))}
    />
  );
}
